import type { HistoryEntry } from '../../data/history-entries';
import { getLocalDate } from '../../data/local-date';

/** The day that a reading is for, or else the day on which it was made. */
export function getEntryDate({ data }: HistoryEntry): string {
  return 'date' in data ? data.date : getLocalDate(new Date(data.createdAt));
}
