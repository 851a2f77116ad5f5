import { formatMonth } from '@fsf/lore/dates';
import {
  addMonths,
  getDayFacts,
  isAlmanacDate,
  parseDay,
  type CalendarDay,
} from '@fsf/metaphysics';
import type { RefObject } from 'react';
import { View, type ScrollView } from 'react-native';

import { useHolidays } from '../../data/holidays';
import { useSavedDates } from '../../data/saved-dates';
import { useSeeker } from '../../data/seeker';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/stack';
import { Stepper } from '../../ui/stepper';
import { CalendarLegend } from './calendar-legend';
import { DayCell } from './day-cell';
import { DayDetails } from './day-details';
import { MonthGrid } from './month-grid';
import { useDetailsScroll } from './use-details-scroll';

type Props = {
  today: CalendarDay;
  selectedDate: CalendarDay;
  onSelect: (date: CalendarDay) => void;
  scrollRef: RefObject<ScrollView | null>;
};

export function LuckyCalendar({ today, selectedDate, onSelect, scrollRef }: Props) {
  const { measureDetails, scrollToDetails } = useDetailsScroll(scrollRef);
  const { profile, chart } = useSeeker();
  const holidays = useHolidays(profile.country, parseDay(selectedDate).year);
  const savedDates = useSavedDates();
  const monthTitle = formatMonth(selectedDate);

  function getDayEvents(date: CalendarDay) {
    return {
      holidays: holidays.filter((holiday) => holiday.date === date),
      savedDates: savedDates.filter((savedDate) => savedDate.date === date),
    };
  }

  function openDay(date: CalendarDay) {
    onSelect(date);
    scrollToDetails();
  }

  function createMonthHandler(monthCount: number) {
    const date = addMonths(selectedDate, monthCount);
    return isAlmanacDate(date) ? () => onSelect(date) : undefined;
  }

  return (
    <>
      <Stack gap="sm">
        <Stepper
          title={monthTitle}
          previousLabel="Previous month"
          nextLabel="Next month"
          onPrevious={createMonthHandler(-1)}
          onNext={createMonthHandler(1)}
        />
        <MonthGrid
          dateInMonth={selectedDate}
          renderDay={(date) => (
            <DayCell
              date={date}
              zodiac={chart.zodiac}
              isToday={date === today}
              isSelected={date === selectedDate}
              onPress={() => openDay(date)}
              {...getDayEvents(date)}
            />
          )}
        />
        <CalendarLegend />
        {monthTitle !== formatMonth(today) && (
          <Button label="Back to today" variant="text" onPress={() => onSelect(today)} />
        )}
      </Stack>
      <View onLayout={measureDetails}>
        <DayDetails facts={getDayFacts(chart, selectedDate)} {...getDayEvents(selectedDate)} />
      </View>
    </>
  );
}
