import { useRef, useState, type Ref } from 'react';
import type { TextInput } from 'react-native';

import { Field, type FieldProps } from './field';
import { useFontScale } from './font-scale';
import { Input } from './input';
import { Row } from './row';
import { Text } from './text';

const INPUT_WIDTH = 76;
/** Both inputs then still fit in one row of a panel. */
const MAX_INPUT_WIDTH = 124;

type TimeParts = { hour: string; minute: string };

function splitTime(time = ''): TimeParts {
  const [hour = '', minute = ''] = time.split(':');
  return { hour, minute };
}

function joinTime({ hour, minute }: TimeParts): string | undefined {
  if (!hour && !minute) return undefined;
  return `${hour && hour.padStart(2, '0')}:${minute && minute.padStart(2, '0')}`;
}

type Props = FieldProps & {
  /** Read on mount only: react-hook-form reports a cleared value as the form's default. */
  value: string | undefined;
  /** Receives `HH:mm` unvalidated, with a missing part blank, or undefined when both are empty. */
  onChange: (time: string | undefined) => void;
  inputRef?: Ref<TextInput>;
};

export function TimeField({ label, hint, error, value, onChange, inputRef }: Props) {
  const fontScale = useFontScale();
  const minuteInput = useRef<TextInput>(null);
  const [parts, setParts] = useState(() => splitTime(value));
  const sharedProps = {
    inputMode: 'numeric',
    maxLength: 2,
    selectTextOnFocus: true,
    isInvalid: Boolean(error),
    style: { width: Math.min(INPUT_WIDTH * fontScale, MAX_INPUT_WIDTH) },
  } as const;

  function updateParts(nextParts: TimeParts) {
    setParts(nextParts);
    onChange(joinTime(nextParts));
  }

  function updateHour(hour: string) {
    updateParts({ ...parts, hour });
    if (hour.length === 2) minuteInput.current?.focus();
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Row wrap>
        <Input
          {...sharedProps}
          inputRef={inputRef}
          label={`${label}, hour`}
          placeholder="Hour"
          value={parts.hour}
          onChange={updateHour}
        />
        <Text variant="strong" aria-hidden>
          :
        </Text>
        <Input
          {...sharedProps}
          inputRef={minuteInput}
          label={`${label}, minute`}
          placeholder="Min"
          value={parts.minute}
          onChange={(minute) => updateParts({ ...parts, minute })}
        />
        <Text variant="note">24-hour clock</Text>
      </Row>
    </Field>
  );
}
