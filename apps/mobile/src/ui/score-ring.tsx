import { rateScore } from '@fsf/lore/compatibility';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { DAY_RATING_COLORS } from './day-rating-colors';
import { Text } from './text';
import { SPACING, useTheme } from './theme';

const RING_SIZE = 124;
const RING_WIDTH = 6;

/** A compatibility score from 0 to 100. */
export function ScoreRing({ score }: { score: number }) {
  const { colors } = useTheme();
  const center = RING_SIZE / 2;
  const radius = center - RING_WIDTH;
  const circumference = 2 * Math.PI * radius;
  const ringProps = { cx: center, cy: center, r: radius, strokeWidth: RING_WIDTH, fill: 'none' };

  return (
    <View accessible role="img" aria-label={`Score: ${score} out of 100`} style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...ringProps} stroke={colors.hairline} />
        <Circle
          {...ringProps}
          stroke={colors[DAY_RATING_COLORS[rateScore(score)]]}
          strokeLinecap="round"
          strokeDasharray={[(circumference * score) / 100, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      <Text variant="numeral" allowFontScaling={false} style={styles.score}>
        {score}
      </Text>
      <Text variant="note" allowFontScaling={false}>
        of 100
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  score: { marginTop: SPACING.sm, marginBottom: -SPACING.sm },
});
