import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { CONTROL_HEIGHT, MIN_TARGET_SIZE, SPACING, useTheme } from './theme';
import { Touchable } from './touchable';

type Props = {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outline' | 'text';
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  isDestructive?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  trailingIcon,
  isDestructive,
  isBusy,
  isDisabled,
  style,
}: Props) {
  const { colors } = useTheme();
  const accentColor = isDestructive ? 'fire' : 'ink';
  const contentColor = variant === 'filled' ? 'page' : accentColor;
  const variantStyles = {
    filled: { backgroundColor: colors[accentColor] },
    outline: { borderWidth: 1, borderColor: colors.outline },
    text: styles.textButton,
  };

  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, variantStyles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isBusy && <Icon icon={icon} color={contentColor} size={20} />}
      <Text variant={variant === 'text' ? 'strong' : 'button'} color={contentColor} align="center">
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={contentColor} size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: CONTROL_HEIGHT / 2,
  },
  textButton: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.md },
});
