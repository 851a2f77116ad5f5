import { SEVERITY_NAMES } from '@fsf/lore/home/tasks';
import { SEVERITIES, listTasks } from '@fsf/metaphysics/home/advice';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Row } from '../../../ui/row';
import { Text } from '../../../ui/text';
import { ChangeoverRow } from '../changeover-row';
import { useHomePlan } from '../home-plan';
import { ShareReportButton } from '../report/share-report-button';
import { useTaskStatuses } from '../use-task-statuses';
import type { TabContent } from './tab-content';
import { TaskRow } from './task-row';

export function useTasksTab(isActive: boolean): TabContent {
  const { analysis } = useHomePlan();
  const { getStatus, setStatus } = useTaskStatuses();
  // Listing the tasks runs the solver, so it waits until the tab is shown.
  const tasks = useMemo(() => (isActive ? listTasks(analysis) : []), [isActive, analysis]).map(
    (task) => ({ ...task, status: getStatus(task.key) }),
  );
  const [selectedKey, setSelectedKey] = useState<string>();
  const selectedTask =
    tasks.find(({ key }) => key === selectedKey) ?? tasks.find(({ status }) => status === 'open');
  const keptTasks = tasks.filter(({ status }) => status !== 'dismissed');
  const doneCount = keptTasks.filter(({ status }) => status === 'done').length;
  const groups = [
    ...SEVERITIES.map((severity) => ({
      title: SEVERITY_NAMES[severity],
      items: keptTasks.filter((task) => task.severity === severity),
    })),
    { title: 'Dismissed', items: tasks.filter(({ status }) => status === 'dismissed') },
  ].filter(({ items }) => items.length > 0);

  return {
    scene: { highlights: selectedTask?.areas },
    details: (
      <>
        {groups.map(({ title, items }, index) => (
          <View key={title}>
            <Row justify="space-between">
              <Text variant="label" role="heading" aria-level={2}>
                {title}
              </Text>
              {index === 0 && (
                <Text variant="note">{`${doneCount} of ${keptTasks.length} done`}</Text>
              )}
            </Row>
            {items.map((task) => (
              <TaskRow
                key={task.key}
                task={task}
                isSelected={task === selectedTask}
                onSelect={() => setSelectedKey(task.key)}
                onStatusChange={(status) => setStatus({ key: task.key, status })}
              />
            ))}
          </View>
        ))}
        <ChangeoverRow />
        <ShareReportButton />
      </>
    ),
  };
}
