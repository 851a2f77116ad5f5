import type { Sector } from '@fsf/metaphysics';

import type { Explanation } from '../explanation';
import { formatSector } from '../names';
import { describeAfflictions } from '../star-reasons';

/** The year's afflictions in `sector`. Sui Po and the Three Killings can share one. */
export function describeSectorAfflictions(
  sector: Sector,
  chineseYear: number,
): { names: string[]; advice: string; explanation: Explanation } {
  const afflictions = describeAfflictions(chineseYear).filter(
    ({ direction }) => direction === sector,
  );
  return {
    names: afflictions.map(({ name }) => name),
    advice: `Put off drilling and building work in the ${formatSector(sector)}.`,
    explanation: {
      title: `Why leave the ${formatSector(sector)} undisturbed?`,
      summary:
        'Everyday life here is fine. Tradition only asks you not to break into walls or ground.',
      points: afflictions.flatMap(({ explanation }) => explanation.points),
    },
  };
}
