import { WEEKDAY_NAMES } from '@fsf/lore/dates';
import {
  countDaysInMonth,
  createDay,
  createRange,
  getWeekday,
  parseDay,
  WEEKDAYS,
  type CalendarDay,
} from '@fsf/metaphysics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Grid } from '../../ui/grid';
import { Text } from '../../ui/text';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme';
import { useLargeText } from '../../ui/use-large-text';

type Props = { dateInMonth: CalendarDay; renderDay: (date: CalendarDay) => ReactNode };

/** Weeks start on Monday. With large text, `Grid` is a list and needs no headings or blanks. */
export function MonthGrid({ dateInMonth, renderDay }: Props) {
  const isList = useLargeText();
  const { year, month } = parseDay(dateInMonth);
  const blankCount = WEEKDAYS.indexOf(getWeekday(createDay({ year, month, day: 1 })));

  return (
    <View role="radiogroup" aria-label="Days of the month" style={styles.grid}>
      <Grid columnCount={7} gap="none">
        {!isList &&
          WEEKDAYS.map((weekday) => (
            <Text key={weekday} variant="label" align="center" aria-hidden style={styles.weekday}>
              {WEEKDAY_NAMES[weekday].charAt(0)}
            </Text>
          ))}
        {!isList && createRange(1, blankCount).map((index) => <View key={index} />)}
        {createRange(1, countDaysInMonth(year, month)).map((day) => (
          <View key={day}>{renderDay(createDay({ year, month, day }))}</View>
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phones the grid extends into the gutter to keep its touch targets.
  grid: { width: '100%', minWidth: 7 * MIN_TARGET_SIZE, alignSelf: 'center' },
  weekday: { marginBottom: SPACING.xs },
});
