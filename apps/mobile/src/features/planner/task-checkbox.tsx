import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { CheckMark } from './check-mark';
import type { TaskStatus } from './use-task-statuses';

type Props = { label: string; status: TaskStatus; onChange: (status: TaskStatus) => void };

export function TaskCheckbox({ label, status, onChange }: Props) {
  const isDone = status === 'done';

  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isDone}
      onPress={() => onChange(isDone ? 'open' : 'done')}
      style={styles.checkbox}
    >
      <CheckMark isChecked={isDone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingLeft: SPACING.sm,
    marginLeft: -SPACING.sm,
  },
});
