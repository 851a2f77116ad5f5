import { getCyclicItem } from '../cycle';
import { BRANCHES, type Branch } from '../stems-branches';

// prettier-ignore
export const OFFICERS = [
  'establish', 'remove', 'full', 'balance', 'stable', 'initiate',
  'destruction', 'danger', 'success', 'receive', 'open', 'close',
] as const;
export type Officer = (typeof OFFICERS)[number];

/** Establish falls on the month's own branch, so an officer repeats when the month turns. */
export function getOfficer(monthBranch: Branch, dayBranch: Branch): Officer {
  return getCyclicItem(OFFICERS, BRANCHES.indexOf(dayBranch) - BRANCHES.indexOf(monthBranch));
}
