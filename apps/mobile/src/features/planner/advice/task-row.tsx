import { describeTask, formatTaskLocation } from '@fsf/lore/home/tasks';
import type { HomeTask } from '@fsf/metaphysics/home/advice';
import { StyleSheet } from 'react-native';

import { Button } from '../../../ui/button';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { WhyLink } from '../../../ui/why-link';
import { useHomePlan } from '../home-plan';
import { TaskCheckbox } from '../task-checkbox';
import type { TaskStatus } from '../use-task-statuses';
import { CompassNote } from './compass-note';

type Props = {
  task: HomeTask & { status: TaskStatus };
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
      <TaskCheckbox label={action} status={task.status} onChange={onStatusChange} />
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
  summary: { gap: 2, paddingVertical: 10 },
  done: { textDecorationLine: 'line-through' },
  actions: { marginTop: -10, rowGap: 0 },
  cost: { flexGrow: 1 },
});
