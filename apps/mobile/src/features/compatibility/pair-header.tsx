import { ratePoints } from '@fsf/lore/compatibility';
import { ANIMAL_CHARACTERS, formatYearSign } from '@fsf/lore/names';
import type { Compatibility, YearSign } from '@fsf/metaphysics';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { CharacterDisc } from '../../ui/character-disc';
import { DAY_RATING_COLORS } from '../../ui/day-rating-colors';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';

const RING_SIZE = 124;
const RING_WIDTH = 6;

function ScoreRing({ score, basePoints }: Compatibility) {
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
          stroke={colors[DAY_RATING_COLORS[ratePoints(score - basePoints)]]}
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

function Partner({ name, sign }: { name: string; sign: YearSign }) {
  return (
    <Stack flex gap="xs" align="center" style={styles.partner}>
      <CharacterDisc
        character={ANIMAL_CHARACTERS[sign.zodiac]}
        color={sign.yearElement}
        size={64}
      />
      <Text variant="strong" align="center" numberOfLines={2}>
        {name}
      </Text>
      <Text variant="note" align="center">
        {formatYearSign(sign)}
      </Text>
    </Stack>
  );
}

type Props = {
  seekerSign: YearSign;
  personSign: YearSign;
  personName: string;
  compatibility: Compatibility;
};

export function PairHeader({ seekerSign, personSign, personName, compatibility }: Props) {
  return (
    <Row align="flex-start">
      <Partner name="You" sign={seekerSign} />
      <ScoreRing {...compatibility} />
      <Partner name={personName} sign={personSign} />
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  score: { marginTop: SPACING.sm, marginBottom: -SPACING.sm },
  partner: { paddingTop: SPACING.md },
});
