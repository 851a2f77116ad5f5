import { expect, test } from 'vitest';
import {
  formatDayRange,
  formatDoubleHour,
  formatFullDay,
  formatLunarDate,
  formatRelativeDay,
} from './dates';

test('a full day names the weekday and month', () => {
  expect(formatFullDay('2027-01-07')).toBe('Thursday 7 January 2027');
});

test('a range abbreviates the months', () => {
  expect(formatDayRange({ from: '2026-02-04', to: '2027-02-03' })).toBe('4 Feb 2026 – 3 Feb 2027');
});

test.each([
  ['2027-01-07', 'Today'],
  ['2027-01-08', 'Tomorrow'],
  ['2027-02-04', 'In 28 days'],
  ['2027-01-06', 'Yesterday'],
  ['2026-12-31', '7 days ago'],
])('from 7 January 2027, %s is "%s"', (date, expected) => {
  expect(formatRelativeDay(date, '2027-01-07')).toBe(expected);
});

test('a leap month says so', () => {
  expect(formatLunarDate({ month: 11, day: 10, leap: true })).toBe('Leap month 11, day 10');
});

test('a double-hour uses the 24-hour clock', () => {
  expect(formatDoubleHour({ branch: 'rat', startHour: 23, endHour: 1 })).toBe('23:00–01:00');
});
