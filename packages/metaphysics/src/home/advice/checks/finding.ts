import type { Sector } from '../../../directions';
import type { Rect } from '../../geometry';
import type { LayoutCheck } from './catalog';

/** One place where a layout check fails. */
export interface Finding {
  check: LayoutCheck;
  /** The id of the piece, opening or room at fault, or a missing corner's sector. */
  subjectId: string;
  roomId?: string;
  /** Set for a missing corner, which is in no room. */
  sector?: Sector;
  /** What to highlight on the plan. */
  areas: Rect[];
}
