import type { Rating } from '@fsf/metaphysics';
import { createContext, use } from 'react';

import { mixColors } from './mix-colors';
import { DARK_COLORS, LIGHT_COLORS, TINT_STRENGTH, type Palette } from './palette';

export type ColorName = keyof Palette;

export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof SPACING;

export const RADII = { cell: 12, card: 16, panel: 20, sheet: 28, round: 999 } as const;
export const GUTTER = 20;
export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const MAX_CONTENT_WIDTH = 560;
export const SIDE_DOCK_WIDTH = 420;
export const SCRIM_COLOR = '#0507068C';

/** Seals keep these colors in both color schemes. */
export const SEAL_COLORS = { red: '#B0301F', paper: '#FAF4E6' } as const;

export const RATING_COLORS = {
  good: 'wood',
  neutral: 'secondary',
  caution: 'fire',
} as const satisfies Record<Rating, ColorName>;

function createTheme(colors: Palette, isDark: boolean) {
  return {
    colors,
    isDark,
    /** Returns `color` blended over the card color. `strength` runs from 0 to 1. */
    getTint: (color: ColorName, strength = TINT_STRENGTH) =>
      mixColors(colors.card, colors[color], strength),
  };
}

export const LIGHT_THEME = createTheme(LIGHT_COLORS, false);
export const DARK_THEME = createTheme(DARK_COLORS, true);

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme() {
  return use(ThemeContext);
}
