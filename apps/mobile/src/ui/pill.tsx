import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './row';
import { RADII, SPACING } from './theme';

/** The capsule behind RatingChip and FactChip. */
export function Pill({
  backgroundColor,
  children,
}: {
  backgroundColor: string;
  children: ReactNode;
}) {
  return <Row style={[styles.pill, { backgroundColor }]}>{children}</Row>;
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 28,
    maxWidth: '100%',

    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
});
