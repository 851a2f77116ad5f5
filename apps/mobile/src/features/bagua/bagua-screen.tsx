import type { Direction } from '@fsf/metaphysics';
import { randomUUID } from 'expo-crypto';
import { useRouter } from 'expo-router';
import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import type { StoredRecord } from '../../data/record-store';
import { useRecords } from '../../data/records';
import { Button } from '../../ui/button';
import { NavBar } from '../../ui/nav-bar';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { TermButton } from '../../ui/term-button';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { BaguaEmblem } from './bagua-emblem';
import { BaguaMap } from './bagua-map';
import { DoorDirectionField } from './door-direction-field';
import { HomeFormSheet } from './home-form-sheet';
import { SavedHomes } from './saved-homes';

export function BaguaScreen() {
  const router = useRouter();
  const homes = useRecords('home');
  const scrollView = useRef<ScrollView>(null);
  const [doorDirection, setDoorDirection] = useState<Direction>();
  const [draft, setDraft] = useState<StoredRecord<'home'>>();

  function createDraft(direction: Direction) {
    setDraft({
      id: randomUUID(),
      data: { name: '', doorDirection: direction, createdAt: new Date().toISOString() },
    });
  }

  function openHome(homeId: string) {
    setDraft(undefined);
    setDoorDirection(undefined);
    router.push(`/bagua/${homeId}`);
  }

  return (
    <Screen
      scrollRef={scrollView}
      header={<NavBar title="Bagua" fallbackHref="/tools" right={<TermButton term="bagua" />} />}
      footer={
        doorDirection && (
          <Button label="Save this home" onPress={() => createDraft(doorDirection)} />
        )
      }
    >
      {homes.length > 0 ? <SavedHomes homes={homes} onOpen={openHome} /> : <BaguaEmblem />}
      <Stack style={{ marginTop: SPACING.sm }}>
        <Text variant="title" align="center">
          {homes.length > 0 ? 'Map another home' : 'Map your home'}
        </Text>
        <Text variant="note" align="center">
          Nine areas of life, turned to your front door
        </Text>
      </Stack>
      <DoorDirectionField value={doorDirection} onChange={setDoorDirection} />
      {doorDirection && (
        <Stack onLayout={() => scrollView.current?.scrollToEnd()}>
          <BaguaMap doorDirection={doorDirection} />
        </Stack>
      )}
      {draft && (
        <HomeFormSheet
          isNew
          homeId={draft.id}
          home={draft.data}
          onSaved={() => openHome(draft.id)}
          onClose={() => setDraft(undefined)}
        />
      )}
    </Screen>
  );
}
