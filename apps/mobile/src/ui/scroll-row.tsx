import type { ComponentPropsWithRef } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { GUTTER, SPACING } from './theme';

type Props = Omit<ComponentPropsWithRef<typeof ScrollView>, 'style'>;

/** A row that scrolls horizontally to the screen's edges, and at rest starts at the gutter. */
export function ScrollRow({ contentContainerStyle, ...scrollProps }: Props) {
  return (
    <ScrollView
      horizontal
      // A mouse cannot swipe, so it needs the scroll bar.
      showsHorizontalScrollIndicator={Platform.OS === 'web'}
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
