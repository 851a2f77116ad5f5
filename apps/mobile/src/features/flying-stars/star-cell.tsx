import { SECTOR_NAMES } from '@fsf/lore/names';
import { STAR_RATING_NAMES } from '@fsf/lore/stars';
import {
  FLIGHT_ORDER,
  rateDirection,
  rateStar,
  type Kua,
  type Sector,
  type Star,
} from '@fsf/metaphysics';
import { Animated, StyleSheet } from 'react-native';

import { GridCell } from '../../ui/grid-cell';
import { RatingLabel } from '../../ui/rating-label';
import { SectorHeading } from '../../ui/sector-heading';
import { Text } from '../../ui/text';
import { RATING_COLORS, SPACING } from '../../ui/theme';
import { useEntrance } from '../../ui/use-entrance';

const FLIGHT_STEP_MS = 45;

type Props = { kua: Kua; sector: Sector; star: Star; isSelected?: boolean; onPress: () => void };

export function StarCell({ kua, sector, star, isSelected, onPress }: Props) {
  const rating = rateStar(star);
  const isLuckiest =
    rating === 'good' && sector !== 'C' && rateDirection(kua, sector).rating === 'good';
  const description = `${SECTOR_NAMES[sector]}, star ${star}, ${STAR_RATING_NAMES[rating]}`;

  return (
    <GridCell
      label={isLuckiest ? `${description}, yours` : description}
      rating={rating}
      isSelected={isSelected}
      onPress={onPress}
    >
      <SectorHeading sector={sector} badge={isLuckiest ? 'Yours' : undefined} />
      <StarNumeral key={star} sector={sector} star={star} />
      <RatingLabel rating={rating} label={STAR_RATING_NAMES[rating]} />
    </GridCell>
  );
}

/** Each numeral lands after the one before it on the flight path. */
function StarNumeral({ sector, star }: { sector: Sector; star: Star }) {
  const entrance = useEntrance({
    durationMs: 220,
    delayMs: FLIGHT_ORDER.indexOf(sector) * FLIGHT_STEP_MS,
    offset: SPACING.md,
  });

  return (
    <Animated.View style={entrance}>
      <Text
        variant="numeral"
        align="center"
        color={RATING_COLORS[rateStar(star)]}
        style={styles.numeral}
      >
        {star}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  numeral: { paddingTop: SPACING.sm, marginBottom: -SPACING.xs },
});
