import { describeTask, formatTaskLocation } from '@fsf/lore/home/tasks';
import { StyleSheet } from 'react-native';

import { Button } from '../../../ui/button';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { MIN_TARGET_SIZE, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { WhyLink } from '../../../ui/why-link';
import { CheckMark } from '../check-mark';
import { useHomePlan } from '../home-plan';
import type { TaskStatus, TrackedTask } from '../use-tasks';
import { CompassNote } from './compass-note';

type Props = {
  task: TrackedTask;
  isSelected: boolean;
  onSelect: () => void;
  onStatusChange: (status: TaskStatus) => void;
};

export function TaskRow({ task, isSelected, onSelect, onStatusChange }: Props) {
  const { colors } = useTheme();
  const { plan, analysis, residents } = useHomePlan();
  const { action, observation, explanation } = describeTask(
    task.reason,
    residents,
    analysis.chineseYear,
  );
  const isDone = task.status === 'done';
  const isDismissed = task.status === 'dismissed';
  const actionColor = isSelected ? 'water' : 'ink';

  return (
    <Row gap="none" align="flex-start" style={[styles.row, { borderColor: colors.hairline }]}>
      <Touchable
        role="checkbox"
        label={action}
        aria-checked={isDone}
        onPress={() => onStatusChange(isDone ? 'open' : 'done')}
        style={styles.checkbox}
      >
        <CheckMark isChecked={isDone} />
      </Touchable>
      <Stack flex>
        <Touchable
          accessibilityHint="Shows it on the plan"
          aria-expanded={isSelected}
          onPress={onSelect}
          style={styles.summary}
        >
          <Text
            variant="strong"
            color={task.status === 'open' ? actionColor : 'secondary'}
            style={isDone && styles.done}
          >
            {action}
          </Text>
          <Text variant="note">{`${formatTaskLocation(task, plan)} · ${observation}`}</Text>
          {task.isCompassSensitive && <CompassNote isSensitive />}
        </Touchable>
        {isSelected && (
          <Row wrap style={styles.actions}>
            <Text variant="note" style={styles.cost}>
              {task.isFree ? 'Costs nothing' : 'May need a small purchase'}
            </Text>
            <Button
              label={isDismissed ? 'Restore' : 'Dismiss'}
              variant="text"
              onPress={() => onStatusChange(isDismissed ? 'open' : 'dismissed')}
            />
            <WhyLink explanation={explanation} />
          </Row>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
  checkbox: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingLeft: SPACING.sm,
    marginLeft: -SPACING.sm,
  },
  summary: { gap: 2, paddingVertical: 10 },
  done: { textDecorationLine: 'line-through' },
  actions: { marginTop: -10, rowGap: 0 },
  cost: { flexGrow: 1 },
});
