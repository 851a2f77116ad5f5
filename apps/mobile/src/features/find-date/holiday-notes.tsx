import { parseDay, type CalendarDay } from '@fsf/metaphysics';

import { useHolidays } from '../../data/holidays';
import { useSeeker } from '../../data/seeker';
import { Icon } from '../../ui/icon';
import { FlagIcon } from '../../ui/icons';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';

export function HolidayNotes({ date }: { date: CalendarDay }) {
  const holidays = useHolidays(useSeeker().profile.country, parseDay(date).year);

  return holidays
    .filter((holiday) => holiday.date === date)
    .map(({ name }) => (
      <Row key={name}>
        <Icon icon={FlagIcon} size={16} color="water" />
        <Text variant="note" color="water">{`Public holiday: ${name}`}</Text>
      </Row>
    ));
}
