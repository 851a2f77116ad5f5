import { getFloorPlanId } from '@fsf/contract/floor-plan';
import { useMutation } from '@tanstack/react-query';

import { useClient } from './client-context';

/** A mutation that takes a home's id and deletes it with its floor plan and to-do records. */
export function useDeleteHome() {
  const { listRecords, deleteRecord } = useClient().records;

  return useMutation({
    mutationFn: async (homeId: string) => {
      const { records: tasks } = await listRecords('homeTask');
      for (const task of tasks.filter(({ data }) => data.homeId === homeId)) {
        await deleteRecord('homeTask', task.id);
      }
      // The home goes last, so that an interrupted deletion can be repeated.
      await deleteRecord('floorPlan', getFloorPlanId(homeId));
      await deleteRecord('home', homeId);
    },
  });
}
