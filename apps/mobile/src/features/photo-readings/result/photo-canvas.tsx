import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DARK_COLORS } from '../../../ui/palette';
import { Text } from '../../../ui/text';
import { RADII, SPACING } from '../../../ui/theme';
import { useContentWidth } from '../../../ui/use-content-width';

/** Marks lie on a photo, so they keep these colors in both color schemes. */
export const MARK_COLORS = { paper: DARK_COLORS.ink, shade: `${DARK_COLORS.page}CC` };

type Props = { aspectRatio: number; children: (width: number) => ReactNode };

/** A rounded surface for a photo and its marks, as wide as the screen's content. */
export function PhotoCanvas({ aspectRatio, children }: Props) {
  const width = useContentWidth();
  return <View style={[styles.canvas, { width, aspectRatio }]}>{children(width)}</View>;
}

type TagProps = { label: string; color?: string };

export function PhotoTag({ label, color = MARK_COLORS.paper }: TagProps) {
  return (
    <View style={styles.tag}>
      <Text
        variant="strong"
        size={13}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={{ color }}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { borderRadius: RADII.panel, overflow: 'hidden', backgroundColor: DARK_COLORS.hairline },
  tag: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.round,
    backgroundColor: MARK_COLORS.shade,
  },
});
