import type { Point, Rect, Side } from './geometry';

export const PLAN_ROOM_TYPES = [
  'bedroom',
  'living_room',
  'kitchen',
  'bathroom',
  'study',
  'dining_room',
  'hall',
  'storage',
  'balcony',
] as const;
export type PlanRoomType = (typeof PLAN_ROOM_TYPES)[number];

export const OPENING_KINDS = ['front_door', 'door', 'archway', 'window'] as const;
export type OpeningKind = (typeof OPENING_KINDS)[number];

export const FURNITURE_KINDS = [
  'bed',
  'desk',
  'sofa',
  'wardrobe',
  'bookcase',
  'table',
  'stove',
  'sink',
  'bath',
  'mirror',
] as const;
export type FurnitureKind = (typeof FURNITURE_KINDS)[number];

/** What was measured: the building's street side, the home's own door, or its main window. */
export const FACING_BASES = ['building', 'door', 'window'] as const;
export type FacingBasis = (typeof FACING_BASES)[number];

export const PERIOD_BASES = ['completion', 'move_in'] as const;
type PeriodBasis = (typeof PERIOD_BASES)[number];

export const LENGTH_UNITS = ['meters', 'feet'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

/** Counts, and lengths in centimetres. */
export const PLAN_LIMITS = {
  rooms: 30,
  openings: 150,
  furniture: 150,
  residents: 12,
  minRoomSize: 80,
  maxRoomSize: 2000,
  maxFurnitureSize: 400,
  maxCoordinate: 10_000,
} as const;

/** The resident id of the account holder. Every other resident id is a saved person's record id. */
export const SEEKER_RESIDENT_ID = 'profile';

export interface Room extends Rect {
  id: string;
  type: PlanRoomType;
}

/** A gap in one wall of a room. A door swings into that room. */
export interface Opening {
  id: string;
  kind: OpeningKind;
  roomId: string;
  side: Side;
  /** Distance from the wall's left or top end. */
  offset: number;
  width: number;
  /** `start` is the left or top end of the gap. */
  hinge: 'start' | 'end';
}

/** `x` and `y` are the top left corner of the footprint, in plan coordinates. */
export interface Furniture extends Point {
  id: string;
  kind: FurnitureKind;
  roomId: string;
  /** The length of the rear edge. */
  width: number;
  depth: number;
  /** The side of the rear edge: a sleeper's crown points this way, and a desk's user looks this way. */
  backSide: Side;
  /** The residents who sleep or work here. */
  userIds: string[];
}

/** Ties the drawing to the compass: looking out through `side` reads `degrees` from magnetic north. */
export interface Facing {
  degrees: number;
  side: Side;
  basis: FacingBasis;
  /** True if `degrees` is only the midpoint of one of the eight directions. */
  isEstimate: boolean;
}

export interface Layout {
  rooms: Room[];
  openings: Opening[];
  furniture: Furniture[];
}

export interface FloorPlan extends Layout {
  facing: Facing;
  /** The year that dates the house's own flying-star chart. */
  periodYear?: number;
  periodBasis: PeriodBasis;
  residentIds: string[];
  /** Whose directions decide a shared bed. If absent, the fairest compromise decides. */
  priorityResidentId?: string;
  unit: LengthUnit;
}

export function replacePiece<Plan extends Layout>(plan: Plan, piece: Furniture): Plan {
  return {
    ...plan,
    furniture: plan.furniture.map((other) => (other.id === piece.id ? piece : other)),
  };
}
