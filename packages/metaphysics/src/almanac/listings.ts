import { createRange, getItemAt } from '../cycle';
import { getCyclePillar, type Pillar } from '../pillar';
import { BRANCHES, type Branch } from '../stems-branches';
import {
  ALMANAC_ACTIVITIES,
  RESTRICTIONS,
  type AlmanacActivity,
  type Restriction,
} from './activities';
import table from './listings.generated.json';
import { getOfficer, type Officer } from './officers';
import { isYellowPath } from './yellow-path';

/** The part of an almanac page that depends only on the day's pillar and the month's branch. */
export interface Listing {
  pillar: Pillar;
  officer: Officer;
  isYellowPath: boolean;
  suits: readonly AlmanacActivity[];
  avoids: readonly AlmanacActivity[];
  restriction: Restriction;
  /** Whether the Heavenly Virtue (天德) or Monthly Virtue (月德) star is present. */
  hasVirtueStar: boolean;
}

const decodedListings: Partial<Record<Branch, Listing[]>> = {};

function decodeActivities(indexes: number[]): AlmanacActivity[] {
  return indexes.map((index) => getItemAt(ALMANAC_ACTIVITIES, index));
}

function decodeListing(monthBranch: Branch, dayCycleIndex: number): Listing {
  const rowIndex = BRANCHES.indexOf(monthBranch) * 60 + dayCycleIndex;
  const pillar = getCyclePillar(dayCycleIndex);
  return {
    pillar,
    officer: getOfficer(monthBranch, pillar.branch),
    isYellowPath: isYellowPath(monthBranch, pillar.branch),
    suits: decodeActivities(getItemAt(table.suits, rowIndex)),
    avoids: decodeActivities(getItemAt(table.avoids, rowIndex)),
    restriction: getItemAt(RESTRICTIONS, getItemAt(table.restrictions, rowIndex)),
    hasVirtueStar: table.virtueRows.includes(rowIndex),
  };
}

/** The sixty listings of a solar month, indexed by day cycle index. */
export function getListings(monthBranch: Branch): readonly Listing[] {
  decodedListings[monthBranch] ??= createRange(0, 59).map((index) =>
    decodeListing(monthBranch, index),
  );
  return decodedListings[monthBranch];
}
