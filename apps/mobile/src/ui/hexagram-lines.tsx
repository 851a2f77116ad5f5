import type { Line } from '@fsf/metaphysics';
import { Animated, PixelRatio, StyleSheet, View } from 'react-native';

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
    height: PixelRatio.roundToNearestPixel(width * 0.115),
    backgroundColor: color,
  };

  return (
    <View
      aria-hidden
      style={[styles.figure, { width, gap: PixelRatio.roundToNearestPixel(width * 0.1) }]}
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
