import type { ComponentPropsWithRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, SPACING } from './theme';

type Props = Omit<ComponentPropsWithRef<typeof ScrollView>, 'style'>;

/** A row that scrolls horizontally to the screen's edges, and at rest starts at the gutter. */
export function ScrollRow({ contentContainerStyle, ...scrollProps }: Props) {
  return (
    <ScrollView
      horizontal
      {...scrollProps}
      style={styles.row}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -GUTTER },
  content: { gap: SPACING.sm, paddingHorizontal: GUTTER },
});
