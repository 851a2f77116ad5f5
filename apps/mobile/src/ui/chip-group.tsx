import { Chip } from './chip';
import { Field, type FieldProps } from './field';
import type { Option, OptionValue } from './option';
import { Row } from './row';

type Props<Value extends OptionValue> = FieldProps & {
  role: 'radio' | 'checkbox';
  options: readonly Option<Value>[];
  isSelected: (value: Value) => boolean;
  onPress: (value: Value) => void;
};

export function ChipGroup<Value extends OptionValue>({
  role,
  options,
  isSelected,
  onPress,
  ...fieldProps
}: Props<Value>) {
  return (
    <Field {...fieldProps}>
      <Row wrap role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={fieldProps.label}>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            role={role}
            label={label}
            isSelected={isSelected(value)}
            onPress={() => onPress(value)}
          />
        ))}
      </Row>
    </Field>
  );
}
