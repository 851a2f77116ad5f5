import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADII, SPACING, useTheme } from './theme';

export function SheetSurface({ style, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.lg);

  return (
    <View
      {...viewProps}
      style={[styles.surface, { backgroundColor: colors.card, paddingBottom }, style]}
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
