import { OFFICER_LORE } from '@fsf/lore/almanac';
import { formatRelativeDay, formatWeekdayAndDay } from '@fsf/lore/dates';
import { formatGoodHours } from '@fsf/lore/day-reasons';
import { countDaysBetween, getChineseYearRange, type DayFacts } from '@fsf/metaphysics';
import { useRouter } from 'expo-router';

import { getSavedDateHref, useUpcomingDates } from '../../data/saved-dates';
import { CharacterDisc } from '../../ui/character-disc';
import { ListRow } from '../../ui/list-row';
import { Panel } from '../../ui/panel';

const NEW_YEAR_NOTICE_DAY_COUNT = 35;

/** Today in the almanac, then the saved dates and the new year if they are near. */
export function DayLinks({ day }: { day: DayFacts }) {
  const upcomingDates = useUpcomingDates();
  const router = useRouter();
  const nextYear = day.chineseYear + 1;
  const nextYearStart = getChineseYearRange(nextYear).from;

  return (
    <Panel isFlush>
      <ListRow
        leading={
          <CharacterDisc
            character={OFFICER_LORE[day.almanac.officer].character}
            color={day.dayElement}
          />
        }
        title="Your good hours"
        subtitle={formatGoodHours(day.goodHours)}
        onPress={() => router.push(`/lucky?date=${day.date}`)}
      />
      {upcomingDates.map((savedDate) => (
        <ListRow
          key={savedDate.id}
          hasDivider
          leading={<CharacterDisc character="吉" color="fire" />}
          title={savedDate.title}
          subtitle={`${formatRelativeDay(savedDate.date, day.date)} · ${formatWeekdayAndDay(savedDate.date)}`}
          onPress={() => router.push(getSavedDateHref(savedDate))}
        />
      ))}
      {countDaysBetween(day.date, nextYearStart) <= NEW_YEAR_NOTICE_DAY_COUNT && (
        <ListRow
          hasDivider
          leading={<CharacterDisc character="春" color="wood" />}
          title="Get your home ready"
          subtitle={`The feng shui year turns ${formatRelativeDay(nextYearStart, day.date).toLowerCase()}`}
          onPress={() => router.push(`/flying-stars?year=${nextYear}`)}
        />
      )}
    </Panel>
  );
}
