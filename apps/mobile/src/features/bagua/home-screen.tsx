import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';

import { useDeleteHome } from '../../data/homes';
import { useRecord } from '../../data/records';
import { DeleteButton } from '../../ui/delete-button';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { BedDoubleIcon, HouseIcon, NotebookIcon, PencilIcon } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { NavBar } from '../../ui/nav-bar';
import { Panel } from '../../ui/panel';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { useGoBack } from '../../ui/use-go-back';
import { BaguaMap } from './bagua-map';
import { HomeFormSheet } from './home-form-sheet';

export function HomeScreen() {
  const { homeId } = useLocalSearchParams<{ homeId: string }>();
  const router = useRouter();
  const goBack = useGoBack('/bagua');
  const home = useRecord('home', homeId);
  const deletion = useDeleteHome();
  const [isEditing, setIsEditing] = useState(false);
  const closeForm = () => setIsEditing(false);

  function deleteHome() {
    deletion.mutate(homeId, {
      onSuccess: goBack,
      onError: () => showToast('That home couldn’t be deleted. Please try again.', 'error'),
    });
  }

  if (!home) {
    return (
      <Screen header={<NavBar title="Bagua" onBack={goBack} />}>
        {deletion.isIdle && (
          <EmptyState
            icon={HouseIcon}
            title="This home is no longer saved"
            action="Back to Bagua"
            onPress={goBack}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <NavBar
          title="Bagua"
          onBack={goBack}
          right={
            <IconButton icon={PencilIcon} label="Edit home" onPress={() => setIsEditing(true)} />
          }
        />
      }
    >
      <Text variant="title" align="center">
        {home.name}
      </Text>
      <BaguaMap doorDirection={home.doorDirection} />
      <Panel isFlush>
        <ListRow
          leading={<Icon icon={NotebookIcon} color="earth" />}
          title="Notes"
          subtitle={home.notes || 'Keep track of what you move.'}
          onPress={() => setIsEditing(true)}
        />
        <ListRow
          hasDivider
          leading={<Icon icon={BedDoubleIcon} color="water" />}
          title="Open in the Home planner"
          subtitle="Draw the rooms, and see where the bed and desk go."
          onPress={() => router.push(`/planner/${homeId}`)}
        />
      </Panel>
      <DeleteButton
        label="Delete home"
        name={home.name}
        message="Its notes, floor plan and to-do list go with it, on all your devices."
        isBusy={deletion.isPending}
        onDelete={deleteHome}
      />
      {isEditing && (
        <HomeFormSheet homeId={homeId} home={home} onSaved={closeForm} onClose={closeForm} />
      )}
    </Screen>
  );
}
