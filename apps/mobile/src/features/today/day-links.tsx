import { OFFICER_LORE } from '@fsf/lore/almanac';
import { formatRelativeDay, formatWeekdayAndDay } from '@fsf/lore/dates';
import { formatGoodHours } from '@fsf/lore/day-reasons';
import type { DayFacts } from '@fsf/metaphysics';
import { useRouter } from 'expo-router';

import { getSavedDateHref, useUpcomingDates } from '../../data/saved-dates';
import { CharacterDisc } from '../../ui/character-disc';
import { ListRow } from '../../ui/list-row';
import { Panel } from '../../ui/panel';

/** Today in the almanac, and the saved dates that are near. */
export function DayLinks({ day }: { day: DayFacts }) {
  const upcomingDates = useUpcomingDates();
  const router = useRouter();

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
    </Panel>
  );
}
