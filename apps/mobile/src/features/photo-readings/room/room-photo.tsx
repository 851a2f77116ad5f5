import type { RoomFacts } from '@fsf/contract/room';
import { SECTOR_NAMES } from '@fsf/lore/names';
import { FURNISHING_NAMES } from '@fsf/lore/room';
import { clamp, type RoomItem } from '@fsf/metaphysics';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { DARK_COLORS } from '../../../ui/palette';
import { RADII, SPACING } from '../../../ui/theme';
import { MARK_COLORS, PhotoCanvas, PhotoTag } from '../result/photo-canvas';

const TAG_SIZE = { width: 72, height: 22 };
/** The widths that a sector's band needs for its name and for its compass point. */
const MIN_BAND_WIDTHS = { name: 96, abbreviation: 40 };

export function RoomPhoto({
  uri,
  facts: { contents, view },
}: {
  uri: string | undefined;
  facts: RoomFacts;
}) {
  const { aspectRatio, items } = contents;
  return (
    <PhotoCanvas aspectRatio={aspectRatio}>
      {(width) => (
        <>
          {uri && (
            <Image
              source={{ uri }}
              cachePolicy="memory"
              accessibilityLabel="The room, with what was seen marked"
              style={StyleSheet.absoluteFill}
            />
          )}
          {view.map((band) => (
            <SectorBand key={band.direction} {...band} photoWidth={width} />
          ))}
          {layOutItemMarks(items, width, width / aspectRatio).map((mark) => (
            <ItemMark key={mark.furnishing} {...mark} />
          ))}
        </>
      )}
    </PhotoCanvas>
  );
}

function SectorBand({
  direction,
  from,
  to,
  photoWidth,
}: RoomFacts['view'][number] & { photoWidth: number }) {
  const width = (to - from) * photoWidth;
  return (
    <View
      style={[styles.band, { left: from * photoWidth, width, borderLeftWidth: from > 0 ? 1 : 0 }]}
    >
      {width >= MIN_BAND_WIDTHS.abbreviation && (
        <PhotoTag
          label={width >= MIN_BAND_WIDTHS.name ? SECTOR_NAMES[direction] : direction}
          color={DARK_COLORS.earth}
        />
      )}
    </View>
  );
}

type ItemMarkProps = {
  furnishing: RoomItem['furnishing'];
  frame: { left: number; top: number; width: number; height: number };
  tagPosition: { left: number; top: number };
};

/** Each tag sits on its frame's lower edge, and moves up until it covers no earlier tag. */
function layOutItemMarks(items: RoomItem[], width: number, height: number): ItemMarkProps[] {
  const marks: ItemMarkProps[] = [];
  const isCovered = (left: number, top: number) =>
    marks.some(
      ({ tagPosition }) =>
        Math.abs(tagPosition.left - left) < TAG_SIZE.width &&
        Math.abs(tagPosition.top - top) < TAG_SIZE.height,
    );

  for (const { furnishing, box } of items) {
    if (!box) continue;
    const frame = {
      left: box.x * width,
      top: box.y * height,
      width: box.width * width,
      height: box.height * height,
    };
    const left = clamp(frame.left + (frame.width - TAG_SIZE.width) / 2, 0, width - TAG_SIZE.width);
    let top = Math.min(
      height - TAG_SIZE.height - SPACING.sm,
      frame.top + frame.height - TAG_SIZE.height / 2,
    );
    while (isCovered(left, top)) top -= SPACING.xs;
    marks.push({ furnishing, frame, tagPosition: { left, top } });
  }
  return marks;
}

function ItemMark({ furnishing, frame, tagPosition }: ItemMarkProps) {
  return (
    <>
      <View style={[styles.frame, frame]} />
      <View style={[styles.tagSlot, tagPosition]}>
        <PhotoTag label={FURNISHING_NAMES[furnishing]} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    paddingTop: SPACING.sm,
    borderColor: DARK_COLORS.earth,
  },
  frame: {
    position: 'absolute',
    borderWidth: 1.5,
    borderRadius: RADII.cell,
    borderColor: MARK_COLORS.paper,
    boxShadow: `0 0 3px ${MARK_COLORS.shade}`,
  },
  tagSlot: { position: 'absolute', width: TAG_SIZE.width, alignItems: 'center', zIndex: 1 },
});
