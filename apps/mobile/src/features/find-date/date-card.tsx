import { OFFICER_LORE } from '@fsf/lore/almanac';
import { DATE_RATING_NAMES, explainDateVerdict } from '@fsf/lore/date-search';
import { formatWeekdayAndDay } from '@fsf/lore/dates';
import { formatGoodHours } from '@fsf/lore/day-reasons';
import { formatPillar } from '@fsf/lore/names';
import { parseDay, type DateVerdict } from '@fsf/metaphysics';
import { router } from 'expo-router';

import type { BirthPerson } from '../../data/birth-people';
import { CharacterDisc } from '../../ui/character-disc';
import { DAY_RATING_COLORS } from '../../ui/day-rating-colors';
import { Icon } from '../../ui/icon';
import { ClockIcon } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { Panel } from '../../ui/panel';
import { RatingChip } from '../../ui/rating-chip';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { WhyLink } from '../../ui/why-link';
import { HolidayNotes } from './holiday-notes';
import { toRouteParams, type SearchConditions } from './search-params';

type Props = { verdict: DateVerdict; search: SearchConditions; people: BirthPerson[] };

export function DateCard({ verdict, search, people }: Props) {
  const { date, almanac, rating, goodHours } = verdict;
  const officer = OFFICER_LORE[almanac.officer];

  return (
    <Panel isFlush>
      <ListRow
        title={formatWeekdayAndDay(date)}
        subtitle={`${parseDay(date).year} · ${formatPillar(almanac.pillar)} day · ${officer.name}`}
        leading={
          <CharacterDisc
            character={officer.character}
            color={DAY_RATING_COLORS[rating]}
            size={40}
          />
        }
        onPress={() =>
          router.push({ pathname: '/find-date/day', params: toRouteParams({ ...search, date }) })
        }
      />
      <Stack gap="sm" style={{ paddingBottom: SPACING.md }}>
        <Row>
          <Icon icon={ClockIcon} size={16} color="secondary" />
          <Text variant="note">{formatGoodHours(goodHours)}</Text>
        </Row>
        <HolidayNotes date={date} />
        <Row justify="space-between">
          <RatingChip
            rating={rating}
            label={DATE_RATING_NAMES[rating]}
            color={DAY_RATING_COLORS[rating]}
          />
          <WhyLink explanation={explainDateVerdict(verdict, people)} />
        </Row>
      </Stack>
    </Panel>
  );
}
