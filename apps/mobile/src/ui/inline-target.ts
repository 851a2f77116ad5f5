import { MIN_TARGET_SIZE, SPACING } from './theme';

const LINE_HEIGHT = 22;

/** Gives a text link a full-size touch target while it takes only one line's height in a layout. */
export const INLINE_TARGET = {
  minWidth: MIN_TARGET_SIZE,
  minHeight: MIN_TARGET_SIZE,
  marginVertical: (LINE_HEIGHT - MIN_TARGET_SIZE) / 2,
  paddingVertical: (MIN_TARGET_SIZE - LINE_HEIGHT) / 2,
  marginHorizontal: -SPACING.sm,
  paddingHorizontal: SPACING.sm,
  justifyContent: 'center',
} as const;
