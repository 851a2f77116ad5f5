import type { Rating } from '@fsf/metaphysics';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, RATING_COLORS, SPACING, useTheme } from './theme';
import { Touchable } from './touchable';

type Props = {
  label: string;
  rating: Rating;
  isSelected?: boolean;
  onPress: () => void;
  children: ReactNode;
};

/** One sector of a NineGrid, tinted by its rating. */
export function GridCell({ label, rating, isSelected, onPress, children }: Props) {
  const { colors, getTint } = useTheme();
  const borderWidth = isSelected ? 2 : 1;

  return (
    <Touchable
      label={label}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[
        styles.cell,
        {
          borderWidth,
          padding: SPACING.sm - borderWidth,
          borderColor: isSelected ? colors.ink : colors.hairline,
          backgroundColor: rating === 'neutral' ? colors.card : getTint(RATING_COLORS[rating]),
        },
      ]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minHeight: 110, justifyContent: 'space-between', borderRadius: RADII.cell },
});
