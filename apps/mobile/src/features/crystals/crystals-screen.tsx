import { CRYSTALS } from '@fsf/lore/crystals';
import { useRouter } from 'expo-router';

import { useRecords } from '../../data/records';
import { Button } from '../../ui/button';
import { Divider } from '../../ui/divider';
import { EmptyState } from '../../ui/empty-state';
import { GemIcon, PlusIcon } from '../../ui/icons';
import { ListScreen } from '../../ui/list-screen';
import { NavBar } from '../../ui/nav-bar';
import { Stack } from '../../ui/stack';
import { TermButton } from '../../ui/term-button';
import { Text } from '../../ui/text';
import { BirthCrystals } from './birth-crystals';
import { CrystalInsight } from './crystal-insight';
import { OwnedCrystalRow } from './owned-crystal-row';

export function CrystalsScreen() {
  const router = useRouter();
  const collection = useRecords('ownedCrystal');
  const openLibrary = () => router.push('/crystals/library');

  return (
    <ListScreen
      header={
        <NavBar title="Crystals" fallbackHref="/tools" right={<TermButton term="birthCrystal" />} />
      }
      footer={
        collection.length > 0 && (
          <Button label="Add a crystal" icon={PlusIcon} onPress={openLibrary} />
        )
      }
      data={collection}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <OwnedCrystalRow record={item} />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <Stack gap="lg">
          <CrystalInsight ownedIds={collection.map(({ data }) => data.crystalId)} />
          <BirthCrystals />
          <Text variant="label" role="heading" aria-level={2}>
            Your collection
          </Text>
        </Stack>
      }
      ListEmptyComponent={
        <EmptyState
          icon={GemIcon}
          title="Add your first crystal"
          text={`Choose from ${CRYSTALS.length} stones, and get an insight on one of yours each day.`}
          action="Add a crystal"
          onPress={openLibrary}
        />
      }
    />
  );
}
