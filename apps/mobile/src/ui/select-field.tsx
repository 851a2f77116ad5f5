import { useState } from 'react';

import { Field } from './field';
import { matchesQuery } from './match-query';
import type { OptionValue, SingleChoiceProps } from './option';
import { PickerButton } from './picker-button';
import { SearchSheet } from './search-sheet';

export function SelectField<Value extends OptionValue>({
  label,
  hint,
  error,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  function findOptions(query: string) {
    return options.filter(({ label: name, aliases = [] }) =>
      [name, ...aliases].some((text) => matchesQuery(text, query)),
    );
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <PickerButton
        label={label}
        value={options.find((option) => option.value === value)?.label}
        placeholder="Choose"
        isInvalid={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SearchSheet
          title={label}
          findOptions={findOptions}
          getEmptyText={() => 'Nothing matches. Try fewer letters.'}
          selectedValue={value}
          onSelect={(option) => onChange(option.value)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
