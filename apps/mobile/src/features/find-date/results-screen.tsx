import { DATE_ACTIVITY_NAMES, formatDateCount, formatParticipants } from '@fsf/lore/date-search';
import { formatDayRange } from '@fsf/lore/dates';
import { countDaysBetween, findDates } from '@fsf/metaphysics';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ListScreen } from '../../ui/list-screen';
import { NavBar } from '../../ui/nav-bar';
import { Segmented } from '../../ui/segmented';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { DateCard } from './date-card';
import { Relaxations } from './relaxations';
import {
  conditionParamsSchema,
  rangeSchema,
  type SearchConditions,
  type SearchRange,
} from './search-params';
import { useDateConditions } from './use-date-conditions';

const ORDERS = [
  { value: 'best', label: 'Best first' },
  { value: 'soonest', label: 'Soonest first' },
] as const;

export function ResultsScreen() {
  const params = useLocalSearchParams();
  const search = conditionParamsSchema.safeParse(params).data;
  const range = rangeSchema.safeParse(params).data;
  return search && range ? (
    <Results search={search} range={range} />
  ) : (
    <Redirect href="/find-date" />
  );
}

function Results({ search, range }: { search: SearchConditions; range: SearchRange }) {
  const conditions = useDateConditions(search);
  const [order, setOrder] = useState<(typeof ORDERS)[number]['value']>('best');
  const query = { ...conditions, ...range };
  const verdicts = findDates(query);
  if (order === 'soonest')
    verdicts.sort((first, second) => countDaysBetween(second.date, first.date));

  return (
    <ListScreen
      header={<NavBar title={DATE_ACTIVITY_NAMES[search.activity]} fallbackHref="/find-date" />}
      contentContainerStyle={{ gap: SPACING.md }}
      data={verdicts}
      initialNumToRender={5}
      keyExtractor={({ date }) => date}
      renderItem={({ item }) => (
        <DateCard verdict={item} search={search} people={conditions.people} />
      )}
      ListHeaderComponent={
        <Stack gap="lg">
          <Stack>
            <Text variant="title" align="center">
              {formatDateCount(verdicts.length)}
            </Text>
            <Text
              variant="note"
              align="center"
            >{`${formatParticipants(conditions.people)} · ${formatDayRange(range)}`}</Text>
          </Stack>
          {verdicts.length > 1 && (
            <Segmented label="Order" options={ORDERS} value={order} onChange={setOrder} />
          )}
        </Stack>
      }
      ListEmptyComponent={<Relaxations query={query} />}
    />
  );
}
