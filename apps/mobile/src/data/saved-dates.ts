import { DATE_ACTIVITY_NAMES } from '@fsf/lore/date-search';
import { addDays, countDaysBetween, type CalendarDay, type DateActivity } from '@fsf/metaphysics';
import type { Href } from 'expo-router';

import { useRecords } from './records';
import { useToday } from './today';

export interface SavedDate {
  id: string;
  date: CalendarDay;
  activity: DateActivity;
  /** The user's own title, or the activity's name. */
  title: string;
  personIds: string[];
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

/** The screen that explains, exports and removes a saved date. */
export function getSavedDateHref({ date, activity, personIds }: SavedDate): Href {
  return { pathname: '/find-date/day', params: { date, activity, personIds: personIds.join() } };
}
