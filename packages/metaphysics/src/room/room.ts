import type { Direction, Sector } from '../directions';
import type { Element } from '../elements';
import type { Star } from '../flying-stars';
import type { Mansion } from '../kua';
import type { Rating } from '../rating';

export const PHOTO_ROOM_TYPES = [
  'bedroom',
  'living_room',
  'kitchen',
  'office',
  'bathroom',
  'entrance',
  'dining_room',
] as const;
export type PhotoRoomType = (typeof PHOTO_ROOM_TYPES)[number];

/** The detector has no class for the last four. */
export const FURNISHINGS = [
  'bed',
  'sofa',
  'chair',
  'table',
  'screen',
  'plant',
  'stove',
  'sink',
  'fridge',
  'toilet',
  'desk',
  'mirror',
  'window',
  'door',
] as const;
export type Furnishing = (typeof FURNISHINGS)[number];

export const CLUTTER_LEVELS = ['tidy', 'lived_in', 'crowded'] as const;
export type ClutterLevel = (typeof CLUTTER_LEVELS)[number];

export interface RoomItem {
  furnishing: Furnishing;
  /** In fractions of the photo's size. An item without a box was added by the seeker. */
  box?: { x: number; y: number; width: number; height: number };
}

export interface RoomContents {
  aspectRatio: number;
  /** The result of the image check. If false, the photo may still show an empty room. */
  isFurnishedRoom: boolean;
  items: RoomItem[];
  /** Whole percentages of the photo's area that sum to 100. */
  palette: Record<Element, number>;
  clutter: ClutterLevel;
}

export interface PhotographedRoom {
  roomType: PhotoRoomType;
  /** The camera's magnetic bearing in degrees. 0 is north, not a missing value. */
  facing?: number;
  contents: RoomContents;
}

export interface RoomSector {
  sector: Sector;
  element: Element;
  star: Star;
  starRating: Rating;
  /** Whether this is one of the seeker's four good directions. Absent for the center. */
  isGoodDirection?: boolean;
  /** Empty without a facing. */
  furnishings: Furnishing[];
}

export type RoomPriority =
  | { rule: 'clear_clutter'; sector: Sector }
  | { rule: 'calm_star'; sector: Sector; star: Star; furnishing?: Furnishing }
  | {
      rule: 'face_direction';
      furnishing: 'bed' | 'sofa' | 'table' | 'desk' | 'stove';
      direction: Direction;
      mansion: Mansion;
    }
  | { rule: 'cover_at_night'; furnishing: 'screen' | 'mirror' }
  | { rule: 'see_door'; furnishing: 'bed' | 'sofa' | 'desk' }
  | { rule: 'separate_fire_and_water' }
  | { rule: 'close_drains' }
  | { rule: 'use_lucky_sector'; sector: Sector; star: Star }
  | { rule: 'add_element'; element: Element; sector: Sector };

export interface RoomChart extends PhotographedRoom {
  /** The Chinese year of the annual stars. */
  year: number;
  /** The sectors in the photo from left to right, as fractions of its width. Needs a facing. */
  view: { direction: Direction; from: number; to: number }[];
  sectors: RoomSector[];
  priorities: RoomPriority[];
}
