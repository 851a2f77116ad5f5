import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { LANDSCAPE_IMAGES } from '../../assets/generated/cards';
import { RADII, SEAL_COLORS } from './theme';

/** The size at which the cards are designed. Their other measures are in the same units. */
export const ARTBOARD = { width: 300, height: 480 };
export const THUMBNAIL_SIZE = 46;

type Props = {
  /** The hexagram's number. */
  number: number;
  /** The horizontal band of the artboard to show. Below 410 the paper is blank. */
  cropTop?: number;
  cropHeight?: number;
  style?: StyleProp<ViewStyle>;
};

/** A card's painting without its lettering. It fills its parent's width unless `style` sets one. */
export function Landscape({ number, cropTop = 0, cropHeight = ARTBOARD.height, style }: Props) {
  return (
    <View aria-hidden style={[styles.frame, { aspectRatio: ARTBOARD.width / cropHeight }, style]}>
      <Image
        source={LANDSCAPE_IMAGES[number]}
        accessibilityLabel=""
        style={[
          styles.image,
          {
            top: `${(-100 * cropTop) / cropHeight}%`,
            height: `${(100 * ARTBOARD.height) / cropHeight}%`,
          },
        ]}
      />
    </View>
  );
}

/** The square picture at the start of a list row. */
export function LandscapeThumbnail({ number }: { number: number }) {
  return (
    <Landscape number={number} cropTop={85} cropHeight={ARTBOARD.width} style={styles.thumbnail} />
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', overflow: 'hidden', backgroundColor: SEAL_COLORS.paper },
  thumbnail: { width: THUMBNAIL_SIZE, borderRadius: RADII.cell },
  image: { position: 'absolute', width: '100%' },
});
