import type { AlmanacActivity } from '../almanac/activities';
import type { Officer } from '../almanac/officers';

export const DATE_ACTIVITIES = [
  'wedding',
  'moving',
  'opening',
  'signing',
  'travel',
  'renovation',
  'clearing',
] as const satisfies readonly AlmanacActivity[];
export type DateActivity = (typeof DATE_ACTIVITIES)[number];

interface ActivityRules {
  preferredOfficers: readonly Officer[];
  /** Destruction is omitted: its days are the month breakers, which have their own rule. */
  avoidedOfficers: readonly Officer[];
  /** The almanac entries that rule a day out when they are listed under "avoid". */
  almanacEntries: readonly AlmanacActivity[];
  /** Whether the Three Killings and the home's sitting branch apply. */
  affectsHome: boolean;
}

export const ACTIVITY_RULES: Record<DateActivity, ActivityRules> = {
  wedding: {
    preferredOfficers: ['success', 'stable', 'open'],
    avoidedOfficers: ['close', 'remove', 'danger'],
    almanacEntries: ['wedding'],
    affectsHome: false,
  },
  moving: {
    preferredOfficers: ['success', 'open'],
    avoidedOfficers: ['close', 'initiate'],
    almanacEntries: ['moving', 'relocating'],
    affectsHome: true,
  },
  opening: {
    preferredOfficers: ['success', 'open', 'full', 'stable'],
    avoidedOfficers: ['close', 'remove'],
    almanacEntries: ['opening'],
    affectsHome: false,
  },
  signing: {
    preferredOfficers: ['success', 'stable', 'initiate'],
    avoidedOfficers: ['close', 'danger'],
    almanacEntries: ['signing', 'trading'],
    affectsHome: false,
  },
  travel: {
    preferredOfficers: ['success', 'open', 'establish'],
    avoidedOfficers: ['close', 'stable', 'initiate', 'danger'],
    almanacEntries: ['travel'],
    affectsHome: false,
  },
  renovation: {
    preferredOfficers: ['success', 'initiate', 'balance'],
    avoidedOfficers: ['close', 'establish'],
    almanacEntries: ['renovation', 'groundbreaking'],
    affectsHome: true,
  },
  clearing: {
    preferredOfficers: ['remove'],
    avoidedOfficers: ['close', 'full'],
    almanacEntries: ['clearing'],
    affectsHome: false,
  },
};
