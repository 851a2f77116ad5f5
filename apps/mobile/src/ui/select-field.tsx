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
  const [query, setQuery] = useState('');

  function closeSheet() {
    setIsOpen(false);
    setQuery('');
  }

  function selectValue(selected: Value) {
    onChange(selected);
    closeSheet();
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
      <SearchSheet
        title={label}
        isOpen={isOpen}
        onClose={closeSheet}
        query={query}
        onQueryChange={setQuery}
        options={options.filter(({ label: name, aliases = [] }) =>
          [name, ...aliases].some((text) => matchesQuery(text, query)),
        )}
        selectedValue={value}
        onSelect={selectValue}
        emptyText="Nothing matches. Try fewer letters."
      />
    </Field>
  );
}
