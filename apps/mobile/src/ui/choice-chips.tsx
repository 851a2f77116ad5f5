import { Chip } from './chip';
import { Field, type FieldProps } from './field';
import type { Option, OptionValue } from './option';
import { Row } from './row';

type Props<Value extends OptionValue> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: NoInfer<Value>) => void;
};

export function ChoiceChips<Value extends OptionValue>({
  label,
  hint,
  error,
  options,
  value,
  onChange,
}: Props<Value>) {
  return (
    <Field label={label} hint={hint} error={error}>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
