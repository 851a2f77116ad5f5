export const LIGHT_COLORS = {
  page: '#F6F1E7',
  card: '#FFFCF5',
  ink: '#1E2321',
  secondary: '#59615C',
  hairline: '#E2DACA',
  outline: '#858073',
  track: '#EBE4D5',
  wood: '#23694A',
  fire: '#B0301F',
  earth: '#82590B',
  metal: '#5A6270',
  water: '#1F4F7D',
};

export type Palette = typeof LIGHT_COLORS;

export const DARK_COLORS: Palette = {
  page: '#121615',
  card: '#1D2321',
  ink: '#EFE9DC',
  secondary: '#A9B1AA',
  hairline: '#2F3734',
  outline: '#737C76',
  track: '#272E2B',
  wood: '#7CC9A0',
  fire: '#F58F7A',
  earth: '#E0B55C',
  metal: '#C3CAD6',
  water: '#8AB9E8',
};

export const TINT_STRENGTH = 0.11;
