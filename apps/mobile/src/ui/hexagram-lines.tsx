import type { Line } from '@fsf/metaphysics';
import { Animated, StyleSheet, View } from 'react-native';

type Props = {
  /** Bottom to top: six for a hexagram, three for a trigram. */
  lines: readonly Line[];
  width: number;
  color: string;
  /** Counts from the bottom. Without it, every line is visible. */
  visibleLineCount?: Animated.Value;
};

export function HexagramLines({ lines, width, color, visibleLineCount }: Props) {
  const bar = {
    flex: 1,
    height: Math.max(1.5, Math.round(width * 0.23) / 2),
    backgroundColor: color,
  };

  return (
    <View
      aria-hidden
      style={[styles.figure, { width, gap: Math.max(1, Math.round(width * 0.2) / 2) }]}
    >
      {lines.map((line, index) => (
        <Animated.View
          key={index}
          style={{
            flexDirection: 'row',
            gap: width * 0.18,
            opacity: visibleLineCount?.interpolate({
              inputRange: [index, index + 1],
              outputRange: [0, 1],
              extrapolate: 'clamp',
            }),
          }}
        >
          <View style={bar} />
          {line === 0 && <View style={bar} />}
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'column-reverse' },
});
