import type { PhotoPoint } from '@fsf/contract/images';
import { PALACE_LORE, PALM_LINE_LORE } from '@fsf/lore/palm';
import { getItemAt, type Palace, type PalmLine } from '@fsf/metaphysics';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { G, Polyline } from 'react-native-svg';

import { DARK_COLORS } from '../../../ui/palette';
import { Text } from '../../../ui/text';
import { MIN_TARGET_SIZE, RADII, SEAL_COLORS } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { MARK_COLORS, PhotoTag } from '../result/photo-canvas';

export const LINE_COLORS = { heart: 'fire', head: 'water', life: 'wood', fate: 'earth' } as const;

const TAG_WIDTH = 56;
const POINTS_PER_TOUCH_TARGET = 3;
const TAG_OFFSET = { x: 30, y: 18 };

function getTargetStyle({ x, y }: PhotoPoint, width = MIN_TARGET_SIZE): ViewStyle {
  return {
    position: 'absolute',
    left: x - width / 2,
    top: y - MIN_TARGET_SIZE / 2,
    width,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  };
}

type LineProps = { line: PalmLine; points: PhotoPoint[] };

export function LineStroke({ line, points, isDimmed }: LineProps & { isDimmed: boolean }) {
  const coordinates = points.flatMap(({ x, y }) => [x, y]).join();
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round" opacity={isDimmed ? 0.35 : 1}>
      <Polyline points={coordinates} stroke={MARK_COLORS.shade} strokeWidth={5} />
      <Polyline points={coordinates} stroke={DARK_COLORS[LINE_COLORS[line]]} strokeWidth={3} />
    </G>
  );
}

/** Makes the whole line tappable. Assistive technology uses `LineTag` instead. */
export function LineTouchTargets({
  points,
  onPress,
}: {
  points: PhotoPoint[];
  onPress: () => void;
}) {
  return points
    .filter((_, index) => index % POINTS_PER_TOUCH_TARGET === 0)
    .map((point, index) => (
      <Pressable
        key={index}
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={getTargetStyle(point)}
      />
    ));
}

/** Sits just past one end of its line, inside a view of `side` points. */
export function LineTag({
  line,
  points,
  side,
  onPress,
}: LineProps & { side: number; onPress: () => void }) {
  // The head and life lines start together, and the other two end in the crowded upper palm.
  const inwardPoints = line === 'head' || line === 'life' ? [...points].reverse() : points;
  const anchor = getItemAt(inwardPoints, 0);
  const neighbor = getItemAt(inwardPoints, 2);
  const angle = Math.atan2(anchor.y - neighbor.y, anchor.x - neighbor.x);
  const clampToView = (value: number) =>
    Math.min(side - TAG_WIDTH / 2, Math.max(TAG_WIDTH / 2, value));
  const center = {
    x: clampToView(anchor.x + TAG_OFFSET.x * Math.cos(angle)),
    y: clampToView(anchor.y + TAG_OFFSET.y * Math.sin(angle)),
  };
  const { name } = PALM_LINE_LORE[line];
  return (
    <Touchable label={`${name} line`} onPress={onPress} style={getTargetStyle(center, TAG_WIDTH)}>
      <PhotoTag label={name} color={DARK_COLORS[LINE_COLORS[line]]} />
    </Touchable>
  );
}

type PalaceProps = { palace: Palace; point: PhotoPoint; isSelected: boolean; onPress: () => void };

export function PalaceMark({ palace, point, isSelected, onPress }: PalaceProps) {
  const { name, character } = PALACE_LORE[palace];
  return (
    <Touchable label={`${name} palace`} onPress={onPress} style={getTargetStyle(point, 72)}>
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
