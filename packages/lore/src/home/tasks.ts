import { getItemAt, rateStar, type Sector } from '@fsf/metaphysics';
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
import { SECTOR_NAMES, formatSector } from '../names';
import { FURNITURE_NAMES } from '../plan-names';
import { describeAfflictions, explainAnnualCenter } from '../star-reasons';
import { STAR_LORE } from '../stars';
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

/** The object that follows each annual star round the home, and the task of placing it. */
const STAR_CURES: Record<CuredStar, { name: string; action: string; reason: string }> = {
  5: {
    name: 'The solid metal object',
    action: 'Stand a solid metal object here, such as a heavy pan, and keep the area quiet.',
    reason: 'Metal draws the strength out of this Earth star.',
  },
  2: {
    name: 'The brass object',
    action: 'Set something brass here, such as old keys, and take candles away.',
    reason: 'Metal drains this Earth star, and Fire would feed it.',
  },
  3: {
    name: 'The red cushion or cloth',
    action: 'Move a red cushion or cloth here.',
    reason: 'Red is Fire, which gently uses up this Wood star.',
  },
  7: {
    name: 'The glass of still water',
    action: 'Keep a glass of still water here.',
    reason: 'Water takes the edge off this Metal star.',
  },
  9: {
    name: 'The bright lamp',
    action: 'Move a bright lamp here, and use it in the evenings.',
    reason: 'Light and company bring out this Fire star.',
  },
  8: {
    name: 'The smooth stone',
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
      const matches = describeAfflictions(chineseYear).filter(
        ({ term }) => term === reason.affliction,
      );
      const { name, explanation } = getItemAt(matches, 0);
      return {
        action: `Put off drilling and building work in the ${formatSector(reason.sector)}.`,
        observation: `${name} is here until 3 February`,
        explanation,
      };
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

export function describeCureMove(
  { star, from, to }: CureMove,
  layout: Layout,
): { title: string; text: string } {
  const formatLocation = ({ roomId, sector }: SectorLocation) =>
    roomId === undefined ? undefined : `${formatRoom(layout, roomId)} (${formatSector(sector)})`;
  const [origin, destination] = [from, to].map(formatLocation);
  const title = STAR_CURES[star].name;
  if (!destination)
    return {
      title,
      text: `Take it from ${origin} and put it away: star ${star} falls outside your walls.`,
    };
  return {
    title,
    text: origin ? `From ${origin} to ${destination}.` : `Bring it out for ${destination}.`,
  };
}
