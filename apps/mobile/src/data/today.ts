import { useDeferredValue, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getLocalDate } from './local-date';

const MINUTE_MS = 60_000;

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
  // Deferred, so that a screen stays visible while the records of the new date load.
  return useDeferredValue(useSyncExternalStore(subscribeToDate, () => getLocalDate()));
}
