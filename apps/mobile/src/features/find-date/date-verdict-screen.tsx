import { formatAlmanacDate } from '@fsf/lore/almanac';
import {
  DATE_ACTIVITY_NAMES,
  DATE_RATING_NAMES,
  explainDateVerdict,
  formatParticipants,
} from '@fsf/lore/date-search';
import { formatDay, WEEKDAY_NAMES } from '@fsf/lore/dates';
import { explainGoodHours, formatGoodHours } from '@fsf/lore/day-reasons';
import { checkDate, findBetterDates, type CalendarDay } from '@fsf/metaphysics';
import { Redirect, useLocalSearchParams } from 'expo-router';

import { useToday } from '../../data/today';
import { DAY_RATING_COLORS } from '../../ui/day-rating-colors';
import { ExplanationPoints } from '../../ui/explanation-points';
import { NavBar } from '../../ui/nav-bar';
import { Panel } from '../../ui/panel';
import { RatingChip } from '../../ui/rating-chip';
import { Reading } from '../../ui/reading';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { WhyLink } from '../../ui/why-link';
import { DateCard } from './date-card';
import { HolidayNotes } from './holiday-notes';
import { SavedDateActions } from './saved-date-actions';
import { conditionParamsSchema, dateSchema, type SearchConditions } from './search-params';
import { useDateConditions } from './use-date-conditions';

export function DateVerdictScreen() {
  const params = useLocalSearchParams();
  const search = conditionParamsSchema.safeParse(params).data;
  const date = dateSchema.safeParse(params).data?.date;
  return search && date ? <Verdict search={search} date={date} /> : <Redirect href="/find-date" />;
}

function Verdict({ search, date }: { search: SearchConditions; date: CalendarDay }) {
  const today = useToday();
  // A caller that chose the day under a deadline of its own wants no later one offered.
  const hasDeadline = useLocalSearchParams().hasDeadline === 'true';
  const conditions = useDateConditions(search);
  const verdict = checkDate(date, conditions);
  const { almanac, rating, goodHours } = verdict;
  const { summary, points } = explainDateVerdict(verdict, conditions.people);
  const betterDates = findBetterDates(date, conditions, today);

  return (
    <Screen
      header={<NavBar title={DATE_ACTIVITY_NAMES[search.activity]} fallbackHref="/find-date" />}
      footer={<SavedDateActions verdict={verdict} search={search} />}
    >
      <Stack gap="sm" align="center">
        <Text variant="label">{WEEKDAY_NAMES[almanac.weekday]}</Text>
        <Stack>
          <Text variant="title" align="center">
            {formatDay(date)}
          </Text>
          <Text variant="note" align="center">
            {formatAlmanacDate(almanac)}
          </Text>
        </Stack>
        <HolidayNotes date={date} />
        <Row>
          <RatingChip
            rating={rating}
            label={DATE_RATING_NAMES[rating]}
            color={DAY_RATING_COLORS[rating]}
          />
        </Row>
      </Stack>
      <Panel>
        <Row justify="space-between">
          <Text variant="label">Good hours</Text>
          <WhyLink explanation={explainGoodHours(goodHours)} />
        </Row>
        <Text>{formatGoodHours(goodHours)}</Text>
      </Panel>
      <Section title={formatParticipants(conditions.people)}>
        <Reading>{summary}</Reading>
        <ExplanationPoints points={points} />
      </Section>
      {!hasDeadline && (
        <Section title="Nearest better days">
          {betterDates.map((better) => (
            <DateCard
              key={better.date}
              verdict={better}
              search={search}
              people={conditions.people}
            />
          ))}
          {betterDates.length === 0 && (
            <Text color="secondary">
              With your choices, no coming day within three months of this one ranks higher.
            </Text>
          )}
        </Section>
      )}
    </Screen>
  );
}
