import { createProfileFormSchema } from '@fsf/contract/profile';
import { zodResolver } from '@hookform/resolvers/zod';
import { getLocales } from 'expo-localization';
import { FormProvider, useForm } from 'react-hook-form';

import COUNTRIES from '../../data/countries.generated.json';
import type { ProfileDetails } from '../../data/profile';
import { useToday } from '../../data/today';
import { FormField } from '../../ui/form-field';
import { SelectField } from '../../ui/select-field';
import { TextField } from '../../ui/text-field';
import { BirthDateFields, BirthTimeFields } from './birth-fields';

const COUNTRY_ALIASES: Partial<Record<string, string[]>> = {
  AE: ['UAE'],
  CI: ['Ivory Coast'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  MO: ['Macau'],
  NL: ['Holland', 'The Netherlands'],
  NZ: ['NZ'],
  TR: ['Turkey'],
  US: ['USA', 'United States of America'],
};

const COUNTRY_OPTIONS = COUNTRIES.map(({ code, name }) => ({
  value: code,
  label: name,
  aliases: COUNTRY_ALIASES[code],
}));

function findDeviceCountry(): string | undefined {
  const [{ regionCode }] = getLocales();
  return COUNTRIES.find(({ code }) => code === regionCode)?.code;
}

export function useProfileForm(details?: ProfileDetails) {
  return useForm({
    resolver: zodResolver(createProfileFormSchema(useToday())),
    defaultValues: details ?? { displayName: '', birthDate: '', country: findDeviceCountry() },
  });
}

export function ProfileFields({ form }: { form: ReturnType<typeof useProfileForm> }) {
  return (
    <FormProvider {...form}>
      <FormField control={form.control} name="displayName">
        {(field) => (
          <TextField
            label="Your name"
            autoComplete="given-name"
            autoCapitalize="words"
            {...field}
          />
        )}
      </FormField>
      <BirthDateFields />
      <FormField control={form.control} name="country">
        {(field) => (
          <SelectField
            label="Country"
            hint="For the public holidays on your calendar."
            options={COUNTRY_OPTIONS}
            {...field}
          />
        )}
      </FormField>
      <BirthTimeFields />
    </FormProvider>
  );
}
