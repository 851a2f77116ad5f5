import { Animated, StyleSheet } from 'react-native';

import { Row } from '../../ui/row';
import { RADII, useTheme } from '../../ui/theme';
import { useLoopProgress } from '../../ui/use-loop-progress';
import { MasterTurn } from './master-turn';

const CYCLE_MS = 1200;
/** Each dot's opacity at the start and after each third of a cycle. */
const DOT_OPACITIES = [
  [1, 0.3, 0.6, 1],
  [0.6, 1, 0.3, 0.6],
  [0.3, 0.6, 1, 0.3],
];

export function TypingIndicator() {
  const { colors } = useTheme();
  const progress = useLoopProgress(CYCLE_MS);

  return (
    <MasterTurn>
      <Row
        accessible
        role="progressbar"
        aria-label="The master is writing"
        gap="xs"
        style={styles.dots}
      >
        {DOT_OPACITIES.map((outputRange, index) => (
          <Animated.View
            key={index}
            style={[
              styles.dot,
              {
                backgroundColor: colors.secondary,
                opacity: progress.interpolate({ inputRange: [0, 1 / 3, 2 / 3, 1], outputRange }),
              },
            ]}
          />
        ))}
      </Row>
    </MasterTurn>
  );
}

const styles = StyleSheet.create({
  dots: { height: 28 },
  dot: { width: 7, height: 7, borderRadius: RADII.round },
});
