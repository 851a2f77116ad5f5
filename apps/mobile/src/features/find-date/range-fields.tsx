import type { Control } from 'react-hook-form';

import { DateField } from '../../ui/date-field';
import { FormField } from '../../ui/form-field';
import type { SearchRange } from './search-params';

export function RangeFields({ control }: { control: Control<SearchRange> }) {
  return (
    <>
      <FormField control={control} name="from">
        {(field) => <DateField label="From" {...field} />}
      </FormField>
      <FormField control={control} name="to">
        {(field) => <DateField label="Until" hint="Up to two years." {...field} />}
      </FormField>
    </>
  );
}
