import { formatBearing, formatResidentName } from '@fsf/lore/home/labels';
import { formatList } from '@fsf/lore/names';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useDeleteHome } from '../../data/homes';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { ListRow } from '../../ui/list-row';
import { NavBar } from '../../ui/nav-bar';
import { Panel } from '../../ui/panel';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { showToast } from '../../ui/toast';
import { useHomePlan } from './home-plan';
import { LayoutPicture } from './layout-picture';
import { ShareReportButton } from './report/share-report-button';
import { SaveFailureNotice } from './save-failure-notice';

export function DetailsScreen() {
  const router = useRouter();
  const { homeId, home, plan, residents } = useHomePlan();
  const { mutateAsync: deleteHome } = useDeleteHome();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    router.dismissTo('/planner');
    deleteHome(homeId).catch(() =>
      showToast('The home couldn’t be deleted. Please try again.', 'error'),
    );
  }

  return (
    <Screen header={<NavBar title={home.name} fallbackHref={`/planner/${homeId}`} />}>
      <SaveFailureNotice />
      <Stack align="center">
        <LayoutPicture layout={plan} size={180} />
      </Stack>
      <Panel isFlush>
        <ListRow
          title="Facing, year and name"
          subtitle={
            plan.facing.isEstimate
              ? 'A rough direction: measure it when you can'
              : formatBearing(plan.facing.degrees)
          }
          onPress={() => router.push(`/planner/${homeId}/facing`)}
        />
        <ListRow
          hasDivider
          title="Household"
          subtitle={formatList(residents.map(formatResidentName)) || 'Nobody yet'}
          onPress={() => router.push(`/planner/${homeId}/household`)}
        />
        <ListRow
          hasDivider
          title="New-year changeover"
          subtitle="What to move by 4 February"
          onPress={() => router.push(`/planner/${homeId}/changeover`)}
        />
      </Panel>
      {plan.rooms.length > 0 && <ShareReportButton />}
      <Button
        label="Delete this home"
        variant="text"
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={`Delete ${home.name}?`}
        message="Its plan, to-do list and Bagua map will be removed from all your devices."
        confirmLabel="Delete home"
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
