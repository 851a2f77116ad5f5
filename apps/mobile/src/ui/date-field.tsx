import { MONTH_NAMES } from '@fsf/lore/dates';
import { useState, type Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Chip } from './chip';
import { Field, type FieldProps } from './field';
import { Grid } from './grid';
import { Input } from './input';
import { PickerButton } from './picker-button';
import { Sheet } from './sheet';
import { Stack } from './stack';
import { useLargeText } from './use-large-text';

type DateParts = { year: string; month: string; day: string };

function splitDate(date: string): DateParts {
  const [year = '', month = '', day = ''] = date.split('-');
  return { year, month, day: day.replace(/^0/, '') };
}

function joinDate({ year, month, day }: DateParts): string {
  if (!year && !day) return '';
  return [year, month && month.padStart(2, '0'), day && day.padStart(2, '0')].join('-');
}

type Props = FieldProps & {
  value: string | undefined;
  /** Receives `YYYY-MM-DD` unvalidated, with missing parts blank, or '' when nothing is typed. */
  onChange: (date: string) => void;
  inputRef?: Ref<TextInput>;
};

/** Day and year are typed and the month is picked by name, so that no locale can swap them. */
export function DateField({ label, hint, error, value = '', onChange, inputRef }: Props) {
  const isRow = !useLargeText();
  const [isPickingMonth, setIsPickingMonth] = useState(false);
  const [typedParts, setTypedParts] = useState(() => splitDate(value));
  const parts = joinDate(typedParts) === value ? typedParts : splitDate(value);
  const monthIndex = Number(parts.month) - 1;
  const isInvalid = Boolean(error);
  // A picked month cannot be cleared, so on its own it counts as no date.
  const hasOnlyMonth = value === '' && parts.month !== '';

  function updateParts(change: Partial<DateParts>) {
    const nextParts = { ...parts, ...change };
    setTypedParts(nextParts);
    onChange(joinDate(nextParts));
  }

  function selectMonth(index: number) {
    updateParts({ month: String(index + 1) });
    setIsPickingMonth(false);
  }

  return (
    <Field
      label={label}
      hint={hasOnlyMonth ? 'Add the day and year. A month alone isn’t saved.' : hint}
      error={error}
    >
      <Stack gap="sm" style={isRow && styles.row}>
        <Input
          inputRef={inputRef}
          label={`${label}, day`}
          placeholder="Day"
          inputMode="numeric"
          maxLength={2}
          value={parts.day}
          onChange={(day) => updateParts({ day })}
          isInvalid={isInvalid}
          style={isRow && styles.day}
        />
        <PickerButton
          label={`${label}, month`}
          placeholder="Month"
          value={MONTH_NAMES[monthIndex]}
          onPress={() => setIsPickingMonth(true)}
          isInvalid={isInvalid}
          style={isRow && styles.month}
        />
        <Input
          label={`${label}, year`}
          placeholder="Year"
          inputMode="numeric"
          maxLength={4}
          value={parts.year}
          onChange={(year) => updateParts({ year })}
          isInvalid={isInvalid}
          style={isRow && styles.year}
        />
      </Stack>
      <Sheet isOpen={isPickingMonth} title="Month" onClose={() => setIsPickingMonth(false)}>
        <View role="radiogroup" aria-label="Month">
          <Grid columnCount={3}>
            {MONTH_NAMES.map((name, index) => (
              <Chip
                key={name}
                role="radio"
                isInGrid
                label={name}
                isSelected={index === monthIndex}
                onPress={() => selectMonth(index)}
              />
            ))}
          </Grid>
        </View>
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  day: { width: '22%' },
  month: { flex: 1 },
  year: { width: '26%' },
});
