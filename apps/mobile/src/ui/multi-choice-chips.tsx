import { ChipGroup } from './chip-group';
import type { FieldProps } from './field';
import type { Option, OptionValue } from './option';

type Props<Value extends OptionValue> = FieldProps & {
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange: (value: NoInfer<Value>[]) => void;
};

export function MultiChoiceChips<Value extends OptionValue>({
  value,
  onChange,
  ...groupProps
}: Props<Value>) {
  const isSelected = (option: Value) => value.includes(option);

  function toggleOption(option: Value) {
    onChange(isSelected(option) ? value.filter((item) => item !== option) : [...value, option]);
  }

  return (
    <ChipGroup {...groupProps} role="checkbox" isSelected={isSelected} onPress={toggleOption} />
  );
}
