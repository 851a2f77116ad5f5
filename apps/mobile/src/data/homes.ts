import { getFloorPlanId } from '@fsf/contract/floor-plan';
import type { RecordData, RecordWrite } from '@fsf/contract/records';
import { getDoorDirection, type FloorPlan } from '@fsf/metaphysics/home';
import { useMutation } from '@tanstack/react-query';

import { useClient } from './client-context';

/** A mutation that takes a home's id and deletes it with its floor plan and to-do records. */
export function useDeleteHome() {
  const { listRecords, writeRecords } = useClient().records;

  return useMutation({
    mutationFn: async (homeId: string) => {
      const { records: tasks } = await listRecords('homeTask');
      await writeRecords([
        ...tasks
          .filter(({ data }) => data.homeId === homeId)
          .map(({ id }): RecordWrite => ({ kind: 'homeTask', id, data: null })),
        { kind: 'floorPlan', id: getFloorPlanId(homeId), data: null },
        { kind: 'home', id: homeId, data: null },
      ]);
    },
  });
}

interface HomeChange {
  homeId: string;
  home: Omit<RecordData<'home'>, 'doorDirection'>;
  plan: FloorPlan;
  /** The home before this change. An unchanged home is not written. */
  previousHome?: RecordData<'home'>;
}

/** A mutation that writes a plan, and keeps its home's door direction, which Bagua reads, in step. */
export function useSaveHomePlan() {
  const { writeRecords } = useClient().records;

  return useMutation({
    mutationFn: async ({ homeId, home, plan, previousHome }: HomeChange) => {
      const data = { ...plan, homeId, createdAt: home.createdAt };
      const writes: RecordWrite[] = [{ kind: 'floorPlan', id: getFloorPlanId(homeId), data }];
      const doorDirection = getDoorDirection(plan);
      if (previousHome?.name !== home.name || previousHome.doorDirection !== doorDirection) {
        writes.push({ kind: 'home', id: homeId, data: { ...home, doorDirection } });
      }
      await writeRecords(writes);
    },
  });
}
