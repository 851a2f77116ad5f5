import { FlatList } from 'react-native';

import { Icon } from './icon';
import { CheckIcon } from './icons';
import { ListRow } from './list-row';
import type { Option, OptionValue } from './option';
import { SearchInput } from './search-input';
import { Sheet } from './sheet';
import { Text } from './text';

type Props<Value extends OptionValue> = {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  query: string;
  onQueryChange: (query: string) => void;
  /** The options that match `query`. */
  options: readonly Option<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  emptyText: string;
};

export function SearchSheet<Value extends OptionValue>({
  query,
  onQueryChange,
  options,
  selectedValue,
  onSelect,
  emptyText,
  ...sheetProps
}: Props<Value>) {
  return (
    <Sheet isFullHeight {...sheetProps}>
      <SearchInput autoFocus value={query} onChange={onQueryChange} />
      <FlatList
        data={options}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<Text color="secondary">{emptyText}</Text>}
        renderItem={({ item, index }) => (
          <ListRow
            title={item.label}
            subtitle={item.detail}
            hasDivider={index > 0}
            trailing={item.value === selectedValue && <Icon icon={CheckIcon} color="wood" />}
            onPress={() => onSelect(item.value)}
          />
        )}
      />
    </Sheet>
  );
}
