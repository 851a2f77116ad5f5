import { expect, test } from 'vitest';
import {
  addDays,
  addMonths,
  countDaysBetween,
  createRange,
  getEpochDay,
  getWeekday,
  isValidDay,
  parseDay,
} from '.';

test('day arithmetic agrees with Date on every day from 1899 to 2101', () => {
  const mismatches = createRange(-25_932, 48_211).filter((epochDay) => {
    const expected = new Date(epochDay * 86_400_000).toISOString().slice(0, 10);
    return addDays('1970-01-01', epochDay) !== expected || getEpochDay(expected) !== epochDay;
  });

  expect(mismatches).toEqual([]);
});

test.each([
  '1900-02-29',
  '2027-02-29',
  '2027-04-31',
  '2027-13-01',
  '2027-00-10',
  '2027-1-7',
  '07/01/2027',
  ' 2027-01-07',
  '',
])('"%s" is not a valid day', (text) => {
  expect(isValidDay(text)).toBe(false);
});

test('parsing an impossible date names it in the error', () => {
  expect(() => parseDay('2027-02-30')).toThrow('received "2027-02-30"');
});

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-02-29', 24, '2030-02-28'],
  ['2027-01-15', -1, '2026-12-15'],
])('%s plus %i months is %s', (date, monthCount, expected) => {
  expect(addMonths(date, monthCount)).toBe(expected);
});

test('the day count is negative for a range that runs backward', () => {
  expect(countDaysBetween('2027-02-04', '2027-01-07')).toBe(-28);
});

test.each([
  ['1949-10-01', 'saturday'],
  ['2027-01-07', 'thursday'],
])('%s is a %s', (date, expected) => {
  expect(getWeekday(date)).toBe(expected);
});
