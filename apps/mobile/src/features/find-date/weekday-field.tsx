import { WEEKDAY_NAMES } from '@fsf/lore/dates';
import { WEEKDAYS, type Weekday } from '@fsf/metaphysics';
import { useWindowDimensions, View } from 'react-native';

import { Chip } from '../../ui/chip';
import { Field } from '../../ui/field';
import { Grid } from '../../ui/grid';
import { GUTTER, MIN_TARGET_SIZE, SPACING } from '../../ui/theme';

const LABEL = 'Weekdays to suggest';
const SINGLE_ROW_MIN_WIDTH = 7 * MIN_TARGET_SIZE + 6 * SPACING.xs + 2 * GUTTER;

type Props = { value: Weekday[]; onChange: (weekdays: Weekday[]) => void };

export function WeekdayField({ value, onChange }: Props) {
  const { width } = useWindowDimensions();

  function toggleWeekday(weekday: Weekday) {
    const others = value.filter((selected) => selected !== weekday);
    onChange(value.includes(weekday) ? others : [...others, weekday]);
  }

  return (
    <Field label={LABEL} hint="Choose none to allow every day of the week.">
      <View role="group" aria-label={LABEL}>
        <Grid columnCount={width >= SINGLE_ROW_MIN_WIDTH ? 7 : 4} gap="xs">
          {WEEKDAYS.map((weekday) => (
            <Chip
              key={weekday}
              isInGrid
              role="checkbox"
              label={WEEKDAY_NAMES[weekday].slice(0, 3)}
              isSelected={value.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
            />
          ))}
        </Grid>
      </View>
    </Field>
  );
}
