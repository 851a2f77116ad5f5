import type { Href } from 'expo-router';
import type { FlatListProps } from 'react-native';

import { EmptyState } from './empty-state';
import { SearchIcon } from './icons';
import { ListScreen } from './list-screen';
import { NavBar } from './nav-bar';
import { SearchInput } from './search-input';
import { Stack } from './stack';
import { SPACING } from './theme';

type Props<Item> = FlatListProps<Item> & {
  title: string;
  fallbackHref: Href;
  query: string;
  onQueryChange: (query: string) => void;
};

/** A list under a search input. The caller filters `data` by `query`. */
export function SearchScreen<Item>({
  title,
  fallbackHref,
  query,
  onQueryChange,
  ...listProps
}: Props<Item>) {
  return (
    <ListScreen
      header={
        <Stack style={{ paddingBottom: SPACING.sm }}>
          <NavBar title={title} fallbackHref={fallbackHref} />
          <SearchInput value={query} onChange={onQueryChange} />
        </Stack>
      }
      ListEmptyComponent={
        <EmptyState
          icon={SearchIcon}
          title="Nothing matches"
          text="Try fewer letters."
          action="Show all"
          onPress={() => onQueryChange('')}
        />
      }
      {...listProps}
    />
  );
}
