import { rateStar, type Sector } from '@fsf/metaphysics';
import type { Layout } from '@fsf/metaphysics/home';
import type {
  CureMove,
  CuredStar,
  HomeTask,
  SectorLocation,
  Severity,
  TaskReason,
} from '@fsf/metaphysics/home/advice';

import type { Explanation } from '../explanation';
import { SECTOR_NAMES, formatList, formatSector } from '../names';
import { FURNITURE_NAMES } from '../plan-names';
import { explainAnnualCenter } from '../star-reasons';
import { STAR_LORE } from '../stars';
import { describeSectorAfflictions } from './afflictions';
import { formatRoom, formatRoomName, type NamedResident } from './labels';
import { LAYOUT_CHECK_LORE } from './layout-checks';
import { explainNatalStar, explainUserRating } from './placement-reasons';

export const SEVERITY_NAMES: Record<Severity, string> = {
  high: 'Do first',
  medium: 'Worth doing',
  low: 'Finishing touches',
};

export const NO_CHANGEOVER_DAY_TEXT =
  'No day that is left suits everyone. These are small moves, so any quiet morning will do.';

/** The object that is moved to each annual star's sector, and the task of placing it. */
const STAR_CURES: Record<CuredStar, { name: string; action: string; reason: string }> = {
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

interface TaskLore {
  action: string;
  observation: string;
  explanation: Explanation;
}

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

function formatCureRoute({ star, from, to }: CureMove, layout: Layout): string {
  const formatLocation = ({ roomId, sector }: SectorLocation) =>
    roomId && `${formatRoom(layout, roomId)} in the ${formatSector(sector)}`;

  if (to.roomId === undefined)
    return `Take it from ${formatLocation(from)}, and put it away: star ${star} moves outside your walls.`;
  if (from.roomId === undefined) return `Bring it out for ${formatLocation(to)}.`;
  if (from.roomId !== to.roomId) return `From ${formatLocation(from)} to ${formatLocation(to)}.`;
  return `Within ${formatRoom(layout, to.roomId)}, from the ${formatSector(from.sector)} to the ${formatSector(to.sector)} of the home.`;
}

export function describeCureMove(move: CureMove, layout: Layout): { title: string; text: string } {
  return {
    title: `Star ${move.star}: ${STAR_CURES[move.star].name}`,
    text: formatCureRoute(move, layout),
  };
}
