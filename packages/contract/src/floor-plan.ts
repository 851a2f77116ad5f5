import {
  FACING_BASES,
  FURNITURE_KINDS,
  LENGTH_UNITS,
  OPENING_KINDS,
  PERIOD_BASES,
  PLAN_LIMITS,
  PLAN_ROOM_TYPES,
  SIDES,
  type Layout,
} from '@fsf/metaphysics/home';
import * as z from 'zod';
import { timestampSchema } from './text';

const DEGREES_MESSAGE = 'Enter a bearing from 0 to 359 degrees.';
const YEAR_MESSAGE = 'Enter a four-digit year, such as 2008.';

export const facingDegreesSchema = z
  .number(DEGREES_MESSAGE)
  .min(0, DEGREES_MESSAGE)
  .lt(360, DEGREES_MESSAGE);
export const periodYearSchema = z.int(YEAR_MESSAGE).min(1000, YEAR_MESSAGE).max(2100, YEAR_MESSAGE);

const itemIdSchema = z.string().regex(/^[a-z0-9]{1,12}$/);
const residentIdSchema = z.string().regex(/^[\w-]{1,36}$/);
const sideSchema = z.enum(SIDES);
const coordinateSchema = z.int().min(-PLAN_LIMITS.maxCoordinate).max(PLAN_LIMITS.maxCoordinate);
const roomSizeSchema = z.int().min(PLAN_LIMITS.minRoomSize).max(PLAN_LIMITS.maxRoomSize);
const furnitureSizeSchema = z.int().positive().max(PLAN_LIMITS.maxFurnitureSize);

const roomSchema = z.object({
  id: itemIdSchema,
  type: z.enum(PLAN_ROOM_TYPES),
  x: coordinateSchema,
  y: coordinateSchema,
  width: roomSizeSchema,
  height: roomSizeSchema,
});

const openingSchema = z.object({
  id: itemIdSchema,
  kind: z.enum(OPENING_KINDS),
  roomId: itemIdSchema,
  side: sideSchema,
  offset: z.int().nonnegative().max(PLAN_LIMITS.maxRoomSize),
  width: z.int().positive().max(PLAN_LIMITS.maxRoomSize),
  hinge: z.enum(['start', 'end']),
});

const furnitureSchema = z.object({
  id: itemIdSchema,
  kind: z.enum(FURNITURE_KINDS),
  roomId: itemIdSchema,
  x: coordinateSchema,
  y: coordinateSchema,
  width: furnitureSizeSchema,
  depth: furnitureSizeSchema,
  backSide: sideSchema,
  userIds: z.array(residentIdSchema).max(PLAN_LIMITS.residents),
});

function hasUniqueIds({ rooms, openings, furniture }: Layout): boolean {
  const ids = [...rooms, ...openings, ...furniture].map((item) => item.id);
  return new Set(ids).size === ids.length;
}

function hasValidRoomIds({ rooms, openings, furniture }: Layout): boolean {
  const roomIds = new Set(rooms.map((room) => room.id));
  return [...openings, ...furniture].every((item) => roomIds.has(item.roomId));
}

/** Overlapping rooms and rooms without a door are valid: a plan is saved while it is being drawn. */
export const floorPlanSchema = z
  .object({
    homeId: z.uuid(),
    rooms: z
      .array(roomSchema)
      .max(PLAN_LIMITS.rooms, `A plan holds up to ${PLAN_LIMITS.rooms} rooms.`),
    openings: z.array(openingSchema).max(PLAN_LIMITS.openings),
    furniture: z.array(furnitureSchema).max(PLAN_LIMITS.furniture),
    facing: z.object({
      degrees: facingDegreesSchema,
      side: sideSchema,
      basis: z.enum(FACING_BASES),
      isEstimate: z.boolean(),
    }),
    periodYear: periodYearSchema.optional(),
    periodBasis: z.enum(PERIOD_BASES),
    residentIds: z.array(residentIdSchema).max(PLAN_LIMITS.residents),
    priorityResidentId: residentIdSchema.optional(),
    unit: z.enum(LENGTH_UNITS),
    createdAt: timestampSchema,
  })
  .refine(hasUniqueIds, 'Two parts of the plan have the same id.')
  .refine(hasValidRoomIds, 'Part of the plan belongs to a room that does not exist.');

/** The state of one to-do item. An item with no record is still open. */
export const homeTaskSchema = z.object({
  homeId: z.uuid(),
  key: z.string().regex(/^[\w.]{1,80}$/),
  status: z.enum(['done', 'dismissed']),
  createdAt: timestampSchema,
});

export function getFloorPlanId(homeId: string): string {
  return `plan:${homeId}`;
}

export function getHomeTaskId(homeId: string, key: string): string {
  return `task:${homeId}:${key}`;
}
