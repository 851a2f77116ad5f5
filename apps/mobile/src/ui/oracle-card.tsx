import { formatTrigrams, getHexagram, type Hexagram } from '@fsf/lore/hexagrams';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type Animated, type ViewProps } from 'react-native';

import { CARD_BACK_IMAGE } from '../../assets/generated/cards';
import { FONTS } from './fonts';
import { HexagramLines } from './hexagram-lines';
import { ARTBOARD, Landscape } from './landscape';
import { LIGHT_COLORS } from './palette';
import { Seal } from './seal';
import { RADII, SEAL_COLORS } from './theme';

export const CARD_HEIGHT_RATIO = ARTBOARD.height / ARTBOARD.width;
/** The width of a card that is the subject of its screen. */
export const FULL_CARD_WIDTH = 230;

/** Below this width the full lettering is illegible, so the card shows less of it, larger. */
const MIN_DETAILED_WIDTH = 150;
const MIN_NAMED_WIDTH = 52;
const BACK_COLOR = '#172623';

function CardSurface({
  width,
  color,
  children,
  ...viewProps
}: ViewProps & { width: number; color: string }) {
  const borderRadius = Math.max(5, (RADII.card * width) / ARTBOARD.width);
  const height = width * CARD_HEIGHT_RATIO;
  return (
    <View
      {...viewProps}
      style={[styles.shadow, { width, height, borderRadius, backgroundColor: color }]}
    >
      <View aria-hidden style={[styles.content, { borderRadius }]}>
        {children}
      </View>
      <View style={[StyleSheet.absoluteFill, styles.edge, { borderRadius }]} />
    </View>
  );
}

type LetteringProps = {
  font: keyof typeof FONTS;
  size: number;
  color?: string;
  children: ReactNode;
};

/** Part of the picture, so it ignores the system's text size and color scheme. */
function Lettering({ font, size, color = LIGHT_COLORS.ink, children }: LetteringProps) {
  return (
    <Text
      allowFontScaling={false}
      style={{ fontFamily: FONTS[font], fontSize: size, lineHeight: size * 1.16, color }}
    >
      {children}
    </Text>
  );
}

/** Even-numbered landscapes are mirrored, which moves their empty corner to the right. */
function Inscription({
  hexagram,
  size,
  children,
}: {
  hexagram: Hexagram;
  size: number;
  children: ReactNode;
}) {
  return (
    <View style={[styles.inscription, hexagram.number % 2 ? { left: '8%' } : { right: '8%' }]}>
      {[...hexagram.chinese].map((character) => (
        <Lettering key={character} font="characters" size={size}>
          {character}
        </Lettering>
      ))}
      <View style={{ marginTop: size * 0.2 }}>{children}</View>
    </View>
  );
}

type FaceProps = { hexagram: Hexagram; width: number; visibleLineCount?: Animated.Value };

function DetailedFace({ hexagram, width, visibleLineCount }: FaceProps) {
  const scale = width / ARTBOARD.width;
  return (
    <>
      <Inscription hexagram={hexagram} size={37 * scale}>
        <View style={[styles.numberSeal, { width: 24 * scale, borderRadius: 5 * scale }]}>
          <Lettering font="sans" size={14 * scale} color={SEAL_COLORS.paper}>
            {hexagram.number}
          </Lettering>
        </View>
      </Inscription>
      <View style={styles.caption}>
        <View>
          <Lettering font="serifMedium" size={26 * scale}>
            {hexagram.name}
          </Lettering>
          <Lettering font="sans" size={14 * scale} color={LIGHT_COLORS.secondary}>
            {formatTrigrams(hexagram)}
          </Lettering>
        </View>
        <HexagramLines
          lines={hexagram.lines}
          width={32 * scale}
          color={LIGHT_COLORS.ink}
          visibleLineCount={visibleLineCount}
        />
      </View>
    </>
  );
}

function CompactFace({ hexagram, width, visibleLineCount }: FaceProps) {
  return (
    <>
      <Inscription hexagram={hexagram} size={width * 0.16}>
        <HexagramLines
          lines={hexagram.lines}
          width={width * 0.14}
          color={SEAL_COLORS.red}
          visibleLineCount={visibleLineCount}
        />
      </Inscription>
      <View style={styles.compactCaption}>
        <Lettering font="serifMedium" size={Math.min(15, width * 0.135)}>
          {hexagram.name}
        </Lettering>
      </View>
    </>
  );
}

type Props = { number: number; width: number; visibleLineCount?: Animated.Value };

export function OracleCard({ number, width, visibleLineCount }: Props) {
  const hexagram = getHexagram(number);
  const Face = width < MIN_DETAILED_WIDTH ? CompactFace : DetailedFace;
  return (
    <CardSurface
      accessible
      role="img"
      aria-label={`Card ${number}, ${hexagram.name}`}
      width={width}
      color={SEAL_COLORS.paper}
    >
      <Landscape number={number} />
      {width >= MIN_NAMED_WIDTH && (
        <Face hexagram={hexagram} width={width} visibleLineCount={visibleLineCount} />
      )}
    </CardSurface>
  );
}

export function OracleCardBack({ width }: { width: number }) {
  return (
    <CardSurface width={width} color={BACK_COLOR}>
      <Image source={CARD_BACK_IMAGE} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      <Seal character="易" size={width / 6} />
    </CardSurface>
  );
}

const styles = StyleSheet.create({
  shadow: { boxShadow: '0 3px 10px #1E232126' },
  edge: { borderWidth: 1, borderColor: '#9C978859' },
  content: { flex: 1, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  inscription: { position: 'absolute', top: '4.5%', alignItems: 'center' },
  numberSeal: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: SEAL_COLORS.red,
  },
  caption: {
    position: 'absolute',
    left: '8.7%',
    right: '8.7%',
    bottom: '4%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  compactCaption: { position: 'absolute', bottom: '3%' },
});
