import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { MIN_TARGET_SIZE, RADII, useTheme } from './theme';
import { Touchable } from './touchable';

type Props = {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'outline' | 'filled';
  isDisabled?: boolean;
};

export function IconButton({ icon, label, onPress, variant = 'plain', isDisabled }: Props) {
  const { colors } = useTheme();

  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'outline' && { borderWidth: 1, borderColor: colors.outline },
        variant === 'filled' && { backgroundColor: colors.ink },
      ]}
    >
      <Icon icon={icon} color={variant === 'filled' ? 'page' : 'ink'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
