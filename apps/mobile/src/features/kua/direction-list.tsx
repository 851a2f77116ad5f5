import { MANSION_LORE } from '@fsf/lore/directions';
import { explainDirection } from '@fsf/lore/kua-reasons';
import { SECTOR_NAMES } from '@fsf/lore/names';
import { getKuaDirections, type Direction, type Kua, type KuaDirection } from '@fsf/metaphysics';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { RatingMark } from '../../ui/rating-mark';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { MIN_TARGET_SIZE, RATING_COLORS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { WhySheet } from '../../ui/why-sheet';

const TITLES = { good: 'Good', caution: 'Avoid' };

export function DirectionList({ kua, rating }: { kua: Kua; rating: KuaDirection['rating'] }) {
  const { colors } = useTheme();
  const [openDirection, setOpenDirection] = useState<Direction>();
  const directions = getKuaDirections(kua).filter((entry) => entry.rating === rating);

  return (
    <Stack role="group" aria-label={TITLES[rating]}>
      <Row style={styles.title}>
        <RatingMark rating={rating} size={9} />
        <Text variant="label" color={RATING_COLORS[rating]}>
          {TITLES[rating]}
        </Text>
      </Row>
      {directions.map(({ direction, mansion }) => (
        <Touchable
          key={direction}
          onPress={() => setOpenDirection(direction)}
          style={[styles.row, { borderColor: colors.hairline }]}
        >
          <Text variant="strong">{SECTOR_NAMES[direction]}</Text>
          <Text variant="note">{MANSION_LORE[mansion].name}</Text>
        </Touchable>
      ))}
      {openDirection && (
        <WhySheet
          isOpen
          explanation={explainDirection(kua, openDirection)}
          onClose={() => setOpenDirection(undefined)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { paddingBottom: SPACING.sm },
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
    borderTopWidth: 1,
  },
});
