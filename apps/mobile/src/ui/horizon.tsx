import type { Element } from '@fsf/metaphysics';
import { Fragment, useId, useMemo } from 'react';
import { Animated, StyleSheet, View, useWindowDimensions } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { HorizonDisc } from './horizon-disc';
import {
  HORIZON_PLACEMENTS,
  HORIZON_WIDTH,
  createHillPaths,
  type HorizonPlacement,
} from './horizon-geometry';
import { MAX_CONTENT_WIDTH, useTheme } from './theme';
import { useEntrance } from './use-entrance';

/** Measured from the top of the screen's header. */
export const HORIZON_HEIGHTS = {
  side: HORIZON_PLACEMENTS.side.height,
  center: HORIZON_PLACEMENTS.center.height,
};

type Props = {
  discElement: Element;
  hillElement: Element;
  characters: string;
  placement: HorizonPlacement;
  /** Raises the disc from behind the hills on mount. */
  isRising?: boolean;
};

export function Horizon({
  discElement,
  hillElement,
  characters,
  placement,
  isRising = false,
}: Props) {
  const id = useId();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const { height, discX, discY, discRadius } = HORIZON_PLACEMENTS[placement];
  const entrance = useEntrance({ durationMs: 600, offset: discRadius, isEnabled: isRising });
  const hillPaths = useMemo(() => createHillPaths(placement), [placement]);
  const hillColor = colors[hillElement];

  return (
    <View aria-hidden style={{ height, overflow: 'hidden' }}>
      <Animated.View style={[StyleSheet.absoluteFill, entrance]}>
        <HorizonDisc
          element={discElement}
          characters={characters}
          x={width / 2 + (discX - 0.5) * Math.min(width, MAX_CONTENT_WIDTH)}
          y={discY}
          radius={discRadius * Math.min(width / HORIZON_WIDTH, 1)}
        />
      </Animated.View>
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height={height}
          viewBox={`0 0 ${HORIZON_WIDTH} ${height}`}
          preserveAspectRatio="none"
        >
          {hillPaths.map((path, index) => (
            <Fragment key={index}>
              <Defs>
                <LinearGradient id={`${id}${index}`} x1={0} y1={0} x2={0} y2={1}>
                  <Stop offset={0} stopColor={hillColor} stopOpacity={0.3 + index * 0.15} />
                  <Stop offset={0.55} stopColor={hillColor} stopOpacity={0.1 + index * 0.035} />
                  <Stop offset={1} stopColor={hillColor} stopOpacity={0} />
                </LinearGradient>
              </Defs>
              <Path d={path} fill={colors.page} />
              <Path d={path} fill={`url(#${id}${index})`} />
            </Fragment>
          ))}
        </Svg>
      </View>
    </View>
  );
}
