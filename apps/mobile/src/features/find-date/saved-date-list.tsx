import { formatFullDay, formatRelativeDay } from '@fsf/lore/dates';
import type { CalendarDay } from '@fsf/metaphysics';
import { router } from 'expo-router';
import { FlatList } from 'react-native';

import { getSavedDateHref, useSavedDates } from '../../data/saved-dates';
import { CharacterDisc } from '../../ui/character-disc';
import { EmptyState } from '../../ui/empty-state';
import { BookmarkIcon } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';

export function SavedDateList({ today, onSearch }: { today: CalendarDay; onSearch: () => void }) {
  const savedDates = useSavedDates();
  const futureDates = savedDates.filter(({ date }) => date >= today);
  const pastDates = savedDates.filter(({ date }) => date < today).reverse();

  return (
    <FlatList
      data={[...futureDates, ...pastDates]}
      renderItem={({ item, index }) => (
        <ListRow
          leading={
            <CharacterDisc character="吉" color={item.date < today ? 'secondary' : 'fire'} />
          }
          title={item.title}
          subtitle={`${formatFullDay(item.date)} · ${formatRelativeDay(item.date, today)}`}
          hasDivider={index > 0}
          onPress={() => router.push(getSavedDateHref(item))}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon={BookmarkIcon}
          title="No kept dates yet"
          text="A date that you keep shows on your Lucky calendar, and on Today as it nears."
          action="Search for a date"
          onPress={onSearch}
        />
      }
    />
  );
}
