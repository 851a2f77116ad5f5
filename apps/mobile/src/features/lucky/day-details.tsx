import { formatAlmanacDate, formatAvoids, formatSuits } from '@fsf/lore/almanac';
import { formatWeekdayAndDay } from '@fsf/lore/dates';
import {
  DAY_RATING_NAMES,
  explainDayRating,
  formatGoodHours,
  getDayHeadline,
  summarizeDay,
} from '@fsf/lore/day-reasons';
import type { DayFacts } from '@fsf/metaphysics';
import { router } from 'expo-router';

import { useCalendarExport } from '../../data/calendar-export';
import type { CalendarEvent } from '../../data/calendar-file';
import { getSavedDateHref } from '../../data/saved-dates';
import { Button } from '../../ui/button';
import { CalendarExportButton } from '../../ui/calendar-export-button';
import { DAY_RATING_COLORS } from '../../ui/day-rating-colors';
import { Icon } from '../../ui/icon';
import { BookmarkIcon, FlagIcon } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { Panel } from '../../ui/panel';
import { RatingChip } from '../../ui/rating-chip';
import { Reading } from '../../ui/reading';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { AlmanacEntries } from './almanac-entries';
import type { DayEvents } from './day-events';

function createDayEvent(facts: DayFacts): CalendarEvent {
  const { date, almanac, goodHours } = facts;
  return {
    id: `day-${date}`,
    date,
    title: getDayHeadline(facts),
    notes: [
      summarizeDay(facts),
      `Good for: ${formatSuits(almanac)}`,
      `Avoid: ${formatAvoids(almanac)}`,
      `Good hours: ${formatGoodHours(goodHours)}`,
    ],
  };
}

export function DayDetails({ facts, holidays, savedDates }: DayEvents & { facts: DayFacts }) {
  const calendarExport = useCalendarExport();
  const {
    date,
    almanac,
    dayRating: { rating },
  } = facts;

  return (
    <Panel style={{ gap: SPACING.md }}>
      <Stack>
        <Row wrap justify="space-between" style={{ rowGap: 0 }}>
          <Text variant="heading">{formatWeekdayAndDay(date)}</Text>
          <RatingChip
            rating={rating}
            label={DAY_RATING_NAMES[rating]}
            color={DAY_RATING_COLORS[rating]}
          />
        </Row>
        <Text variant="note">{formatAlmanacDate(almanac)}</Text>
      </Stack>
      <Reading why={explainDayRating(facts)}>{summarizeDay(facts)}</Reading>
      <Stack>
        {savedDates.map((savedDate) => (
          <ListRow
            key={savedDate.id}
            hasDivider
            title={savedDate.title}
            subtitle="A date you kept"
            leading={<Icon icon={BookmarkIcon} />}
            onPress={() => router.push(getSavedDateHref(savedDate))}
          />
        ))}
        {holidays.map(({ name }) => (
          <ListRow
            key={name}
            hasDivider
            title={name}
            subtitle="Public holiday"
            leading={<Icon icon={FlagIcon} color="water" />}
          />
        ))}
        <AlmanacEntries facts={facts} />
      </Stack>
      <CalendarExportButton
        status={calendarExport.status}
        onPress={() => calendarExport.mutate(createDayEvent(facts))}
      />
      <Button
        label="Check it for an occasion"
        variant="outline"
        onPress={() => router.push({ pathname: '/find-date', params: { date } })}
      />
    </Panel>
  );
}
