import fc from 'fast-check';
import { addDays, countDaysBetween, type CalendarDay } from '../src';

export function createDateArbitrary(from: CalendarDay, to: CalendarDay): fc.Arbitrary<CalendarDay> {
  return fc.noBias(fc.nat(countDaysBetween(from, to))).map((dayCount) => addDays(from, dayCount));
}

export const timeArbitrary = fc
  .tuple(fc.nat(23), fc.nat(59))
  .map((parts) => parts.map((part) => String(part).padStart(2, '0')).join(':'));
