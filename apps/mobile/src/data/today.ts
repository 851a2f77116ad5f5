import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

/** The calendar day of `instant` in the device's time zone, as `YYYY-MM-DD`. */
export function getLocalDate(instant = new Date()): string {
  const wallClock = new Date(instant.getTime() - instant.getTimezoneOffset() * MINUTE_MS);
  return wallClock.toISOString().slice(0, 10);
}

/** Checks on each full minute, which also covers a changed time zone or clock. */
function subscribeToDate(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleCheck() {
    timer = setTimeout(
      () => {
        onChange();
        scheduleCheck();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }
  scheduleCheck();
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Today's local date. It changes at midnight, or on return to the app after midnight. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToDate, () => getLocalDate());
}
