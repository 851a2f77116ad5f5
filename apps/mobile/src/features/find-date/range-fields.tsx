import { WEEKDAY_NAMES } from '@fsf/lore/dates';
import { WEEKDAYS } from '@fsf/metaphysics';
import type { Control } from 'react-hook-form';

import { DateField } from '../../ui/date-field';
import { FormField } from '../../ui/form-field';
import { MultiChoiceChips } from '../../ui/multi-choice-chips';
import type { SearchRange } from './search-params';

const WEEKDAY_OPTIONS = WEEKDAYS.map((value) => ({
  value,
  label: WEEKDAY_NAMES[value].slice(0, 3),
}));

export function RangeFields({ control }: { control: Control<SearchRange> }) {
  return (
    <>
      <FormField control={control} name="from">
        {(field) => <DateField label="From" {...field} />}
      </FormField>
      <FormField control={control} name="to">
        {(field) => <DateField label="Until" hint="Up to two years." {...field} />}
      </FormField>
      <FormField control={control} name="weekdays">
        {(field) => (
          <MultiChoiceChips
            label="Only on"
            hint="Choose none to allow every day of the week."
            options={WEEKDAY_OPTIONS}
            {...field}
          />
        )}
      </FormField>
    </>
  );
}
