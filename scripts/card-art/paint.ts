export const PAPER = '#FAF4E6';
export const WHITE = '#FFFDF7';
export const INK = '#1E2321';
export const VERMILION = '#B0301F';
export const ORANGE = '#D4562F';
export const GOLD = '#E9B64F';
export const PALE_GOLD = '#FFEDB5';

/** The two ends of one pigment's range. */
export interface Tone {
  deep: string;
  pale: string;
}

type GradientStop = readonly [offset: number, color: string, opacity: number];

export interface Gradient {
  kind: 'linear' | 'radial';
  stops: GradientStop[];
}

/** Runs from the top of a shape's bounding box to its bottom. */
export function createLinearGradient(...stops: GradientStop[]): Gradient {
  return { kind: 'linear', stops };
}

export function createRadialGradient(...stops: GradientStop[]): Gradient {
  return { kind: 'radial', stops };
}
