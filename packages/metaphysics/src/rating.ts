export const RATINGS = ['good', 'neutral', 'caution'] as const;
export type Rating = (typeof RATINGS)[number];
