import { expect, test } from 'vitest';
import { createPersonFormSchema, createProfileFormSchema } from './profile';

const PROFILE = { displayName: 'Mei', gender: 'female', country: 'GB' };

test.each([
  ['2027-01-07', '2009-01-07', undefined],
  ['2027-01-07', '2009-01-08', 'You need to be 18 or over to have an account.'],
  ['2026-02-28', '2008-02-29', 'You need to be 18 or over to have an account.'],
  ['2026-03-01', '2008-02-29', undefined],
  ['2027-01-07', '2027-01-08', 'A birth date can’t be in the future.'],
  ['2027-01-07', '1900-02-03', 'Enter a date from 4 February 1900 onwards.'],
  ['2027-01-07', '1990-02-30', 'Enter a real date.'],
  ['2027-01-07', '86-09-12', 'Enter all four digits of the year.'],
])('on %s, the birth date %s gives the message %s', (today, birthDate, expectedMessage) => {
  const { error } = createProfileFormSchema(today).safeParse({ ...PROFILE, birthDate });

  expect(error?.issues[0]?.message).toBe(expectedMessage);
});

test('a saved person may be born today, and the name is trimmed', () => {
  const person = createPersonFormSchema('2027-01-07').parse({
    name: ' 小龙 🐉 ',
    birthDate: '2027-01-07',
  });

  expect(person).toEqual({ name: '小龙 🐉', birthDate: '2027-01-07' });
});
