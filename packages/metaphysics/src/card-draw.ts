import type { CalendarDay } from './calendar-day';
import { createRange } from './cycle';
import { HEXAGRAM_FIGURES } from './hexagrams';
import { createRandom, hashString, pickDistinct } from './random';

/** The same card all day on every device. `date` is the user's local date. */
export function getDailyCardNumber(userId: string, date: CalendarDay): number {
  return (hashString(`${userId}:${date}`) % HEXAGRAM_FIGURES.length) + 1;
}

/** Distinct card numbers in the order drawn. The same seed gives the same cards. */
export function drawCardNumbers(cardCount: number, seed: string): number[] {
  return pickDistinct(createRange(1, HEXAGRAM_FIGURES.length), cardCount, createRandom(seed));
}
