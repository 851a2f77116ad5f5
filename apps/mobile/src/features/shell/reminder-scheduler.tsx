import { router } from 'expo-router';
import { useEffect } from 'react';

import { useReminderSchedule } from '../../data/reminders';
import { useServices } from '../../services';

/** Schedules the daily reminders and opens the route of one that is tapped. It draws nothing. */
export function ReminderScheduler() {
  const { reminders } = useServices().device;
  useReminderSchedule();
  useEffect(() => reminders?.addTapListener((route) => router.navigate(route)), [reminders]);
  return null;
}
