import { formatSector } from '@fsf/lore/names';
import type { FloorPlan } from '@fsf/metaphysics/home';
import { useRouter } from 'expo-router';

import { useRecords } from '../../data/records';
import { Button } from '../../ui/button';
import { PlusIcon } from '../../ui/icons';
import { ListScreen } from '../../ui/list-screen';
import { NavBar } from '../../ui/nav-bar';
import { Panel } from '../../ui/panel';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { LayoutPicture } from './layout-picture';
import { TemplateScreen } from './setup/template-screen';

const PICTURE_SIZE = 220;

function formatRoomCount(plan: FloorPlan | undefined): string {
  if (!plan?.rooms.length) return 'Not drawn yet';
  return plan.rooms.length === 1 ? '1 room' : `${plan.rooms.length} rooms`;
}

export function HomesScreen() {
  const router = useRouter();
  const homes = useRecords('home');
  const plans = useRecords('floorPlan');

  if (homes.length === 0) return <TemplateScreen />;
  return (
    <ListScreen
      header={<NavBar title="Home planner" fallbackHref="/tools" />}
      footer={
        <Button
          label="Plan another home"
          variant="outline"
          icon={PlusIcon}
          onPress={() => router.push('/planner/new')}
        />
      }
      contentContainerStyle={{ gap: SPACING.md }}
      data={homes}
      renderItem={({ item: { id, data: home } }) => {
        const plan = plans.find(({ data }) => data.homeId === id)?.data;
        return (
          <Panel onPress={() => router.push(`/planner/${id}`)}>
            <Stack align="center">
              <LayoutPicture layout={plan} size={PICTURE_SIZE} />
              <Text variant="row" align="center" style={{ marginTop: SPACING.md }}>
                {home.name}
              </Text>
              <Text variant="note" align="center">
                {`${formatRoomCount(plan)} · door faces ${formatSector(home.doorDirection)}`}
              </Text>
            </Stack>
          </Panel>
        );
      }}
    />
  );
}
