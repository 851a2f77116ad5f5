import { rateStar, type Sector } from '@fsf/metaphysics';
import type { CuredStar } from '@fsf/metaphysics/home/advice';

import type { Explanation } from '../explanation';
import { formatSector } from '../names';
import { explainAnnualCenter } from '../star-reasons';
import { STAR_LORE } from '../stars';

/** The object that is moved to each annual star's sector, and the task of placing it. */
export const STAR_CURES: Record<CuredStar, { name: string; action: string; reason: string }> = {
  5: {
    name: 'solid metal',
    action: 'Stand a solid metal object here, such as a heavy pan, and keep the area quiet.',
    reason: 'Metal draws the strength out of this Earth star.',
  },
  2: {
    name: 'something brass',
    action: 'Set something brass here, such as old keys, and take candles away.',
    reason: 'Metal drains this Earth star, and Fire would feed it.',
  },
  3: {
    name: 'something red',
    action: 'Move something red here, such as a bowl or a vase.',
    reason: 'Red is Fire, which gently uses up this Wood star.',
  },
  7: {
    name: 'still water',
    action: 'Keep a glass of still water here.',
    reason: 'Water takes the edge off this Metal star.',
  },
  9: {
    name: 'a bright lamp',
    action: 'Move a bright lamp here, and use it in the evenings.',
    reason: 'Light and company bring out this Fire star.',
  },
  8: {
    name: 'a smooth stone',
    action: 'Put a smooth stone here, in good light.',
    reason: 'Stone and light both strengthen this Earth star.',
  },
};

export function explainStarCure(star: CuredStar, sector: Sector, chineseYear: number): Explanation {
  const { name, meaning } = STAR_LORE[star];
  return {
    title: `Why the ${formatSector(sector)} in ${chineseYear}?`,
    summary: STAR_CURES[star].reason,
    points: [
      { rating: rateStar(star), title: name, text: meaning, term: 'flyingStars' },
      explainAnnualCenter(chineseYear),
    ],
  };
}
