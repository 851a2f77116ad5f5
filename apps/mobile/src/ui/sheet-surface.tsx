import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDisplay } from './display';
import { GUTTER, MAX_CONTENT_WIDTH, RADII, SPACING, useTheme } from './theme';

/** Attached to the bottom edge, except in a wide window, where it floats above that edge. */
export function SheetSurface({ style, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const bottomEdgeStyle =
    useDisplay().sizeClass === 'wide'
      ? { borderRadius: RADII.sheet, paddingBottom: GUTTER, marginBottom: bottom + SPACING.xl }
      : { paddingBottom: Math.max(bottom, SPACING.lg) };

  return (
    <View
      {...viewProps}
      style={[styles.surface, { backgroundColor: colors.card }, bottomEdgeStyle, style]}
    />
  );
}

const styles = StyleSheet.create({
  surface: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: '0 -6px 24px #2B1F0A22',
  },
});
