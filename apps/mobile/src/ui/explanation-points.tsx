import type { ExplanationPoint } from '@fsf/lore/explanation';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from './font-scale';
import { RatingMark } from './rating-mark';
import { Row } from './row';
import { Stack } from './stack';
import { Term } from './term';
import { Text } from './text';
import { SPACING, useTheme } from './theme';
import { useLargeText } from './use-large-text';

const MARK_WIDTH = 12;
const TITLE_LINE_HEIGHT = 22;

export function ExplanationPoints({ points }: { points: readonly ExplanationPoint[] }) {
  const hasMarks = points.some(({ rating }) => rating);

  return (
    <View>
      {points.map((point, index) => (
        <PointRow key={index} point={point} hasMarkColumn={hasMarks} />
      ))}
    </View>
  );
}

function PointRow({ point, hasMarkColumn }: { point: ExplanationPoint; hasMarkColumn: boolean }) {
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  const fontScale = useFontScale();

  return (
    <Row gap="md" align="flex-start" style={[styles.point, { borderColor: colors.hairline }]}>
      {hasMarkColumn && (
        <View
          style={{
            width: MARK_WIDTH,
            height: TITLE_LINE_HEIGHT * fontScale,
            justifyContent: 'center',
          }}
        >
          {point.rating && <RatingMark rating={point.rating} />}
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

  heading: { zIndex: 1 },
});
