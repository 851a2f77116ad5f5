import { useRouter } from 'expo-router';

import { useRecords } from '../../data/records';
import { Icon } from '../../ui/icon';
import { HouseIcon } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';

/** Opens the changeover of the newest plan with rooms, or the planner if there is none. */
export function ChangeoverLink() {
  const router = useRouter();
  const plan = useRecords('floorPlan').find(({ data }) => data.rooms.length > 0);

  return (
    <ListRow
      leading={<Icon icon={HouseIcon} color="fire" size={24} />}
      title="What to move by 4 February"
      subtitle={
        plan ? 'Room by room, with a day to do it' : 'Sketch your home to see it room by room'
      }
      onPress={() => router.push(plan ? `/planner/${plan.data.homeId}/changeover` : '/planner')}
    />
  );
}
