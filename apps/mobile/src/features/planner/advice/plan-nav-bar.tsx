import { useRouter } from 'expo-router';

import { IconButton } from '../../../ui/icon-button';
import { EllipsisIcon, PencilIcon } from '../../../ui/icons';
import { NavBar } from '../../../ui/nav-bar';
import { useHomePlan } from '../home-plan';

export function PlanNavBar() {
  const router = useRouter();
  const { homeId, home } = useHomePlan();

  return (
    <NavBar
      title={home.name}
      fallbackHref="/planner"
      right={
        <>
          <IconButton
            icon={PencilIcon}
            label="Edit the plan"
            onPress={() => router.push(`/planner/${homeId}/edit`)}
          />
          <IconButton
            icon={EllipsisIcon}
            label="Home details and report"
            onPress={() => router.push(`/planner/${homeId}/details`)}
          />
        </>
      }
    />
  );
}
