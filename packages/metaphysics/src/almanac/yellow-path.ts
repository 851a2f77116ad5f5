import { modulo } from '../cycle';
import { BRANCHES, type Branch } from '../stems-branches';

/** The six auspicious spirits among the twelve, counted from the Green Dragon. */
const YELLOW_SPIRIT_INDEXES = [0, 1, 4, 5, 7, 10];

/**
 * Whether a day is on the Yellow Path in its month, or an hour in its day. The Green Dragon starts
 * on the Monkey under a Rat, and two branches later under each following `parentBranch`.
 */
export function isYellowPath(parentBranch: Branch, branch: Branch): boolean {
  const greenDragonIndex = 8 + BRANCHES.indexOf(parentBranch) * 2;
  return YELLOW_SPIRIT_INDEXES.includes(modulo(BRANCHES.indexOf(branch) - greenDragonIndex, 12));
}
