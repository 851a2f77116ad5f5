import { findCrystal } from '@fsf/lore/crystals';
import { MONTH_NAMES } from '@fsf/lore/dates';
import { ANIMAL_NAMES, ELEMENT_NAMES, formatList } from '@fsf/lore/names';
import { getItemAt } from '@fsf/metaphysics';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StoredRecord } from '../../data/record-store';
import { useRecords } from '../../data/records';
import { Button } from '../../ui/button';
import { DetailRow } from '../../ui/detail-row';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { GemIcon, HouseIcon, PlusIcon, SparklesIcon } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { NavBar } from '../../ui/nav-bar';
import { Panel } from '../../ui/panel';
import { RatingChip } from '../../ui/rating-chip';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { CrystalArt } from './crystal-art';
import { OwnedCrystalSheet } from './owned-crystal-sheet';

export function CrystalScreen() {
  const { crystalId } = useLocalSearchParams<{ crystalId: string }>();
  const router = useRouter();
  const { getTint } = useTheme();
  const [draft, setDraft] = useState<StoredRecord<'ownedCrystal'>>();
  const crystal = findCrystal(crystalId);
  const isOwned = useRecords('ownedCrystal').some(({ data }) => data.crystalId === crystalId);
  const header = <NavBar title="Crystals" fallbackHref="/crystals" />;

  function createDraft() {
    setDraft({ id: randomUUID(), data: { crystalId, createdAt: new Date().toISOString() } });
  }

  function showCollection() {
    setDraft(undefined);
    router.dismissTo('/crystals');
  }

  if (!crystal) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={GemIcon}
          title="We don’t know this crystal"
          text="A newer version of the app may have it."
          action="Back to your crystals"
          onPress={showCollection}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={isOwned ? 'Add another' : 'Add to my collection'}
          variant={isOwned ? 'outline' : 'filled'}
          icon={PlusIcon}
          onPress={createDraft}
        />
      }
    >
      <Stack align="center" gap="sm">
        <View style={[styles.halo, { backgroundColor: getTint(crystal.element) }]}>
          <CrystalArt crystal={crystal} size={148} />
        </View>
        <Text variant="label" color={crystal.element}>
          {ELEMENT_NAMES[crystal.element]} element
        </Text>
        <Text variant="title" align="center">
          {crystal.name}
        </Text>
        <Text variant="reading" color="secondary" align="center">
          A stone for {crystal.use}.
        </Text>
        {isOwned && <RatingChip rating="good" label="In your collection" />}
      </Stack>
      <Panel isFlush>
        <ListRow
          leading={<Icon icon={HouseIcon} color={crystal.element} />}
          title="Placement"
          subtitle={crystal.placement}
        />
        <ListRow
          hasDivider
          leading={<Icon icon={SparklesIcon} color={crystal.element} />}
          title="Care"
          subtitle={crystal.care}
        />
        <DetailRow
          label="Animals"
          value={formatList(crystal.zodiacs.map((animal) => ANIMAL_NAMES[animal]))}
        />
        <DetailRow
          label="Months"
          value={formatList(crystal.birthMonths.map((month) => getItemAt(MONTH_NAMES, month - 1)))}
        />
      </Panel>
      {draft && (
        <OwnedCrystalSheet
          title={`Add ${crystal.name}`}
          record={draft}
          onSaved={showCollection}
          onClose={() => setDraft(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  halo: { padding: SPACING.xl, marginBottom: SPACING.sm, borderRadius: RADII.round },
});
