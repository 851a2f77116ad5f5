import type { Sector } from './directions';

/** The compass bagua: a life area belongs to a sector, wherever the door is. */
export const SECTOR_LIFE_AREAS = {
  N: 'career',
  NE: 'knowledge',
  E: 'family',
  SE: 'wealth',
  S: 'fame',
  SW: 'love',
  W: 'children',
  NW: 'helpfulPeople',
  C: 'health',
} as const satisfies Record<Sector, string>;

export type LifeArea = (typeof SECTOR_LIFE_AREAS)[Sector];
