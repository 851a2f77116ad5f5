import type { Element } from './elements';
import type { Kua } from './kua';

export const PALM_LINES = ['heart', 'head', 'life', 'fate'] as const;
export type PalmLine = (typeof PALM_LINES)[number];

/** The mounts: the eight trigram palaces around the palm, and Ming Tang in its hollow. */
export const PALACES = [
  'xun',
  'li',
  'kun',
  'dui',
  'qian',
  'kan',
  'gen',
  'zhen',
  'mingTang',
] as const;
export type Palace = (typeof PALACES)[number];

/** A Kua number is the Lo Shu number of a trigram. */
export const KUA_PALACES: Record<Kua, Palace> = {
  1: 'kan',
  2: 'kun',
  3: 'zhen',
  4: 'xun',
  6: 'qian',
  7: 'dui',
  8: 'gen',
  9: 'li',
};

export interface LineTrait<Course extends string> {
  length: 'short' | 'medium' | 'long';
  course: Course;
  endPalace: Palace;
}

export interface HandTraits {
  shape: Element;
  isShapeConfirmed: boolean;
  /** A missing line was not clear in the photo, which does not mean that the hand lacks it. */
  lines: {
    heart?: LineTrait<'straight' | 'curved'>;
    head?: LineTrait<'level' | 'sloping'>;
    life?: LineTrait<'close' | 'wide'>;
    fate?: LineTrait<'upright' | 'leaning'>;
  };
}

export interface MeasuredHand {
  side: 'left' | 'right';
  isOwnHand: boolean;
  /** Whether `traits` were measured in an earlier photo of this hand. */
  usesStoredTraits: boolean;
  traits: HandTraits;
  /** The palace of the seeker's Kua trigram. Absent for someone else's hand. */
  kuaPalace?: Palace;
}
