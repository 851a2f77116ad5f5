import { listLayers } from '@fsf/lore/home/layers';
import { formatRoomName } from '@fsf/lore/home/labels';
import { SECTOR_NAMES } from '@fsf/lore/names';
import { getItemAt, type Sector } from '@fsf/metaphysics';
import { inflateRect } from '@fsf/metaphysics/home';
import { locateSector } from '@fsf/metaphysics/home/advice';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useSeeker } from '../../../data/seeker';
import { useToday } from '../../../data/today';
import { Chip } from '../../../ui/chip';
import { ChipRow } from '../../../ui/chip-row';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { WhyLink } from '../../../ui/why-link';
import { useHomePlan } from '../home-plan';
import type { TabContent } from './tab-content';

export function useLayersTab(): TabContent {
  const router = useRouter();
  const { homeId, plan, analysis, residents } = useHomePlan();
  const { grid, chart: houseChart } = analysis.orientation;
  const layers = listLayers({
    seekerChart: useSeeker().chart,
    residents,
    houseChart,
    today: useToday(),
  });
  const [layerId, setLayerId] = useState<string>();
  const [tappedSector, setTappedSector] = useState<Sector>();
  const layer = layers.find(({ id }) => id === layerId) ?? getItemAt(layers, 0);
  const sector = tappedSector ?? layer.initialSector ?? 'C';
  const { title, text, explanation } = layer.describeSector(sector);
  const { roomId, areas } = locateSector(plan.rooms, grid, sector);
  const location = roomId ? formatRoomName(plan, roomId) : 'outside your walls';

  return {
    scene: { layer, highlights: areas.map((area) => inflateRect(area, -10)) },
    targets: grid.cells.map((cell) => ({
      label: `${SECTOR_NAMES[cell.sector]}: ${layer.describeSector(cell.sector).title}${cell.isMissing ? ', missing' : ''}`,
      area: cell,
      onPress: () => setTappedSector(cell.sector),
    })),
    control: <Text variant="note">Tap a sector</Text>,
    headline: `${SECTOR_NAMES[sector]}: ${title}`,
    details: (
      <Stack gap="xs" aria-live="polite" style={styles.note}>
        <Row justify="space-between" style={styles.header}>
          <Text variant="label">
            {SECTOR_NAMES[sector]} · {location}
          </Text>
          {explanation && <WhyLink explanation={explanation} />}
        </Row>
        <Text variant="heading">{title}</Text>
        <Text color="secondary">{text}</Text>
      </Stack>
    ),
    footer: (
      <ChipRow>
        <Row wrap role="radiogroup" aria-label="Layer" style={styles.layers}>
          {layers.map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              isSelected={id === layer.id}
              onPress={() => setLayerId(id)}
            />
          ))}
        </Row>
        {!houseChart && (
          <Chip
            label="Add a year for house stars"
            onPress={() => router.push(`/planner/${homeId}/facing`)}
          />
        )}
      </ChipRow>
    ),
  };
}

const styles = StyleSheet.create({
  // A constant height keeps the plan from resizing under the finger as sectors are tapped.
  note: { minHeight: 124 },
  header: { minHeight: 22, zIndex: 1 },
  layers: { flexShrink: 1 },
});
