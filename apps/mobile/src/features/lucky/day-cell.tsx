import { formatWeekdayAndDay } from '@fsf/lore/dates';
import { DAY_RATING_NAMES } from '@fsf/lore/day-reasons';
import { parseDay, rateDay, type Branch, type CalendarDay } from '@fsf/metaphysics';
import { StyleSheet, View } from 'react-native';

import { DAY_RATING_COLORS } from '../../ui/day-rating-colors';
import { Icon } from '../../ui/icon';
import { BookmarkIcon, FlagIcon } from '../../ui/icons';
import { mixColors } from '../../ui/mix-colors';
import { RatingMark } from '../../ui/rating-mark';
import { Text } from '../../ui/text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useLargeText } from '../../ui/use-large-text';
import type { DayEvents } from './day-events';

const TINT_STRENGTH = 0.18;
/** The light palette's earth is dark enough for text, so its own tint would be beige. */
const NEUTRAL_YELLOW = '#D9A514';

type Props = DayEvents & {
  date: CalendarDay;
  zodiac: Branch;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
};

export function DayCell({
  date,
  zodiac,
  holidays,
  savedDates,
  isToday,
  isSelected,
  onPress,
}: Props) {
  const { colors } = useTheme();
  const isListRow = useLargeText();
  const { rating } = rateDay(zodiac, date);
  const ratingColor = DAY_RATING_COLORS[rating];
  const tintColor = rating === 'neutral' ? NEUTRAL_YELLOW : colors[ratingColor];
  const tint = mixColors(colors.card, tintColor, TINT_STRENGTH);
  const label = [
    formatWeekdayAndDay(date),
    ...(isToday ? ['today'] : []),
    DAY_RATING_NAMES[rating],
    ...holidays.map(({ name }) => name),
    ...savedDates.map(({ title }) => title),
  ].join(', ');

  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.cell,
          isListRow && styles.listRow,
          {
            backgroundColor: isSelected ? colors[ratingColor] : tint,
          },
          isToday && { borderColor: colors.ink },
        ]}
      >
        <Text
          variant={rating === 'neutral' && !isSelected ? 'body' : 'strong'}
          color={isSelected ? 'card' : 'ink'}
          align={isListRow ? 'left' : 'center'}
        >
          {isListRow ? label : parseDay(date).day}
        </Text>
        <View style={styles.marks}>
          {savedDates.length > 0 && (
            <Icon icon={BookmarkIcon} size={12} color={isSelected ? 'card' : 'ink'} />
          )}
          <RatingMark rating={rating} size={9} color={isSelected ? 'card' : ratingColor} />
          {holidays.length > 0 && (
            <Icon icon={FlagIcon} size={12} color={isSelected ? 'card' : 'water'} />
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { padding: SPACING.xs / 2, borderRadius: RADII.cell },
  cell: {
    minHeight: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADII.cell,
  },
  listRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  marks: { minHeight: 12, flexDirection: 'row', alignItems: 'center', gap: 2 },
});
