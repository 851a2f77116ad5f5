import { DAY_RATING_NAMES } from '@fsf/lore/day-reasons';
import { formatPillar } from '@fsf/lore/names';
import type { DayFacts } from '@fsf/metaphysics';
import { StyleSheet } from 'react-native';

import { DAY_RATING_COLORS } from '../../ui/day-rating-colors';
import { HORIZON_HEIGHTS } from '../../ui/horizon';
import { RatingChip } from '../../ui/rating-chip';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { CONTROL_HEIGHT, SPACING } from '../../ui/theme';
import { useLargeText } from '../../ui/use-large-text';

const ART_HEIGHT = HORIZON_HEIGHTS.side - CONTROL_HEIGHT - SPACING.lg;

export function DayHeading({ day, headline }: { day: DayFacts; headline: string }) {
  const { rating } = day.dayRating;
  return (
    <Stack gap="sm" style={useLargeText() ? styles.belowArt : styles.besideDisc}>
      <Text variant="title">{headline}</Text>
      <Row wrap>
        <RatingChip
          rating={rating}
          label={DAY_RATING_NAMES[rating]}
          color={DAY_RATING_COLORS[rating]}
        />
        <Text variant="note">{`${formatPillar(day.almanac.pillar)} day`}</Text>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  besideDisc: { minHeight: ART_HEIGHT, width: '68%', marginTop: -SPACING.sm },
  belowArt: { marginTop: ART_HEIGHT },
});
