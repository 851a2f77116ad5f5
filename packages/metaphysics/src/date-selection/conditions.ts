import { getGoodHours, type GoodHour } from '../almanac/good-hours';
import { getYearSign } from '../chart';
import { getCyclicItem } from '../cycle';
import { normalizeBearing } from '../directions';
import { getBirthPillars, type BirthDetails } from '../four-pillars/birth-details';
import { BRANCHES, type Branch } from '../stems-branches';
import { DATE_ACTIVITIES, type DateActivity } from './activities';

export interface DateConditions {
  activity: DateActivity;
  people: readonly BirthDetails[];
  avoidGhostMonth?: boolean;
  /** The home's facing in degrees. It matters only for moving and renovation. */
  homeFacing?: number;
}

interface Participant {
  zodiac: Branch;
  /** The Four Pillars year branch, which differs from `zodiac` only for a cusp birth. */
  yearBranch: Branch;
  dayBranch: Branch;
}

/** `DateConditions` reduced to the branches that each day is compared with. */
export interface ResolvedConditions {
  activity: DateActivity;
  participants: Participant[];
  avoidGhostMonth: boolean;
  sittingBranch: Branch | undefined;
  zodiacs: Branch[];
  /** Memoized, since a search meets each day branch many times. */
  getGoodHours: (dayBranch: Branch) => GoodHour[];
}

function resolveParticipant(person: BirthDetails): Participant {
  const { year, day } = getBirthPillars(person);
  const { zodiac } = getYearSign(person.birthDate);
  return { zodiac, yearBranch: year.branch, dayBranch: day.branch };
}

/** A branch governs its own mountain and the one before it: the Rat spans 337.5° to 7.5°. */
function getSittingBranch(facing: number): Branch {
  return getCyclicItem(BRANCHES, Math.floor((normalizeBearing(facing + 180) + 22.5) / 30));
}

export function resolveConditions(conditions: DateConditions): ResolvedConditions {
  const { activity, people, avoidGhostMonth = false, homeFacing } = conditions;
  if (!DATE_ACTIVITIES.includes(activity)) {
    const expected = DATE_ACTIVITIES.join(', ');
    throw new RangeError(`activity must be one of ${expected}, received "${activity}"`);
  }
  const participants = people.map(resolveParticipant);
  const zodiacs = participants.map(({ zodiac }) => zodiac);
  const goodHours: Partial<Record<Branch, GoodHour[]>> = {};
  return {
    activity,
    participants,
    avoidGhostMonth,
    sittingBranch: homeFacing === undefined ? undefined : getSittingBranch(homeFacing),
    zodiacs,
    getGoodHours: (dayBranch) => (goodHours[dayBranch] ??= getGoodHours(dayBranch, zodiacs)),
  };
}
