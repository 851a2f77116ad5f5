import { CONTROL_HEIGHT, RADII, SPACING, useTheme } from './theme';

/** The box that text inputs and picker buttons share. */
export function useInputStyle(isInvalid = false) {
  const { colors } = useTheme();
  return {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.cell,
    borderColor: isInvalid ? colors.fire : colors.outline,
    backgroundColor: colors.card,
    outlineColor: isInvalid ? colors.fire : colors.ink,
  };
}
