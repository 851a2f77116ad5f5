import { createRange, getDirectionBearing, type Direction, type Rating } from '@fsf/metaphysics';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import { FONTS } from './fonts';
import { formatPolarPoint, getPolarPoint } from './polar';
import { RATING_PATHS } from './rating-mark';
import { RATING_COLORS, useTheme } from './theme';

const SOUTH_BEARING = 180;
const RADIUS = { rim: 173, wedgeOuter: 160, label: 116, wedgeInner: 68, hub: 36 };

function createTickPath(stepDegrees: number, length: number): string {
  return createRange(1, 360 / stepDegrees)
    .map((index) => index * stepDegrees)
    .map(
      (angle) =>
        `M${formatPolarPoint(RADIUS.rim, angle)} ${formatPolarPoint(RADIUS.rim - length, angle)}`,
    )
    .join('');
}

const MINOR_TICKS = createTickPath(3, 4);
const MAJOR_TICKS = createTickPath(15, 9);
const WEDGE_PATH = [
  `M${formatPolarPoint(RADIUS.wedgeOuter, -22.5)}`,
  `A${RADIUS.wedgeOuter} ${RADIUS.wedgeOuter} 0 0 1 ${formatPolarPoint(RADIUS.wedgeOuter, 22.5)}`,
  `L${formatPolarPoint(RADIUS.wedgeInner, 22.5)}`,
  `A${RADIUS.wedgeInner} ${RADIUS.wedgeInner} 0 0 0 ${formatPolarPoint(RADIUS.wedgeInner, -22.5)}Z`,
].join('');

type RoseWedge = { direction: Direction; caption: string; rating: Rating; isBest: boolean };

type Props = {
  label: string;
  wedges: RoseWedge[];
  hubCaption: string;
  hubValue: number;
  /** The bearing to put at the top, under a pointer. Without it, south is at the top. */
  heading?: number;
};

export function CompassRose({ label, wedges, hubCaption, hubValue, heading }: Props) {
  const { colors } = useTheme();
  const topBearing = heading ?? SOUTH_BEARING;

  return (
    <View accessible role="img" aria-label={label} style={styles.rose}>
      <Svg width="100%" height="100%" viewBox="-175 -175 350 350">
        <Circle r={RADIUS.rim} fill={colors.card} stroke={colors.ink} strokeWidth={1.2} />
        <G transform={`rotate(${-topBearing})`} strokeWidth={0.8}>
          <Path d={MINOR_TICKS} stroke={colors.outline} />
          <Path d={MAJOR_TICKS} stroke={colors.ink} />
        </G>
        {wedges.map((wedge) => (
          <Wedge
            key={wedge.direction}
            {...wedge}
            angle={getDirectionBearing(wedge.direction) - topBearing}
          />
        ))}
        <Circle r={RADIUS.hub} fill={colors.card} stroke={colors.ink} />
        <Text
          y={-13}
          textAnchor="middle"
          fontSize={12}
          fontFamily={FONTS.sansSemiBold}
          fill={colors.secondary}
        >
          {hubCaption}
        </Text>
        <Text
          y={22}
          textAnchor="middle"
          fontSize={40}
          fontFamily={FONTS.serifMedium}
          fill={colors.ink}
        >
          {hubValue}
        </Text>
        {heading !== undefined && <Path d="M-10-174h20L0-152z" fill={colors.ink} />}
      </Svg>
    </View>
  );
}

function Wedge({ direction, caption, rating, isBest, angle }: RoseWedge & { angle: number }) {
  const { colors, getTint } = useTheme();
  const ratingColor = RATING_COLORS[rating];
  const captionColor = isBest ? colors.card : colors[ratingColor];
  const { x, y } = getPolarPoint(RADIUS.label, angle);
  const isCardinal = direction.length === 1;
  const needleLength = isCardinal || isBest ? 65 : 52;

  return (
    <>
      <G transform={`rotate(${angle})`}>
        <Path
          d={WEDGE_PATH}
          fill={isBest ? colors[ratingColor] : getTint(ratingColor)}
          stroke={colors.card}
          strokeWidth={3}
        />
        <Path d={`M0-${needleLength}L-10-33H0z`} fill={isBest ? colors.fire : colors.ink} />
        <Path
          d={`M0-${needleLength}L10-33H0z`}
          fill={isBest ? getTint('fire', 0.65) : getTint('outline', 0.5)}
        />
      </G>
      <G transform={`translate(${x} ${y})`}>
        <Path
          d={RATING_PATHS[rating]}
          transform="translate(0 -21) scale(0.8)"
          fill={captionColor}
        />
        <Text
          y={5}
          textAnchor="middle"
          fontSize={20}
          fontFamily={FONTS.serifMedium}
          fill={isBest ? colors.card : colors.ink}
        >
          {direction}
        </Text>
        <Text
          y={21}
          textAnchor="middle"
          fontSize={13}
          fontFamily={FONTS.sansSemiBold}
          fill={captionColor}
        >
          {caption}
        </Text>
      </G>
    </>
  );
}

const styles = StyleSheet.create({
  rose: { width: '100%', maxWidth: 400, aspectRatio: 1, alignSelf: 'center' },
});
