import type { CalendarDay } from './calendar-day';
import { createRange } from './cycle';
import { STARS, type Star } from './flying-stars';
import { createRandom, pickDistinct } from './random';

function pickSorted<Value extends number>(pool: readonly Value[], count: number, seed: string) {
  return pickDistinct(pool, count, createRandom(seed)).sort((first, second) => first - second);
}

/** Three distinct numbers from 1 to 9, ascending. */
export function getLuckyNumbers(birthDate: CalendarDay, date: CalendarDay): Star[] {
  return pickSorted(STARS, 3, `lucky:${birthDate}:${date}`);
}

/** `picks` distinct numbers from 1 to `poolMax`, ascending. */
export function getLotteryPicks(
  birthDate: CalendarDay,
  date: CalendarDay,
  { poolMax, picks }: { poolMax: number; picks: number },
): number[] {
  const seed = `lottery:${birthDate}:${date}:${poolMax}:${picks}`;
  return pickSorted(createRange(1, poolMax), picks, seed);
}
