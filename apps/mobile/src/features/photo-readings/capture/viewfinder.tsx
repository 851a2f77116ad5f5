import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../../ui/theme';

const CORNERS =
  'M22 50 V26 a16 16 0 0 1 16 -16 H62 M258 10 H282 a16 16 0 0 1 16 16 V50 M298 250 V274 a16 16 0 0 1 -16 16 H258 M62 290 H38 a16 16 0 0 1 -16 -16 V250';

/** A camera frame around an ink drawing of 320 × 300 units. It takes the height that is left. */
export function Viewfinder({ children }: { children: ReactNode }) {
  const { colors, getTint } = useTheme();
  return (
    <View aria-hidden style={{ flexGrow: 1, minHeight: 150, maxHeight: 340 }}>
      <Svg viewBox="0 0 320 300" width="100%" height="100%" style={{ position: 'absolute' }}>
        <Circle cx={160} cy={150} r={118} fill={getTint('earth', 0.16)} />
        <G
          fill="none"
          stroke={colors.ink}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={CORNERS} stroke={colors.outline} />
          {children}
        </G>
      </Svg>
    </View>
  );
}
