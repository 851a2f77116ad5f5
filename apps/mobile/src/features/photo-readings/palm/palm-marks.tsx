import type { PhotoPoint } from '@fsf/contract/images';
import { PALACE_LORE, PALM_LINE_LORE } from '@fsf/lore/palm';
import { clamp, getItemAt, type Palace, type PalmLine } from '@fsf/metaphysics';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { G, Polyline } from 'react-native-svg';

import { DARK_COLORS } from '../../../ui/palette';
import { Text } from '../../../ui/text';
import { MIN_TARGET_SIZE, RADII, SEAL_COLORS } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { MARK_COLORS, PhotoTag } from '../result/photo-canvas';

export const LINE_COLORS = { heart: 'fire', head: 'water', life: 'wood', fate: 'earth' } as const;

const TAG_WIDTH = 56;
const PALACE_WIDTH = 66;
const POINTS_PER_TOUCH_TARGET = 3;
/** `position` is a fraction of the line's length, and `offset` is in points away from the thumb. */
const TAG_PLACEMENTS = {
  heart: { position: 0, offset: 30 },
  head: { position: 1, offset: 30 },
  life: { position: 0.7, offset: -30 },
  fate: { position: 0, offset: 30 },
};

/** Centers a touch target on a point, or as near as it fits in a square of `viewSize`. */
function getTargetStyle(
  { x, y }: PhotoPoint,
  viewSize: number,
  width = MIN_TARGET_SIZE,
): ViewStyle {
  const getStart = (center: number, length: number) =>
    clamp(center - length / 2, 0, viewSize - length);
  return {
    position: 'absolute',
    left: getStart(x, width),
    top: getStart(y, MIN_TARGET_SIZE),
    width,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  };
}

type TargetProps = { viewSize: number; onPress: () => void };
type LineProps = { line: PalmLine; points: PhotoPoint[] };

export function LineStroke({ line, points, isDimmed }: LineProps & { isDimmed: boolean }) {
  const coordinates = points.flatMap(({ x, y }) => [x, y]).join();
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round" opacity={isDimmed ? 0.35 : 1}>
      <Polyline
        points={coordinates}
        stroke={MARK_COLORS.shade}
        strokeWidth={5}
        strokeOpacity={0.6}
      />
      <Polyline points={coordinates} stroke={DARK_COLORS[LINE_COLORS[line]]} strokeWidth={3} />
    </G>
  );
}

/** Makes the whole line tappable. Assistive technology uses `LineTag` instead. */
export function LineTouchTargets({ points, viewSize, onPress }: LineProps & TargetProps) {
  return points
    .filter((_, index) => index % POINTS_PER_TOUCH_TARGET === 0)
    .map((point, index) => (
      <Pressable
        key={index}
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={getTargetStyle(point, viewSize)}
      />
    ));
}

type TagProps = LineProps & TargetProps & { isThumbOnLeft: boolean };

export function LineTag({ line, points, isThumbOnLeft, viewSize, onPress }: TagProps) {
  const { position, offset } = TAG_PLACEMENTS[line];
  const anchor = getItemAt(points, Math.round((points.length - 1) * position));
  const center = { ...anchor, x: anchor.x + (isThumbOnLeft ? offset : -offset) };
  const { name } = PALM_LINE_LORE[line];
  return (
    <Touchable
      label={`${name} line`}
      onPress={onPress}
      style={getTargetStyle(center, viewSize, TAG_WIDTH)}
    >
      <PhotoTag label={name} color={DARK_COLORS[LINE_COLORS[line]]} />
    </Touchable>
  );
}

type PalaceProps = TargetProps & { palace: Palace; point: PhotoPoint; isSelected: boolean };

export function PalaceMark({ palace, point, isSelected, viewSize, onPress }: PalaceProps) {
  const { name, character } = PALACE_LORE[palace];
  return (
    <Touchable
      label={`${name} palace`}
      onPress={onPress}
      style={getTargetStyle(point, viewSize, PALACE_WIDTH)}
    >
      <View
        style={[styles.disc, { backgroundColor: isSelected ? SEAL_COLORS.red : MARK_COLORS.shade }]}
      >
        <Text variant="characters" size={17} allowFontScaling={false} style={styles.discText}>
          {character}
        </Text>
        <Text variant="strong" size={10} allowFontScaling={false} style={styles.discText}>
          {name}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    paddingHorizontal: 9,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  discText: { color: MARK_COLORS.paper },
});
