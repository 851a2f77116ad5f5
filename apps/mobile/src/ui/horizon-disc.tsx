import type { Element } from '@fsf/metaphysics';
import { useId } from 'react';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  LinearGradient,
  RadialGradient,
  Stop,
  Text,
} from 'react-native-svg';

import { FONTS } from './fonts';
import { SEAL_COLORS, useTheme } from './theme';

/** The top and middle of the disc in each color scheme, and the glow at its foot. */
const DISC_COLORS: Record<
  Element,
  { light: [string, string]; dark: [string, string]; glow: string }
> = {
  wood: { light: ['#23694A', '#438A5C'], dark: ['#5DB386', '#86C78F'], glow: '#B4D391' },
  fire: { light: ['#B0301F', '#D4562F'], dark: ['#E2664C', '#DB7048'], glow: '#EE9F66' },
  earth: { light: ['#94630C', '#BD8824'], dark: ['#D9A643', '#E0B55C'], glow: '#EFCB7E' },
  metal: { light: ['#5A6270', '#828B9A'], dark: ['#E4E8EE', '#C3CAD6'], glow: '#BCC4D1' },
  water: { light: ['#1F4F7D', '#3A73A5'], dark: ['#6CA3DB', '#8AB9E8'], glow: '#9CC6E2' },
};

const GLOW_RADIUS_X = 210;

type Props = { element: Element; characters: string; x: number; y: number; radius: number };

/** The disc has a glow but never rays: a red sun with rays resembles a wartime flag. */
export function HorizonDisc({ element, characters, x, y, radius }: Props) {
  const id = useId();
  const { colors, isDark } = useTheme();
  const { light, dark, glow } = DISC_COLORS[element];
  const [topColor, middleColor] = isDark ? dark : light;
  const fontSize = (radius * 1.08) / characters.length;

  return (
    <Svg width="100%" height="100%">
      <Defs>
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0} stopColor={glow} stopOpacity={isDark ? 0.26 : 0.5} />
          <Stop offset={0.5} stopColor={glow} stopOpacity={isDark ? 0.08 : 0.18} />
          <Stop offset={1} stopColor={glow} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id={`${id}disc`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={topColor} />
          <Stop offset={0.6} stopColor={middleColor} />
          <Stop offset={1} stopColor={glow} />
        </LinearGradient>
      </Defs>
      <Ellipse cx={x} cy={y} rx={GLOW_RADIUS_X} ry={y} fill={`url(#${id}glow)`} />
      <Circle cx={x} cy={y} r={radius} fill={`url(#${id}disc)`} />
      <Text
        x={x}
        y={y + fontSize * 0.26}
        fontSize={fontSize}
        fontFamily={FONTS.characters}
        textAnchor="middle"
        fill={isDark ? colors.page : SEAL_COLORS.paper}
      >
        {characters}
      </Text>
    </Svg>
  );
}
