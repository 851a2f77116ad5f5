import { Keyboard, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './icon';
import { ChevronDownIcon } from './icons';
import { Text } from './text';
import { Touchable } from './touchable';
import { useInputStyle } from './use-input-style';

type Props = {
  label: string;
  value: string | undefined;
  placeholder: string;
  onPress: () => void;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Looks like an input, and opens a sheet of choices. */
export function PickerButton({ label, value, placeholder, onPress, isInvalid, style }: Props) {
  const inputStyle = useInputStyle(isInvalid);

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      label={value ? `${label}: ${value}` : label}
      onPress={openPicker}
      style={[inputStyle, styles.button, style]}
    >
      <Text size={17} color={value ? 'ink' : 'secondary'}>
        {value ?? placeholder}
      </Text>
      <Icon icon={ChevronDownIcon} color="secondary" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
