import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** `setTimeout` fires immediately for a longer delay. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;
/** A timer can fire slightly before the wall clock reaches its target. */
const TIMER_MARGIN_MS = 50;

/** Whether the device clock is in [startMs, endMs). The component re-renders at either bound. */
export function useIsWithinTimeWindow(startMs: number, endMs: number): boolean {
  const subscribeToBounds = useCallback(
    (onChange: () => void) => {
      const timers = [startMs, endMs]
        .map((boundMs) => boundMs - Date.now() + TIMER_MARGIN_MS)
        .filter((delayMs) => delayMs > 0 && delayMs <= MAX_TIMEOUT_MS)
        .map((delayMs) => setTimeout(onChange, delayMs));
      const subscription = AppState.addEventListener('change', onChange);
      return () => {
        timers.forEach((timer) => clearTimeout(timer));
        subscription.remove();
      };
    },
    [startMs, endMs],
  );
  return useSyncExternalStore(subscribeToBounds, () => startMs <= Date.now() && Date.now() < endMs);
}
