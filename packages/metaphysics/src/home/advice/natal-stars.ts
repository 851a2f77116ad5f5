import { rateStar, wrapStar, type Star } from '../../flying-stars';
import { getPeriod } from '../../house-chart';
import type { Rating } from '../../rating';
import { getCenter } from '../geometry';
import type { Furniture, Room } from '../plan';
import { getSectorAt } from '../sector-grid';
import type { Orientation } from './analysis';

export interface NatalStar {
  role: 'mountain' | 'water';
  star: Star;
  rating: Rating;
}

/** The stars of the current period and the next are timely. Out of their time, 2 and 5 are cautions. */
export function rateNatalStar(star: Star, chineseYear: number): Rating {
  const period = getPeriod(chineseYear);
  if (star === period || star === wrapStar(period + 1)) return 'good';
  return rateStar(star) === 'caution' ? 'caution' : 'neutral';
}

/** The mountain star governs rest, so it judges a room for a bed; the water star, for a desk. */
export function getNatalStar(
  piece: Furniture,
  room: Room,
  { chart, grid }: Orientation,
  chineseYear: number,
): NatalStar | undefined {
  if (!chart) return undefined;
  const role = piece.kind === 'bed' ? 'mountain' : 'water';
  const star = chart.sectors[getSectorAt(grid, getCenter(room))][role];
  return { role, star, rating: rateNatalStar(star, chineseYear) };
}
