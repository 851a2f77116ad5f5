import type { Layout } from '@fsf/metaphysics/home';
import type { HomeTask, Severity, TaskReason } from '@fsf/metaphysics/home/advice';

import type { Explanation } from '../explanation';
import { SECTOR_NAMES, formatList, formatSector } from '../names';
import { FURNITURE_NAMES } from '../plan-names';
import { describeSectorAfflictions } from './afflictions';
import { formatRoomName, type NamedResident } from './labels';
import { LAYOUT_CHECK_LORE } from './layout-checks';
import { explainNatalStar, explainUserRating } from './placement-reasons';
import { STAR_CURES, explainStarCure } from './star-cures';

export const SEVERITY_NAMES: Record<Severity, string> = {
  high: 'Do first',
  medium: 'Worth doing',
  low: 'Finishing touches',
};

interface TaskLore {
  action: string;
  observation: string;
  explanation: Explanation;
}

export function describeTask(
  reason: TaskReason,
  residents: readonly NamedResident[],
  chineseYear: number,
): TaskLore {
  switch (reason.rule) {
    case 'layout': {
      const { observation, reason: summary, remedy } = LAYOUT_CHECK_LORE[reason.check];
      return {
        action: remedy,
        observation,
        explanation: {
          title: 'Why does this matter?',
          summary,
          points: [
            { title: observation, text: remedy, term: reason.sector ? 'missingCorner' : 'form' },
          ],
        },
      };
    }
    case 'heading': {
      const name = FURNITURE_NAMES[reason.kind].toLowerCase();
      return {
        action: `Turn the ${name} to a better direction, if the room allows.`,
        observation: `The ${name}’s direction is a caution`,
        explanation: {
          title: `Why turn the ${name}?`,
          summary:
            'A sheltered position matters more than a direction. If you can’t have both, leave it.',
          points: reason.userRatings.map((userRating) => explainUserRating(userRating, residents)),
        },
      };
    }
    case 'natal_star':
      return {
        action: 'Keep this bedroom pale and quiet, with something metal in it.',
        observation: `The house’s mountain star here is ${reason.natalStar.star}`,
        explanation: {
          title: 'Why metal in this room?',
          summary: 'Stars 2 and 5 are Earth, and Metal draws their strength away.',
          points: [explainNatalStar(reason.natalStar)],
        },
      };
    case 'annual_star':
      return {
        action: STAR_CURES[reason.star].action,
        observation: `Star ${reason.star} is here until 3 February`,
        explanation: explainStarCure(reason.star, reason.sector, chineseYear),
      };
    case 'affliction': {
      const { names, advice, explanation } = describeSectorAfflictions(reason.sector, chineseYear);
      return { action: advice, observation: `${formatList(names)}, until 3 February`, explanation };
    }
  }
}

/** "Kitchen", "Kitchen, north-west" or "North-west". */
export function formatTaskLocation({ reason, roomId }: HomeTask, layout: Layout): string {
  const sector = 'sector' in reason ? reason.sector : undefined;
  if (roomId === undefined) return sector ? SECTOR_NAMES[sector] : 'Whole home';
  const roomName = formatRoomName(layout, roomId);
  return sector ? `${roomName}, ${formatSector(sector)}` : roomName;
}
