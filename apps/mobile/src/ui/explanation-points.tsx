import type { ExplanationPoint } from '@fsf/lore/explanation';
import { StyleSheet, View } from 'react-native';

import { RatingMark } from './rating-mark';
import { Row } from './row';
import { Stack } from './stack';
import { Term } from './term';
import { Text } from './text';
import { SPACING, useTheme } from './theme';
import { useLargeText } from './use-large-text';

export function ExplanationPoints({ points }: { points: readonly ExplanationPoint[] }) {
  return (
    <View>
      {points.map((point, index) => (
        <PointRow key={index} point={point} />
      ))}
    </View>
  );
}

function PointRow({ point }: { point: ExplanationPoint }) {
  const { colors } = useTheme();
  const isLargeText = useLargeText();

  return (
    <Row gap="md" align="flex-start" style={[styles.point, { borderColor: colors.hairline }]}>
      {point.rating && (
        <View style={styles.mark}>
          <RatingMark rating={point.rating} />
        </View>
      )}
      <Stack flex gap="xs">
        <Row
          wrap={isLargeText}
          gap="md"
          align="flex-start"
          justify="space-between"
          style={styles.heading}
        >
          <Text variant="strong">{point.title}</Text>
          {point.term && <Term term={point.term} />}
        </Row>
        <Text size={15} color="secondary">
          {point.text}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  point: { paddingVertical: SPACING.md, borderTopWidth: 1 },
  mark: { paddingTop: 6 },
  heading: { zIndex: 1 },
});
