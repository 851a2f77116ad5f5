import { formatFacing, formatResidentName } from '@fsf/lore/home/labels';
import { formatList } from '@fsf/lore/names';
import { isIndoorRoom } from '@fsf/metaphysics/home';
import { useRouter } from 'expo-router';

import { useDeleteHome } from '../../data/homes';
import { DeleteButton } from '../../ui/delete-button';
import { Icon } from '../../ui/icon';
import { CompassIcon, UsersIcon } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { NavBar } from '../../ui/nav-bar';
import { Panel } from '../../ui/panel';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { showToast } from '../../ui/toast';
import { ChangeoverRow } from './changeover-row';
import { useHomePlan } from './home-plan';
import { LayoutPicture } from './layout-picture';
import { ShareReportButton } from './report/share-report-button';
import { SaveFailureNotice } from './save-failure-notice';

export function DetailsScreen() {
  const router = useRouter();
  const { homeId, home, plan, residents, analysis } = useHomePlan();
  const { mutateAsync: deleteHome } = useDeleteHome();

  function confirmDeletion() {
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
          leading={<Icon icon={CompassIcon} color="water" />}
          title="Facing, year and name"
          subtitle={
            plan.facing.isEstimate
              ? 'A rough direction: measure it when you can'
              : formatFacing(analysis.orientation)
          }
          onPress={() => router.push(`/planner/${homeId}/facing`)}
        />
        <ListRow
          hasDivider
          leading={<Icon icon={UsersIcon} color="wood" />}
          title="Household"
          subtitle={formatList(residents.map(formatResidentName)) || 'Nobody yet'}
          onPress={() => router.push(`/planner/${homeId}/household`)}
        />
        <ChangeoverRow hasDivider />
      </Panel>
      {plan.rooms.some(isIndoorRoom) && <ShareReportButton />}
      <DeleteButton
        label="Delete this home"
        name={home.name}
        message="Its plan, to-do list and Bagua map will be removed from all your devices."
        onDelete={confirmDeletion}
      />
    </Screen>
  );
}
