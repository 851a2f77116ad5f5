import { useState } from 'react';
import { FlatList } from 'react-native';

import { Icon } from './icon';
import { CheckIcon } from './icons';
import { ListRow } from './list-row';
import type { Option, OptionValue } from './option';
import { SearchInput } from './search-input';
import { Sheet } from './sheet';
import { Text } from './text';

type Props<Result extends Option<OptionValue>> = {
  title: string;
  findOptions: (query: string) => Result[];
  getEmptyText: (query: string) => string;
  selectedValue?: Result['value'];
  onSelect: (option: Result) => void;
  /** It is also called after `onSelect`. */
  onClose: () => void;
};

export function SearchSheet<Result extends Option<OptionValue>>({
  title,
  findOptions,
  getEmptyText,
  selectedValue,
  onSelect,
  onClose,
}: Props<Result>) {
  const [query, setQuery] = useState('');

  function selectOption(option: Result) {
    onSelect(option);
    onClose();
  }

  return (
    <Sheet isOpen isFullHeight title={title} onClose={onClose}>
      <SearchInput autoFocus value={query} onChange={setQuery} />
      <FlatList
        data={findOptions(query)}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<Text color="secondary">{getEmptyText(query)}</Text>}
        renderItem={({ item, index }) => (
          <ListRow
            title={item.label}
            subtitle={item.detail}
            hasDivider={index > 0}
            trailing={item.value === selectedValue && <Icon icon={CheckIcon} color="wood" />}
            onPress={() => selectOption(item)}
          />
        )}
      />
    </Sheet>
  );
}
