import type { Citation } from '@fsf/contract/chat';
import { formatSector } from '@fsf/lore/names';
import { PLAN_ROOM_NAMES } from '@fsf/lore/plan-names';
import { summarizePlan } from '@fsf/metaphysics/home';
import { useRouter } from 'expo-router';

import { useRecords } from '../../data/records';
import { PlanThumbnail } from '../../ui/floor-plan/plan-thumbnail';
import { ListRow } from '../../ui/list-row';
import { Panel } from '../../ui/panel';

/** Links to the plan that has the cited room. It disappears once no plan does. */
export function PlanLink({ room }: { room: Extract<Citation, { fact: 'room' }> }) {
  const router = useRouter();
  const plan = useRecords('floorPlan').find(({ data }) =>
    summarizePlan(data).rooms.some(
      ({ type, sector }) => type === room.roomType && sector === room.sector,
    ),
  )?.data;
  if (!plan) return null;

  return (
    <Panel isFlush>
      <ListRow
        leading={<PlanThumbnail plan={plan} size={56} />}
        title="See it on your plan"
        subtitle={`${PLAN_ROOM_NAMES[room.roomType]} · ${formatSector(room.sector)}`}
        onPress={() => router.push(`/planner/${plan.homeId}`)}
      />
    </Panel>
  );
}
