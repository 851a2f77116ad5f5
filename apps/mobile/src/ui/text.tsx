import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';

import { useScaledTextStyle } from './font-scale';
import { FONTS } from './fonts';
import { useTheme, type ColorName } from './theme';
import { useIsNarrowScreen } from './use-is-narrow-screen';

const variants = StyleSheet.create({
  title: { fontFamily: FONTS.serifMedium, fontSize: 34, lineHeight: 38, letterSpacing: -0.5 },
  heading: { fontFamily: FONTS.serifMedium, fontSize: 24, lineHeight: 28, letterSpacing: -0.2 },
  row: { fontFamily: FONTS.serifMedium, fontSize: 19, lineHeight: 24 },
  reading: { fontFamily: FONTS.serif, fontSize: 19, lineHeight: 28 },
  quote: { fontFamily: FONTS.serifItalic, fontSize: 24, lineHeight: 28, letterSpacing: -0.2 },
  numeral: { fontFamily: FONTS.serif, fontSize: 50, lineHeight: 54 },
  button: { fontFamily: FONTS.sansSemiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.sans, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: FONTS.sansSemiBold, fontSize: 16, lineHeight: 22 },
  note: { fontFamily: FONTS.sans, fontSize: 14, lineHeight: 19 },
  label: {
    fontFamily: FONTS.sansSemiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
  characters: { fontFamily: FONTS.characters, fontSize: 24, lineHeight: 30 },
});

type Variant = keyof typeof variants;

const HEADING_LEVELS: Partial<Record<Variant, number>> = { title: 1, heading: 2 };

/** Display type is already large: at the full system scale, single words would overflow a line. */
const MAX_FONT_SCALES: Partial<Record<Variant, number>> = {
  title: 1.4,
  numeral: 1.4,
  heading: 1.7,
  quote: 1.7,
};

type Props = TextProps & {
  variant?: Variant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Overrides the variant's font size and scales its line height to match. */
  size?: number;
};

export function Text({
  variant = 'body',
  color,
  align,
  size,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant],
  style,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowScreen();
  const { fontSize, lineHeight } = variants[variant];
  const defaultColor = variant === 'note' || variant === 'label' ? 'secondary' : 'ink';
  const headingLevel = textProps.role === undefined ? HEADING_LEVELS[variant] : undefined;
  const textStyle = useScaledTextStyle(
    [
      variants[variant],
      styles.text,
      variant === 'title' && isNarrow && styles.narrowTitle,
      { color: colors[color ?? defaultColor], textAlign: align },
      size !== undefined && {
        fontSize: size,
        lineHeight: Math.round((size * lineHeight) / fontSize),
      },
      style,
    ],
    textProps.allowFontScaling === false ? 1 : maxFontSizeMultiplier,
  );

  return (
    <NativeText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...textProps}
      style={textStyle}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  narrowTitle: { fontSize: 29, lineHeight: 33 },
});
