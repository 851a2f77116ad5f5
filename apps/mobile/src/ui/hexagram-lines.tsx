import type { Line } from '@fsf/metaphysics';
import { Animated, PixelRatio, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const BROKEN_BAR_RATIO = 0.41;

type Props = {
  /** Bottom to top: six for a hexagram, three for a trigram. */
  lines: readonly Line[];
  width: number;
  color: string;
  /** Counts from the bottom. Without it, every line is visible. */
  visibleLineCount?: Animated.Value;
};

export function HexagramLines({ lines, width, color, visibleLineCount }: Props) {
  const barHeight = PixelRatio.roundToNearestPixel(width * 0.115);
  const gap = PixelRatio.roundToNearestPixel(width * 0.1);
  const height = lines.length * (barHeight + gap) - gap;

  const linePaths = lines.map((line, index) => {
    const bottom = height - index * (barHeight + gap);
    const createBar = (startX: number, endX: number) =>
      `M${startX} ${bottom}H${endX}v${-barHeight}H${startX}z`;
    return line === 0
      ? createBar(0, width * BROKEN_BAR_RATIO) + createBar(width * (1 - BROKEN_BAR_RATIO), width)
      : createBar(0, width);
  });
  const renderPath = (path: string) => (
    <Svg width={width} height={height}>
      <Path d={path} fill={color} />
    </Svg>
  );

  if (!visibleLineCount) return <View aria-hidden>{renderPath(linePaths.join(''))}</View>;
  return (
    <View aria-hidden style={{ width, height }}>
      {linePaths.map((path, index) => {
        const opacity = visibleLineCount.interpolate({
          inputRange: [index, index + 1],
          outputRange: [0, 1],
          extrapolate: 'clamp',
        });
        return (
          <Animated.View key={index} style={[StyleSheet.absoluteFill, { opacity }]}>
            {renderPath(path)}
          </Animated.View>
        );
      })}
    </View>
  );
}
