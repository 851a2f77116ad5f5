import { getCrystalInsight } from '@fsf/lore/crystal-reasons';

import { useToday } from '../../data/today';
import { Panel } from '../../ui/panel';
import { Reading } from '../../ui/reading';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { CrystalArt } from './crystal-art';

export function CrystalInsight({ ownedIds }: { ownedIds: string[] }) {
  const insight = getCrystalInsight(ownedIds, useToday());
  if (!insight) return null;

  return (
    <Panel style={{ gap: SPACING.md }}>
      <Row gap="md">
        <CrystalArt crystal={insight.crystal} size={84} />
        <Stack flex gap="sm">
          <Text variant="label" color={insight.crystal.element}>
            Today’s insight
          </Text>
          <Text variant="heading">{insight.crystal.name}</Text>
        </Stack>
      </Row>
      <Reading why={insight.explanation}>{insight.text}</Reading>
    </Panel>
  );
}
