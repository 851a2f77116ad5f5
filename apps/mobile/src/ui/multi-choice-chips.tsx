import { Chip } from './chip';
import { Field, type FieldProps } from './field';
import type { Option, OptionValue } from './option';
import { Row } from './row';

type Props<Value extends OptionValue> = FieldProps & {
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange: (value: NoInfer<Value>[]) => void;
};

export function MultiChoiceChips<Value extends OptionValue>({
  label,
  hint,
  error,
  options,
  value,
  onChange,
}: Props<Value>) {
  function toggleValue(toggled: Value) {
    onChange(
      value.includes(toggled) ? value.filter((item) => item !== toggled) : [...value, toggled],
    );
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Row wrap role="group" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            isSelected={value.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
