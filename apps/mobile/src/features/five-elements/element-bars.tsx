import { ELEMENT_CHARACTERS, ELEMENT_NAMES } from '@fsf/lore/names';
import { ELEMENTS, getElementBalance, type Element, type ElementScores } from '@fsf/metaphysics';
import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Panel } from '../../ui/panel';
import { ProgressBar } from '../../ui/progress-bar';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { useLargeText } from '../../ui/use-large-text';

const BAR_WIDTH = 42;
const MAX_BAR_HEIGHT = 168;
const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 4;

type BarProps = { element: Element; scores: ElementScores };

function getRankLabel({ element, scores }: BarProps): string {
  const { strongest, weakest } = getElementBalance(scores);
  if (element === strongest) return 'Strongest';
  if (element === weakest) return 'Weakest';
  return scores[element] === 0 ? 'Also low' : '';
}

function describeBar(props: BarProps): string {
  const share = `${ELEMENT_NAMES[props.element]} ${props.scores[props.element]}%`;
  const rank = getRankLabel(props);
  return rank ? `${share}, ${rank.toLowerCase()}` : share;
}

export function ElementBars({ scores }: { scores: ElementScores }) {
  const isLargeText = useLargeText();

  if (isLargeText) {
    return (
      <Panel>
        {ELEMENTS.map((element) => (
          <Stack key={element} gap="xs">
            <Text variant="strong">{describeBar({ element, scores })}</Text>
            <ProgressBar
              label={ELEMENT_NAMES[element]}
              progress={scores[element] / 100}
              color={element}
            />
          </Stack>
        ))}
      </Panel>
    );
  }
  return (
    <Panel style={styles.panel}>
      <Row gap="none" align="flex-start">
        {ELEMENTS.map((element) => (
          <Bar key={element} element={element} scores={scores} />
        ))}
      </Row>
    </Panel>
  );
}

function Bar({ element, scores }: BarProps) {
  const gradientId = useId();
  const { colors } = useTheme();
  const score = scores[element];
  const height = Math.max(
    (score / Math.max(...Object.values(scores))) * MAX_BAR_HEIGHT,
    MIN_BAR_HEIGHT,
  );

  return (
    <Stack flex align="center" accessible role="img" aria-label={describeBar({ element, scores })}>
      <Stack
        align="center"
        justify="flex-end"
        style={[styles.plot, { borderColor: colors.outline }]}
      >
        <Text variant="row" size={22} maxFontSizeMultiplier={1.1}>
          {score}%
        </Text>
        <Svg width={BAR_WIDTH} height={height}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors[element]} />
              <Stop offset={0.5} stopColor={colors[element]} stopOpacity={0.72} />
              <Stop offset={1} stopColor={colors[element]} stopOpacity={0.14} />
            </LinearGradient>
          </Defs>
          <Rect
            width={BAR_WIDTH}
            height={height + BAR_RADIUS}
            rx={BAR_RADIUS}
            fill={`url(#${gradientId})`}
          />
        </Svg>
      </Stack>
      <Text variant="characters" size={26} color={element}>
        {ELEMENT_CHARACTERS[element]}
      </Text>
      <Text variant="strong" size={15} maxFontSizeMultiplier={1.2}>
        {ELEMENT_NAMES[element]}
      </Text>
      <Text variant="note" size={12} color={element} maxFontSizeMultiplier={1.1}>
        {getRankLabel({ element, scores })}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACING.sm },
  plot: {
    height: MAX_BAR_HEIGHT + SPACING.xxl,
    alignSelf: 'stretch',
    marginBottom: SPACING.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
