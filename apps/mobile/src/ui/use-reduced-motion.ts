import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

export const REDUCED_MOTION_FADE_MS = 150;

// The system setting is read asynchronously. Caching it gives components that mount later the
// right value on their first render.
let isReduceMotionEnabled = false;

function subscribeToReduceMotion(notify: () => void) {
  function updateSetting(isEnabled: boolean) {
    isReduceMotionEnabled = isEnabled;
    notify();
  }
  void AccessibilityInfo.isReduceMotionEnabled().then(updateSetting);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', updateSetting);
  return () => subscription.remove();
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribeToReduceMotion, () => isReduceMotionEnabled);
}
