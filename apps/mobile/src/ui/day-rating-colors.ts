import { RATING_COLORS } from './theme';

/** A neutral day is yellow, whereas a neutral star is grey. */
export const DAY_RATING_COLORS = { ...RATING_COLORS, neutral: 'earth' } as const;
