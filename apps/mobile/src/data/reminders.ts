import { timeSchema } from '@fsf/contract/text';
import { DAY_RATING_PHRASES, getDayHeadline } from '@fsf/lore/day-reasons';
import { addArticle, formatPillar } from '@fsf/lore/names';
import { addDays, getDayFacts, type YearSign } from '@fsf/metaphysics';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Reminder } from '../device/device';
import { useServices } from '../services';
import { useCachedValue } from './cached-value';
import { useClient } from './client-context';
import { useSeeker } from './seeker';
import { useToday } from './today';

const REMINDER_TIME_KEY = 'reminderTime';

/** iOS keeps at most 64 scheduled notifications. Each launch extends the schedule. */
const SCHEDULED_DAY_COUNT = 60;

function createDailyReminders(chart: YearSign, today: string, time: string): Reminder[] {
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_reminder, dayOffset) => {
    const day = getDayFacts(chart, addDays(today, dayOffset));
    const { date, almanac, dayRating, aura } = day;
    return {
      title: getDayHeadline(day),
      body: `It is ${addArticle(formatPillar(almanac.pillar))} day, ${DAY_RATING_PHRASES[dayRating.rating]}. Your aura is ${aura.color}.`,
      // Without an offset, this parses in the device's time zone.
      date: new Date(`${date}T${time}:00`),
      route: '/',
    };
  });
}

/** The daily reminder's time on this device as `HH:mm`, or undefined when it is off. */
export function useReminderTime(): string | undefined {
  return useCachedValue(REMINDER_TIME_KEY, timeSchema);
}

/** Null turns the reminder off. */
export function useSetReminderTime() {
  const { cache, device } = useClient();
  return useMutation({
    mutationFn: async (time: string | null) => {
      if (time && !(await device.reminders?.requestPermission())) return 'permissionDenied';
      await cache.setValue(REMINDER_TIME_KEY, time);
      return 'saved';
    },
  });
}

/** Keeps the device's schedule in step with the chosen time, the chart and the date. */
export function useReminderSchedule(): void {
  const { device, monitoring } = useServices();
  const { zodiac, yearElement } = useSeeker().chart;
  const time = useReminderTime();
  const today = useToday();

  useEffect(() => {
    device.reminders
      ?.replaceSchedule(time ? createDailyReminders({ zodiac, yearElement }, today, time) : [])
      .catch((error: unknown) => monitoring.captureError(error, { task: 'reminders' }));
  }, [device, monitoring, time, today, yearElement, zodiac]);
}
