import type { RecordData } from '@fsf/contract/records';
import { DATE_ACTIVITY_NAMES } from '@fsf/lore/date-search';
import { addDays, countDaysBetween } from '@fsf/metaphysics';
import type { Href } from 'expo-router';

import { useRecords } from './records';
import { useToday } from './today';

export interface SavedDate extends RecordData<'savedDate'> {
  id: string;
  /** The user's own title, or the activity's name. */
  title: string;
}

const UPCOMING_DAY_COUNT = 30;

/** Every saved date, earliest first. */
export function useSavedDates(): SavedDate[] {
  return useRecords('savedDate')
    .map(({ id, data }) => ({
      ...data,
      id,
      title: data.title || DATE_ACTIVITY_NAMES[data.activity],
    }))
    .sort((first, second) => countDaysBetween(second.date, first.date));
}

/** The saved dates from today to 30 days ahead, earliest first. */
export function useUpcomingDates(): SavedDate[] {
  const today = useToday();
  const lastDate = addDays(today, UPCOMING_DAY_COUNT);
  return useSavedDates().filter(({ date }) => date >= today && date <= lastDate);
}

/** The search conditions of a saved date, with defaults for those that it does not store. */
export function getSavedConditions({
  activity,
  personIds,
  weekdays = [],
  avoidGhostMonth = false,
  homeId = '',
}: SavedDate) {
  return { activity, personIds, weekdays, avoidGhostMonth, homeId };
}

/** The screen that explains, exports and removes a saved date. */
export function getSavedDateHref(savedDate: SavedDate): Href {
  const values = { date: savedDate.date, ...getSavedConditions(savedDate) };
  const params = Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, String(value)]),
  );
  return { pathname: '/find-date/day', params };
}
