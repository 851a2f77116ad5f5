import { StyleSheet } from 'react-native';

import { Text } from './text';
import { MIN_TARGET_SIZE, SPACING, useTheme } from './theme';
import { Touchable } from './touchable';

type Props = {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  /** Fills a grid cell, with less padding. */
  isInGrid?: boolean;
};

export function Chip({ label, onPress, role = 'button', isSelected = false, isInGrid }: Props) {
  const { colors } = useTheme();

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[
        styles.chip,
        isInGrid && styles.gridChip,
        {
          backgroundColor: isSelected ? colors.ink : colors.card,
          borderColor: isSelected ? colors.ink : colors.outline,
        },
      ]}
    >
      <Text variant="strong" size={15} color={isSelected ? 'page' : 'ink'} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
  gridChip: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
