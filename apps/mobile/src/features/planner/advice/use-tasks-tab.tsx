import { SEVERITY_NAMES } from '@fsf/lore/home/tasks';
import { SEVERITIES } from '@fsf/metaphysics/home/advice';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { ListRow } from '../../../ui/list-row';
import { Row } from '../../../ui/row';
import { Text } from '../../../ui/text';
import { useHomePlan } from '../home-plan';
import { ShareReportButton } from '../report/share-report-button';
import { useTasks } from '../use-tasks';
import type { TabContent } from './tab-content';
import { TaskRow } from './task-row';

export function useTasksTab(): TabContent {
  const router = useRouter();
  const { homeId } = useHomePlan();
  const { tasks, setStatus } = useTasks();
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
        <ListRow
          title="New-year changeover"
          subtitle="What to move by 4 February"
          onPress={() => router.push(`/planner/${homeId}/changeover`)}
        />
        <ShareReportButton />
      </>
    ),
  };
}
