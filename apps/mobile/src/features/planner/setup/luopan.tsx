import { formatBearing } from '@fsf/lore/home/labels';
import { MOUNTAIN_CHARACTERS } from '@fsf/lore/names';
import {
  DIRECTIONS,
  MOUNTAINS,
  createRange,
  getDirectionBearing,
  getMountainAtBearing,
  type Mountain,
} from '@fsf/metaphysics';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';

import { FONTS } from '../../../ui/fonts';
import { formatPolarPoint } from '../../../ui/polar';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { SEAL_COLORS, useTheme } from '../../../ui/theme';

const VIEW_BOX = '-124 -124 248 248';
const RING_RADII = { rim: 114, mountains: 106, directions: 78, center: 54 };

function formatSpokes(angles: readonly number[], innerRadius: number, outerRadius: number): string {
  return angles
    .map(
      (angle) => `M${formatPolarPoint(innerRadius, angle)}L${formatPolarPoint(outerRadius, angle)}`,
    )
    .join('');
}

function formatMountainPath({ from, to }: Mountain): string {
  const { mountains: outer, directions: inner } = RING_RADII;
  return `M${formatPolarPoint(outer, from)}A${outer} ${outer} 0 0 1 ${formatPolarPoint(outer, to)}L${formatPolarPoint(inner, to)}A${inner} ${inner} 0 0 0 ${formatPolarPoint(inner, from)}z`;
}

// The sensor reports many times a second. The dial turns as a view, and redraws only per mountain.
const Dial = memo(function Dial({ facingMountain }: { facingMountain: Mountain | undefined }) {
  const { colors } = useTheme();
  const dividers = [
    formatSpokes(
      createRange(0, 71).map((index) => index * 5),
      RING_RADII.mountains + 3,
      RING_RADII.rim,
    ),
    formatSpokes(
      MOUNTAINS.map(({ from }) => from),
      RING_RADII.directions,
      RING_RADII.mountains,
    ),
    formatSpokes(
      DIRECTIONS.map((direction) => getDirectionBearing(direction) + 22.5),
      RING_RADII.center,
      RING_RADII.directions,
    ),
  ].join('');

  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      {Object.values(RING_RADII).map((radius) => (
        <Circle
          key={radius}
          r={radius}
          fill={colors.card}
          stroke={colors.outline}
          strokeWidth={radius === RING_RADII.rim ? 1.4 : 0.6}
        />
      ))}
      <Path d={dividers} stroke={colors.outline} strokeWidth={0.6} />
      {facingMountain && <Path d={formatMountainPath(facingMountain)} fill={SEAL_COLORS.red} />}
      {MOUNTAINS.map((mountain) => (
        <SvgText
          key={mountain.code}
          y={-87}
          transform={`rotate(${mountain.from + 7.5})`}
          textAnchor="middle"
          fontFamily={FONTS.characters}
          fontSize={15}
          fill={mountain === facingMountain ? SEAL_COLORS.paper : colors.ink}
        >
          {MOUNTAIN_CHARACTERS[mountain.code]}
        </SvgText>
      ))}
      {DIRECTIONS.map((direction) => (
        <SvgText
          key={direction}
          y={-62}
          transform={`rotate(${getDirectionBearing(direction)})`}
          textAnchor="middle"
          fontFamily={FONTS.sansSemiBold}
          fontSize={12}
          fill={direction === 'N' ? colors.fire : colors.secondary}
        >
          {direction}
        </SvgText>
      ))}
    </Svg>
  );
});

/** A compass dial with the 24 mountains, turned so that `degrees` is under the pointer at the top. */
export function Luopan({ degrees, size }: { degrees: number | undefined; size: number }) {
  const { colors } = useTheme();
  const mountain = degrees === undefined ? undefined : getMountainAtBearing(degrees);
  const label =
    degrees === undefined ? 'Compass, no reading yet' : `Compass: ${formatBearing(degrees)}`;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.luopan, { width: size, height: size }]}
    >
      <View style={{ transform: [{ rotate: `${-(degrees ?? 0)}deg` }] }}>
        <Dial facingMountain={mountain} />
      </View>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Path d="M-7-124h14L0-110z" fill={colors.fire} />
      </Svg>
      <Stack align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Text variant="row" size={size / 8} allowFontScaling={false}>
          {degrees === undefined ? '–' : `${degrees}°`}
        </Text>
        {mountain && (
          <Text variant="note" size={12} allowFontScaling={false}>
            {mountain.code}
          </Text>
        )}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  luopan: { alignSelf: 'center', overflow: 'hidden' },
});
