import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING, useTheme } from './theme';
import { Touchable } from './touchable';

type Props = {
  /** Removes the vertical padding and the gap, for rows that bring their own. */
  isFlush?: boolean;
  onPress?: () => void;
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Panel({ isFlush, onPress, label, style, children }: Props) {
  const { colors } = useTheme();
  const panelStyle = [
    styles.panel,
    !isFlush && styles.padded,
    { backgroundColor: colors.card, borderColor: colors.hairline },
    style,
  ];

  if (!onPress) return <View style={panelStyle}>{children}</View>;
  return (
    <Touchable label={label} onPress={onPress} style={panelStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { borderWidth: 1, borderRadius: RADII.panel, paddingHorizontal: SPACING.lg },
  padded: { paddingVertical: SPACING.lg, gap: SPACING.xs },
});
