import { useRouter, type Href } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { useHistory, type HistoryFilter } from '../../data/history';
import type { HistoryEntry } from '../../data/history-entries';
import { Chip } from '../../ui/chip';
import { ChipRow } from '../../ui/chip-row';
import { Divider } from '../../ui/divider';
import { EmptyState } from '../../ui/empty-state';
import { HistoryIcon } from '../../ui/icons';
import { ListScreen } from '../../ui/list-screen';
import { NavBar } from '../../ui/nav-bar';
import { SPACING } from '../../ui/theme';
import { DeleteReadingDialog } from './delete-reading-dialog';
import { HistoryRow } from './history-row';

interface FilterOption {
  value: HistoryFilter;
  label: string;
  /** The empty state's button, and where it leads. */
  action: string;
  href: Href;
}

const FILTER_OPTIONS: [FilterOption, ...FilterOption[]] = [
  { value: 'all', label: 'All', action: 'Turn today’s card', href: '/card' },
  { value: 'daily', label: 'Daily', action: 'Read today’s guidance', href: '/' },
  { value: 'daily_card', label: 'Cards', action: 'Turn today’s card', href: '/card' },
  { value: 'spread', label: 'Spreads', action: 'Choose a spread', href: '/oracle' },
  { value: 'palm', label: 'Palm', action: 'Read your palm', href: '/palm' },
  { value: 'room', label: 'Room', action: 'Read a room', href: '/room' },
  { value: 'compat', label: 'Compatibility', action: 'Check a match', href: '/compatibility' },
  { value: 'chat_summary', label: 'Master', action: 'Ask the master', href: '/master' },
];

export function HistoryScreen() {
  const router = useRouter();
  const [filter, setFilter] = useState(FILTER_OPTIONS[0]);
  const [entryToDelete, setEntryToDelete] = useState<HistoryEntry>();
  const { entries, isLoading, loadNextPage } = useHistory(filter.value);

  const header = (
    <>
      <NavBar title="History" fallbackHref="/oracle" />
      <View role="radiogroup" aria-label="Type of reading" style={{ paddingBottom: SPACING.sm }}>
        <ChipRow>
          {FILTER_OPTIONS.map((option) => (
            <Chip
              key={option.value}
              role="radio"
              label={option.label}
              isSelected={option === filter}
              onPress={() => setFilter(option)}
            />
          ))}
        </ChipRow>
      </View>
    </>
  );

  return (
    <>
      <ListScreen
        header={header}
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <HistoryRow entry={item} onDelete={setEntryToDelete} />}
        ItemSeparatorComponent={Divider}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        initialNumToRender={12}
        ListEmptyComponent={
          isLoading ? null : (
            <EmptyState
              icon={HistoryIcon}
              title="No saved readings yet"
              text="Your readings are kept here, and open without a connection."
              action={filter.action}
              onPress={() => router.dismissTo(filter.href)}
            />
          )
        }
      />
      {entryToDelete && (
        <DeleteReadingDialog entry={entryToDelete} onClose={() => setEntryToDelete(undefined)} />
      )}
    </>
  );
}
