import { getHomeTaskId } from '@fsf/contract/floor-plan';
import type { RecordData } from '@fsf/contract/records';
import { listTasks, type HomeTask } from '@fsf/metaphysics/home/advice';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useRecordWriter, useRecords } from '../../data/records';
import { showToast } from '../../ui/toast';
import { useHomePlan } from './home-plan';

export type TaskStatus = RecordData<'homeTask'>['status'] | 'open';
export type TrackedTask = HomeTask & { status: TaskStatus };

/** The home's to-do list, with the status that the seeker has given each item. */
export function useTasks() {
  const { homeId, analysis } = useHomePlan();
  const records = useRecords('homeTask');
  const { saveRecord, deleteRecord } = useRecordWriter();
  const tasks = useMemo(() => listTasks(analysis), [analysis]).map((task): TrackedTask => ({
    ...task,
    status: records.find(({ id }) => id === getHomeTaskId(homeId, task.key))?.data.status ?? 'open',
  }));

  const { mutate: setStatus } = useMutation({
    mutationFn: ({ key, status }: Pick<TrackedTask, 'key' | 'status'>) => {
      const id = getHomeTaskId(homeId, key);
      return status === 'open'
        ? deleteRecord('homeTask', id)
        : saveRecord('homeTask', id, { homeId, key, status, createdAt: new Date().toISOString() });
    },
    onError: () => showToast('That change couldn’t be saved. Please try again.', 'error'),
  });

  return { tasks, setStatus };
}
