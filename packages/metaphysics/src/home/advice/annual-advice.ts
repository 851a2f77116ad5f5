import { getAfflictions } from '../../afflictions';
import type { Direction } from '../../directions';

/** The annual stars whose cure or enhancer moves to their new sector, by priority. */
export const CURED_STARS = [5, 2, 3, 7, 9, 8] as const;
export type CuredStar = (typeof CURED_STARS)[number];

/** The changeover and the to-do list share this key, so a cure is ticked off once for both. */
export function getCureTaskKey(star: CuredStar, chineseYear: number): string {
  return `star_${star}.${chineseYear}`;
}

/** The sectors of Tai Sui, Sui Po and the Three Killings. The last two can share one. */
export function listAfflictedSectors(chineseYear: number): Direction[] {
  const { taiSui, suiPo, threeKillings } = getAfflictions(chineseYear);
  return [...new Set([taiSui, suiPo, threeKillings].map(({ direction }) => direction))];
}
