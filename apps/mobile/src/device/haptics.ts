import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from './device';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
} as const;

/** The library drives the phone's haptic engine, and `navigator.vibrate` in the browser. */
export const haptics: Haptics = {
  playEffect: (effect) => trigger(FEEDBACK_TYPES[effect]),
};
