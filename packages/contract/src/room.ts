import {
  CLUTTER_LEVELS,
  DIRECTIONS,
  ELEMENTS,
  FURNISHINGS,
  MANSIONS,
  PHOTO_ROOM_TYPES,
  SECTORS,
  STARS,
} from '@fsf/metaphysics';
import * as z from 'zod';
import { photoBoxSchema } from './images';

const FACING_MESSAGE = 'Enter a bearing from 0 to 359.';

const furnishingSchema = z.enum(FURNISHINGS);
const directionSchema = z.enum(DIRECTIONS);
const sectorSchema = z.enum(SECTORS);
const starSchema = z.literal(STARS);
const elementSchema = z.enum(ELEMENTS);

const roomCorrectionSchema = z.strictObject({
  furnishings: z.array(furnishingSchema).max(FURNISHINGS.length),
  clutter: z.enum(CLUTTER_LEVELS),
});
export type RoomCorrection = z.infer<typeof roomCorrectionSchema>;

export const roomInputsSchema = z.strictObject({
  roomType: z.enum(PHOTO_ROOM_TYPES, 'Choose the type of room.'),
  /** The camera's magnetic bearing in degrees. 0 is north, not a missing value. */
  facing: z.number(FACING_MESSAGE).min(0, FACING_MESSAGE).lt(360, FACING_MESSAGE).optional(),
  /** Rewrites the finished reading of the same `imageRef` with what the seeker says is there. */
  correction: roomCorrectionSchema.optional(),
});
export type RoomInputs = z.infer<typeof roomInputsSchema>;

const roomPrioritySchema = z.discriminatedUnion('rule', [
  z.object({ rule: z.literal('clear_clutter'), sector: sectorSchema }),
  z.object({
    rule: z.literal('calm_star'),
    sector: sectorSchema,
    star: starSchema,
    furnishing: furnishingSchema.optional(),
  }),
  z.object({
    rule: z.literal('face_direction'),
    furnishing: z.enum(['bed', 'sofa', 'table', 'desk', 'stove']),
    direction: directionSchema,
    mansion: z.enum(MANSIONS),
  }),
  z.object({ rule: z.literal('cover_at_night'), furnishing: z.enum(['screen', 'mirror']) }),
  z.object({ rule: z.literal('see_door'), furnishing: z.enum(['bed', 'sofa', 'desk']) }),
  z.object({ rule: z.literal('separate_fire_and_water') }),
  z.object({ rule: z.literal('close_drains') }),
  z.object({ rule: z.literal('use_lucky_sector'), sector: sectorSchema, star: starSchema }),
  z.object({ rule: z.literal('add_element'), element: elementSchema, sector: sectorSchema }),
]);

const roomSectorSchema = z.object({
  sector: sectorSchema,
  element: elementSchema,
  star: starSchema,
  starRating: z.enum(['good', 'neutral', 'caution']),
  isGoodDirection: z.boolean().optional(),
  furnishings: z.array(furnishingSchema),
});

const roomContentsSchema = z.object({
  aspectRatio: z.number(),
  isFurnishedRoom: z.boolean(),
  items: z.array(z.object({ furnishing: furnishingSchema, box: photoBoxSchema.optional() })),
  palette: z.record(elementSchema, z.int()),
  clutter: z.enum(CLUTTER_LEVELS),
});

/** `RoomChart` of `@fsf/metaphysics`, as a reading stores it. */
export const roomFactsSchema = z.object({
  roomType: z.enum(PHOTO_ROOM_TYPES),
  facing: z.number().optional(),
  year: z.int(),
  contents: roomContentsSchema,
  view: z.array(z.object({ direction: directionSchema, from: z.number(), to: z.number() })),
  sectors: z.array(roomSectorSchema),
  priorities: z.array(roomPrioritySchema),
  correctionCount: z.int(),
});
export type RoomFacts = z.infer<typeof roomFactsSchema>;
