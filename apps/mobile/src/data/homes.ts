import { getFloorPlanId } from '@fsf/contract/floor-plan';
import type { RecordData } from '@fsf/contract/records';
import { getDoorDirection, type FloorPlan } from '@fsf/metaphysics/home';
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

interface HomeChange {
  homeId: string;
  home: Omit<RecordData<'home'>, 'doorDirection'>;
  plan: FloorPlan;
}

/** A mutation that writes a plan, and keeps its home's door direction, which Bagua reads, in step. */
export function useSaveHomePlan() {
  const { findRecord, saveRecord } = useClient().records;

  return useMutation({
    // Mutations that share a scope run in order, so an older edit never overwrites a newer one.
    scope: { id: 'floorPlan' },
    mutationFn: async ({ homeId, home, plan }: HomeChange) => {
      await saveRecord('floorPlan', getFloorPlanId(homeId), {
        ...plan,
        homeId,
        createdAt: home.createdAt,
      });
      const doorDirection = getDoorDirection(plan);
      const storedHome = await findRecord('home', homeId);
      if (storedHome?.name !== home.name || storedHome.doorDirection !== doorDirection) {
        await saveRecord('home', homeId, { ...home, doorDirection });
      }
    },
  });
}
