import { getHomeTaskId } from '@fsf/contract/floor-plan';
import type { RecordData } from '@fsf/contract/records';
import { useMutation } from '@tanstack/react-query';

import { useRecordWriter, useRecords } from '../../data/records';
import { showToast } from '../../ui/toast';
import { useHomePlan } from './home-plan';

export type TaskStatus = RecordData<'homeTask'>['status'] | 'open';

/** Reads and writes the status that the seeker has given each of the home's tasks, by task key. */
export function useTaskStatuses() {
  const { homeId } = useHomePlan();
  const records = useRecords('homeTask');
  const { saveRecord, deleteRecord } = useRecordWriter();

  function getStatus(key: string): TaskStatus {
    return records.find(({ id }) => id === getHomeTaskId(homeId, key))?.data.status ?? 'open';
  }

  const { mutate: setStatus } = useMutation({
    mutationFn: ({ key, status }: { key: string; status: TaskStatus }) => {
      const id = getHomeTaskId(homeId, key);
      return status === 'open'
        ? deleteRecord('homeTask', id)
        : saveRecord('homeTask', id, { homeId, key, status, createdAt: new Date().toISOString() });
    },
    onError: () => showToast('That change couldn’t be saved. Please try again.', 'error'),
  });

  return { getStatus, setStatus };
}
