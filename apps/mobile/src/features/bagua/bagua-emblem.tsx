import { TRIGRAM_FACTS, createRange, getDirectionBearing, type Line } from '@fsf/metaphysics';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { formatPolarPoint } from '../../ui/polar';
import { SEAL_COLORS, useTheme } from '../../ui/theme';

const SIZE = 188;
const TAIJI_HALF = 'M0-22a22 22 0 0 1 0 44a11 11 0 0 1 0-22a11 11 0 0 0 0-22z';

function createOctagonPath(radius: number): string {
  const corners = createRange(0, 7).map((index) => formatPolarPoint(radius, index * 45 + 22.5));
  return `M${corners.join(' ')}Z`;
}

/** Draws the bottom line nearest to the center. */
function createTrigramPath(lines: readonly Line[]): string {
  return lines
    .map((line, index) => `M-15 ${-47 - index * 10}${line === 1 ? 'h30' : 'h12m6 0h12'}`)
    .join('');
}

/** The eight trigrams in their compass positions, with south at the top. */
export function BaguaEmblem() {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={{ alignSelf: 'center' }}>
      <Svg width={SIZE} height={SIZE} viewBox="-90 -90 180 180">
        <Path d={createOctagonPath(95)} fill={colors.card} stroke={colors.ink} strokeWidth={1.2} />
        <Path
          d={createOctagonPath(88) + createOctagonPath(37)}
          fill="none"
          stroke={colors.hairline}
        />
        {Object.values(TRIGRAM_FACTS).map(({ lines, element, direction }) => (
          <Path
            key={direction}
            d={createTrigramPath(lines)}
            transform={`rotate(${getDirectionBearing(direction) + 180})`}
            stroke={colors[element]}
            strokeWidth={5.5}
          />
        ))}
        <Circle r={22} fill={SEAL_COLORS.paper} stroke={SEAL_COLORS.red} />
        <Path d={TAIJI_HALF} fill={SEAL_COLORS.red} />
        <Circle cy={-11} r={3} fill={SEAL_COLORS.red} />
        <Circle cy={11} r={3} fill={SEAL_COLORS.paper} />
      </Svg>
    </View>
  );
}
