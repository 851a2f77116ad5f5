import { router } from 'expo-router';
import { useEffect } from 'react';

import { useReminderSchedule } from '../../data/reminders';
import { useServices } from '../../services';

/** From a screen above the tabs, `navigate` would push a second copy of them. */
function openRoute(route: string): void {
  if (router.canDismiss()) router.dismissTo(route);
  else router.navigate(route);
}

/** Schedules the daily reminders and opens the route of one that is tapped. It draws nothing. */
export function ReminderScheduler() {
  const { reminders } = useServices().device;
  useReminderSchedule();
  useEffect(() => reminders?.addTapListener(openRoute), [reminders]);
  return null;
}
