import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field, type FieldProps } from './field';
import { Input, type InputProps } from './input';
import { CONTROL_HEIGHT, SPACING } from './theme';

type Props = FieldProps &
  InputProps & {
    /** An IconButton inside the input's right edge. */
    accessory?: ReactNode;
  };

export function TextField({ label, hint, error, accessory, style, ...inputProps }: Props) {
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={styles.box}>
        <Input
          label={label}
          isInvalid={Boolean(error)}
          // iOS brings a multiline input above the keyboard only if the input does not scroll.
          scrollEnabled={false}
          {...inputProps}
          style={[Boolean(accessory) && styles.inputWithAccessory, style]}
        />
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  inputWithAccessory: { paddingRight: CONTROL_HEIGHT },
  accessory: { position: 'absolute', right: SPACING.xs },
});
