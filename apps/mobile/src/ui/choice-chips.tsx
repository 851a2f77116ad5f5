import { ChipGroup } from './chip-group';
import type { OptionValue, SingleChoiceProps } from './option';

export function ChoiceChips<Value extends OptionValue>({
  value,
  onChange,
  ...groupProps
}: SingleChoiceProps<Value>) {
  return (
    <ChipGroup
      {...groupProps}
      role="radio"
      isSelected={(option) => option === value}
      onPress={onChange}
    />
  );
}
