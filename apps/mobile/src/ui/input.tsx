import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useScaledTextStyle } from './font-scale';
import { FONTS } from './fonts';
import { useTheme } from './theme';
import { useInputStyle } from './use-input-style';

export type InputProps = Omit<TextInputProps, 'onChange' | 'onChangeText'> & {
  label: string;
  onChange: (text: string) => void;
  isInvalid?: boolean;
  inputRef?: Ref<TextInput>;
};

export function Input({
  label,
  value = '',
  onChange,
  isInvalid,
  inputRef,
  style,
  ...inputProps
}: InputProps) {
  const { colors } = useTheme();
  const inputStyle = useInputStyle(isInvalid);
  const isNumeric = inputProps.inputMode === 'numeric' || inputProps.inputMode === 'decimal';
  const scaledStyle = useScaledTextStyle([
    inputStyle,
    styles.text,
    inputProps.multiline && styles.multiline,
    { color: colors.ink },
    style,
  ]);

  return (
    <TextInput
      ref={inputRef}
      aria-label={label}
      aria-invalid={isInvalid}
      value={value}
      onChangeText={onChange}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.ink}
      // iOS number pads have no return key. This adds a Done bar above them.
      enterKeyHint={isNumeric ? 'done' : undefined}
      {...inputProps}
      style={scaledStyle}
    />
  );
}

const styles = StyleSheet.create({
  text: { minWidth: 0, flexShrink: 0, fontFamily: FONTS.sans, fontSize: 17 },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
