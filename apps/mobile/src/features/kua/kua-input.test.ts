import { expect, test } from 'vitest';

import { createKuaInput, createKuaInputSchema, getKuaYear } from './kua-input';

function getErrors(birthYear: string, isBeforeSpring: boolean): string[] {
  const result = createKuaInputSchema('2027-01-07').safeParse({
    birthYear,
    gender: 'male',
    isBeforeSpring,
  });
  return result.error?.issues.map(({ message }) => message) ?? [];
}

test.each([
  ['', false, 'Enter the year with four digits, such as 1986.'],
  ['86', false, 'Enter the year with four digits, such as 1986.'],
  ['19x6', false, 'Enter the year with four digits, such as 1986.'],
  ['1899', false, 'The formula covers births from 4 February 1900.'],
  ['1900', true, 'The formula covers births from 4 February 1900.'],
  ['2027', false, 'That birth would be in the future.'],
  ['2028', true, 'That birth would be in the future.'],
])('year "%s" with isBeforeSpring %s gets one error', (birthYear, isBeforeSpring, expected) => {
  expect(getErrors(birthYear, isBeforeSpring)).toEqual([expected]);
});

test.each([
  ['1900', false],
  ['2027', true],
])('year "%s" with isBeforeSpring %s is valid', (birthYear, isBeforeSpring) => {
  expect(getErrors(birthYear, isBeforeSpring)).toEqual([]);
});

test.each([
  ['2000-02-03', 1999],
  ['2000-02-04', 2000],
])('a profile born on %s counts from %i', (birthDate, expected) => {
  expect(getKuaYear(createKuaInput({ birthDate, gender: 'male' }))).toBe(expected);
});
