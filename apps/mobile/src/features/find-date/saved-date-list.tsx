import { formatRelativeDay } from '@fsf/lore/dates';
import { checkDate, type CalendarDay } from '@fsf/metaphysics';
import { FlatList } from 'react-native';

import { getSavedConditions, useSavedDates, type SavedDate } from '../../data/saved-dates';
import { EmptyState } from '../../ui/empty-state';
import { BookmarkIcon } from '../../ui/icons';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { DateCard } from './date-card';
import { useDateConditions } from './use-date-conditions';

export function SavedDateList({ today, onSearch }: { today: CalendarDay; onSearch: () => void }) {
  const savedDates = useSavedDates();
  const futureDates = savedDates.filter(({ date }) => date >= today);
  const pastDates = savedDates.filter(({ date }) => date < today).reverse();

  return (
    <FlatList
      data={[...futureDates, ...pastDates]}
      contentContainerStyle={{ gap: SPACING.lg, paddingBottom: SPACING.xl }}
      renderItem={({ item }) => <SavedDateCard savedDate={item} today={today} />}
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

function SavedDateCard({ savedDate, today }: { savedDate: SavedDate; today: CalendarDay }) {
  const search = getSavedConditions(savedDate);
  const conditions = useDateConditions(search);

  return (
    <Section
      title={savedDate.title}
      right={<Text variant="note">{formatRelativeDay(savedDate.date, today)}</Text>}
    >
      <DateCard
        verdict={checkDate(savedDate.date, conditions)}
        search={search}
        people={conditions.people}
      />
    </Section>
  );
}
