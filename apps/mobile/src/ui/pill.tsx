import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './row';
import { RADII, SPACING, useTheme, type ColorName } from './theme';

/** The tinted capsule behind RatingChip and FactChip. */
export function Pill({ color, children }: { color: ColorName; children: ReactNode }) {
  const { getTint } = useTheme();
  return <Row style={[styles.pill, { backgroundColor: getTint(color) }]}>{children}</Row>;
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 28,
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
});
