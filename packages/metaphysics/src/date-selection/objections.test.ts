import { expect, test } from 'vitest';
import { checkDate, type DateConditions } from '..';

const WEDDING: DateConditions = { activity: 'wedding', people: [] };
const MOVING: DateConditions = { activity: 'moving', people: [] };
const CUSP_HORSE = {
  birthDate: '1990-02-03',
  birthTime: '20:00',
  birthplace: { zone: 'America/Los_Angeles', longitude: -118.24 },
};

function listRules(date: string, conditions: DateConditions): string[] {
  return checkDate(date, conditions).objections.map(({ rule }) => rule);
}

// January 2027 is the Ox month of a Horse year, and the 9th is a Rat day.
test.each([
  ['yearBreaker', '2027-01-09', WEDDING],
  ['monthBreaker', '2027-01-16', WEDDING],
  ['personalClash', '2027-01-17', { ...WEDDING, people: [{ birthDate: '1986-09-12' }] }],
  ['cuspClash', '2027-01-09', { ...WEDDING, people: [CUSP_HORSE] }],
  ['separation', '2027-06-20', WEDDING],
  ['extinction', '2027-02-03', WEDDING],
  ['threeKillings', '2027-01-08', MOVING],
  ['sittingClash', '2027-01-15', { ...MOVING, homeFacing: 180 }],
  ['ghostMonth', '2027-08-16', { ...WEDDING, avoidGhostMonth: true }],
  ['avoidedOfficer', '2027-01-11', WEDDING],
  ['restricted', '2027-01-07', WEDDING],
])('%s excludes %s', (rule, date, conditions) => {
  expect(listRules(date, conditions)).toContain(rule);
});

test.each([
  ['threeKillings', '2027-01-08', WEDDING],
  ['sittingClash', '2027-01-15', { ...WEDDING, homeFacing: 180 }],
  ['ghostMonth', '2027-08-16', WEDDING],
])('%s does not apply to a wedding on %s by default', (rule, date, conditions) => {
  expect(listRules(date, conditions)).not.toContain(rule);
});

test('a clash with the day of birth lowers the score without an objection', () => {
  const withoutPerson = checkDate('2027-01-15', WEDDING);

  const withPerson = checkDate('2027-01-15', { ...WEDDING, people: [{ birthDate: '1949-10-01' }] });

  expect(withPerson.score).toBeLessThan(withoutPerson.score);
  expect(withPerson.objections).toEqual(withoutPerson.objections);
});
