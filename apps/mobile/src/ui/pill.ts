import { RADII, SPACING } from './theme';

/** The capsule of RatingChip and FactChip. */
export const PILL_STYLE = {
  minHeight: 28,
  maxWidth: '100%',
  flexShrink: 0,
  paddingHorizontal: SPACING.md,
  paddingVertical: SPACING.xs,
  borderRadius: RADII.card,
} as const;
