import { PILLAR_POSITION_NAMES } from '@fsf/lore/four-pillars/conventions';
import { PILLAR_POSITIONS, type PillarPosition, type Pillars } from '@fsf/metaphysics';
import { StyleSheet } from 'react-native';

import { Grid } from '../../ui/grid';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { ClassicalPillar } from './classical-pillar';
import { PlainPillar } from './plain-pillar';

/** A classical chart is read from right to left. */
const CLASSICAL_POSITIONS = [...PILLAR_POSITIONS].reverse();

type Props = {
  pillars: Pillars;
  isClassical?: boolean;
  highlightedPositions?: readonly PillarPosition[];
};

export function PillarTable({ pillars, isClassical, highlightedPositions = ['day'] }: Props) {
  const { colors } = useTheme();

  return (
    <Grid columnCount={4} gap="xs">
      {(isClassical ? CLASSICAL_POSITIONS : PILLAR_POSITIONS).map((position) => {
        const pillar = pillars[position];
        const borderColor = highlightedPositions.includes(position) ? colors.ink : colors.hairline;
        return (
          <Stack
            key={position}
            role="group"
            aria-label={`${PILLAR_POSITION_NAMES[position]} pillar`}
            gap="xs"
            style={[styles.column, { backgroundColor: colors.card, borderColor }]}
          >
            <Text variant="label" align="center">
              {PILLAR_POSITION_NAMES[position]}
            </Text>
            {!pillar && (
              <Text variant="note" size={13} align="center" style={styles.unknown}>
                Unknown
              </Text>
            )}
            {pillar && !isClassical && <PlainPillar pillar={pillar} />}
            {pillar && isClassical && (
              <ClassicalPillar
                pillar={pillar}
                dayMaster={pillars.day.stem}
                isDay={position === 'day'}
              />
            )}
          </Stack>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.cell,
  },
  unknown: { marginVertical: 'auto' },
});
