import type { Element, Rating, Sector } from '@fsf/metaphysics';

import type { Explanation } from '../explanation';

export interface SectorNote {
  /** The short text that is drawn on the plan. */
  label: string;
  rating?: Rating;
  /** Colours a sector that has no rating. */
  element?: Element;
  title: string;
  text: string;
  explanation?: Explanation;
}

/** One way of reading the nine sectors. */
export interface Layer {
  id: string;
  name: string;
  caption: string;
  /** The legend's words, if they are not the usual Good, Neutral and Caution. */
  ratingNames?: Record<Rating, string>;
  /** Ranges of bearings to shade from the floor's centre of gravity. */
  wedges?: { from: number; to: number }[];
  /** The sector to describe until one is tapped, if it is not the centre. */
  initialSector?: Sector;
  describeSector: (sector: Sector) => SectorNote;
}

export function formatLabel(sector: Sector, value: string | number): string {
  return `${sector === 'C' ? 'Centre' : sector} ${value}`.trim();
}
