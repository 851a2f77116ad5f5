import { useRouter } from 'expo-router';

import { Icon } from '../../ui/icon';
import { CalendarClockIcon } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { useHomePlan } from './home-plan';

export function ChangeoverRow({ hasDivider }: { hasDivider?: boolean }) {
  const router = useRouter();
  const { homeId } = useHomePlan();

  return (
    <ListRow
      hasDivider={hasDivider}
      leading={<Icon icon={CalendarClockIcon} color="fire" />}
      title="New-year changeover"
      subtitle="What to move by 4 February"
      onPress={() => router.push(`/planner/${homeId}/changeover`)}
    />
  );
}
