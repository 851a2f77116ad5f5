import type { Holiday } from '../../data/holiday-store';
import type { SavedDate } from '../../data/saved-dates';

/** The holidays and saved dates that fall on one day. */
export interface DayEvents {
  holidays: Holiday[];
  savedDates: SavedDate[];
}
