import { describeAuraCause } from '@fsf/lore/chart-reasons';
import { explainAura } from '@fsf/lore/day-reasons';
import { ELEMENT_LORE } from '@fsf/lore/elements';
import { LUCKY_ITEMS, pickLuckyItems } from '@fsf/lore/lucky-items';
import { explainLuckyItems } from '@fsf/lore/lucky-item-reasons';
import { getItemAt, type DayFacts, type DerivedChart } from '@fsf/metaphysics';
import { StyleSheet, View } from 'react-native';

import { Divider } from '../../ui/divider';
import { Grid } from '../../ui/grid';
import { Icon } from '../../ui/icon';
import { Panel } from '../../ui/panel';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { useLargeText } from '../../ui/use-large-text';
import { WhyLink } from '../../ui/why-link';
import { LUCKY_ITEM_ICONS } from './lucky-item-icons';

export function AuraPanel({ day, chart }: { day: DayFacts; chart: DerivedChart }) {
  const { getTint } = useTheme();
  const ItemLayout = useLargeText() ? Row : Stack;
  const { aura } = day;
  // The theme's element colors are tuned for text contrast, so Metal's is not white.
  const swatch = getItemAt(ELEMENT_LORE[aura.element].colors, 0);
  const itemIds = pickLuckyItems(chart, day.date);

  return (
    <Panel style={styles.panel}>
      <Row gap="md">
        <View
          style={[
            styles.swatch,
            { backgroundColor: swatch.hex, borderColor: getTint(aura.element, 0.25) },
          ]}
        />
        <Stack flex>
          <Text variant="strong">{`Your aura is ${aura.color}`}</Text>
          <Text variant="note">{describeAuraCause(aura)}</Text>
        </Stack>
        <WhyLink explanation={explainAura(aura)} />
      </Row>
      <Divider />
      <Row>
        <Text variant="label" style={styles.fill}>
          Lucky items
        </Text>
        <WhyLink explanation={explainLuckyItems(itemIds, aura)} />
      </Row>
      <Grid columnCount={3}>
        {itemIds.map((id) => (
          <ItemLayout key={id} gap="sm" align="center">
            <Icon
              icon={LUCKY_ITEM_ICONS[id]}
              color={LUCKY_ITEMS[id].element}
              size={26}
              strokeWidth={1.4}
            />
            <Text variant="note" color="ink" align="center">
              {LUCKY_ITEMS[id].name}
            </Text>
          </ItemLayout>
        ))}
      </Grid>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, paddingTop: SPACING.md },
  swatch: { width: 34, height: 34, borderRadius: RADII.round, borderWidth: 4 },
  fill: { flex: 1 },
});
