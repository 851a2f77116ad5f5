import { getItemAt } from '../cycle';
import { BRANCHES, type Branch } from '../stems-branches';
import {
  ALMANAC_ACTIVITIES,
  RESTRICTIONS,
  type AlmanacActivity,
  type Restriction,
} from './activities';
import table from './listings.generated.json';

/** What the almanac prints for a day pillar in a solar month. */
export interface Listing {
  suits: readonly AlmanacActivity[];
  avoids: readonly AlmanacActivity[];
  restriction: Restriction;
  /** Whether the Heavenly Virtue (天德) or Monthly Virtue (月德) star is present. */
  hasVirtueStar: boolean;
}

const listingCache = new Map<number, Listing>();

function decodeListing(rowIndex: number): Listing {
  const getActivity = (index: number) => getItemAt(ALMANAC_ACTIVITIES, index);
  return {
    suits: getItemAt<number[]>(table.suits, rowIndex).map(getActivity),
    avoids: getItemAt<number[]>(table.avoids, rowIndex).map(getActivity),
    restriction: getItemAt(RESTRICTIONS, getItemAt(table.restrictions, rowIndex)),
    hasVirtueStar: table.virtueRows.includes(rowIndex),
  };
}

export function getListing(monthBranch: Branch, dayCycleIndex: number): Listing {
  const rowIndex = BRANCHES.indexOf(monthBranch) * 60 + dayCycleIndex;
  let listing = listingCache.get(rowIndex);
  if (!listing) {
    listing = decodeListing(rowIndex);
    listingCache.set(rowIndex, listing);
  }
  return listing;
}
