import type { Person } from '@fsf/contract/profile';
import { useFormContext, useWatch } from 'react-hook-form';

import { BirthplaceField } from '../../ui/birthplace-field';
import { ChoiceChips } from '../../ui/choice-chips';
import { DateField } from '../../ui/date-field';
import { FormField } from '../../ui/form-field';
import { GENDER_OPTIONS } from '../../ui/gender-options';
import { Section } from '../../ui/section';
import { TimeField } from '../../ui/time-field';

type BirthValues = Pick<Person, 'birthDate' | 'birthTime' | 'birthplace' | 'gender'>;

/** A cleared field's controller reports its default value again, so the form's values are watched. */
function useBirthForm() {
  const { control } = useFormContext<BirthValues>();
  const [gender, birthplace] = useWatch({ control, name: ['gender', 'birthplace'] });
  return { control, gender, birthplace };
}

export function BirthDateFields({ isGenderOptional = false }: { isGenderOptional?: boolean }) {
  const { control, gender } = useBirthForm();
  return (
    <>
      <FormField control={control} name="birthDate">
        {(field) => <DateField label="Birth date" {...field} />}
      </FormField>
      <FormField control={control} name="gender">
        {({ onChange, error }) => (
          <ChoiceChips
            label={isGenderOptional ? 'Gender (optional)' : 'Gender'}
            hint="The traditional Kua formula has two forms."
            options={GENDER_OPTIONS}
            value={gender}
            onChange={(choice) =>
              onChange(isGenderOptional && choice === gender ? undefined : choice)
            }
            error={error}
          />
        )}
      </FormField>
    </>
  );
}

export function BirthTimeFields() {
  const { control, birthplace } = useBirthForm();
  return (
    <Section title="Optional, for the full birth chart">
      <FormField control={control} name="birthTime">
        {(field) => <TimeField label="Birth time" {...field} />}
      </FormField>
      <FormField control={control} name="birthplace">
        {(field) => <BirthplaceField label="Birthplace" {...field} value={birthplace} />}
      </FormField>
    </Section>
  );
}
