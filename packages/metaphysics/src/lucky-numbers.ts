import type { CalendarDay } from './calendar-day';
import { createRange } from './cycle';
import { createRandom, pickDistinct } from './random';

function pickSortedNumbers(seed: string, poolMax: number, count: number): number[] {
  const numbers = pickDistinct(createRange(1, poolMax), count, createRandom(seed));
  return numbers.sort((first, second) => first - second);
}

/** Three distinct numbers from 1 to 9, ascending. */
export function getLuckyNumbers(birthDate: CalendarDay, date: CalendarDay): number[] {
  return pickSortedNumbers(`lucky:${birthDate}:${date}`, 9, 3);
}

/** `picks` distinct numbers from 1 to `poolMax`, ascending. */
export function getLotteryPicks(
  birthDate: CalendarDay,
  date: CalendarDay,
  { poolMax, picks }: { poolMax: number; picks: number },
): number[] {
  return pickSortedNumbers(`lottery:${birthDate}:${date}:${poolMax}:${picks}`, poolMax, picks);
}
