import { useRouter } from 'expo-router';

import { EmptyState } from '../../../ui/empty-state';
import { HouseIcon } from '../../../ui/icons';
import { Screen } from '../../../ui/screen';
import { useHomePlan } from '../home-plan';
import { PlanNavBar } from './plan-nav-bar';

export function EmptyPlanScreen() {
  const router = useRouter();
  const { homeId } = useHomePlan();

  return (
    <Screen header={<PlanNavBar />}>
      <EmptyState
        icon={HouseIcon}
        title="No rooms yet"
        text="Draw your rooms, and the advice appears on them."
        action="Draw the plan"
        onPress={() => router.push(`/planner/${homeId}/edit`)}
      />
    </Screen>
  );
}
