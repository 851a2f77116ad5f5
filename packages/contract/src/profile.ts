import { EARLIEST_BIRTH_DATE, GENDERS, isTimeZone, TIME_BASES } from '@fsf/metaphysics';
import * as z from 'zod';
import { MINIMUM_AGE_YEARS, TEXT_LIMITS } from './limits';
import { createTextSchema, daySchema, timeSchema, timestampSchema } from './text';

const birthDateSchema = daySchema.refine(
  (date) => date >= EARLIEST_BIRTH_DATE,
  'Enter a date from 4 February 1900 onwards.',
);

export const genderSchema = z.enum(GENDERS, 'Choose one. The Kua formula needs it.');

const birthplaceSchema = z.object({
  name: createTextSchema(120, 'Choose a city.'),
  /** IANA time zone. */
  zone: z.string().max(64).refine(isTimeZone, 'Choose a city from the list.'),
  longitude: z.number().min(-180).max(180),
});
export type Birthplace = z.infer<typeof birthplaceSchema>;

const birthFields = {
  birthDate: birthDateSchema,
  birthTime: timeSchema.optional(),
  birthplace: birthplaceSchema.optional(),
  timeBasis: z.enum(TIME_BASES).optional(),
};

export const profileSchema = z.object({
  displayName: createTextSchema(TEXT_LIMITS.name, 'Enter your name.'),
  ...birthFields,
  gender: genderSchema,
  country: z.string('Choose your country.').regex(/^[A-Z]{2}$/, 'Choose your country.'),
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const personSchema = z.object({
  name: createTextSchema(TEXT_LIMITS.name, 'Enter their name.'),
  ...birthFields,
  gender: genderSchema.optional(),
  createdAt: timestampSchema,
});
export type Person = z.infer<typeof personSchema>;

// Rules that depend on `today` apply on write only, so a wrong clock never invalidates a record.

function createPastBirthDateSchema(today: string) {
  return birthDateSchema.refine((date) => date <= today, 'A birth date can’t be in the future.');
}

export function createProfileFormSchema(today: string) {
  const latestBirthDate = `${Number(today.slice(0, 4)) - MINIMUM_AGE_YEARS}${today.slice(4)}`;
  return profileSchema.omit({ createdAt: true }).extend({
    birthDate: createPastBirthDateSchema(today).refine(
      (date) => date <= latestBirthDate,
      `You need to be ${MINIMUM_AGE_YEARS} or over to have an account.`,
    ),
  });
}

export function createPersonFormSchema(today: string) {
  return personSchema
    .omit({ createdAt: true })
    .extend({ birthDate: createPastBirthDateSchema(today) });
}
