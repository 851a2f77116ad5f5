import { DIRECTIONS, ELEMENTS, SECTORS } from '@fsf/metaphysics';
import { z } from 'zod';
import { photoBoxSchema } from './images';

export const PHOTO_ROOM_TYPES = [
  'bedroom',
  'living_room',
  'kitchen',
  'dining_room',
  'office',
  'bathroom',
  'entrance',
] as const;
export type PhotoRoomType = (typeof PHOTO_ROOM_TYPES)[number];

/** The detector has no class for the last four, so only a correction adds them. */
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

/** One section for each entry of `RoomFacts.priorities`, in order. */
export const PRIORITY_SECTION_KEYS = ['first', 'second', 'third'] as const;
export const ROOM_SECTION_KEYS = [
  'overview',
  ...PRIORITY_SECTION_KEYS,
  'palette',
  ...SECTORS,
] as const;

const FACING_MESSAGE = 'Enter a bearing from 0 to 359.';

const furnishingSchema = z.enum(FURNISHINGS);
const directionSchema = z.enum(DIRECTIONS);
const sectorSchema = z.enum(SECTORS);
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
    star: z.int(),
    furnishing: furnishingSchema.optional(),
  }),
  z.object({
    rule: z.literal('face_direction'),
    furnishing: z.enum(['bed', 'sofa', 'table', 'desk', 'stove']),
    direction: directionSchema,
  }),
  z.object({ rule: z.literal('cover_at_night'), furnishing: z.enum(['screen', 'mirror']) }),
  z.object({ rule: z.literal('see_door'), furnishing: z.enum(['bed', 'sofa', 'desk']) }),
  z.object({ rule: z.literal('separate_fire_and_water') }),
  z.object({ rule: z.literal('close_drains') }),
  z.object({ rule: z.literal('use_lucky_sector'), sector: sectorSchema, star: z.int() }),
  z.object({ rule: z.literal('add_element'), element: elementSchema, sector: sectorSchema }),
]);
export type RoomPriority = z.infer<typeof roomPrioritySchema>;

const roomSectorSchema = z.object({
  sector: sectorSchema,
  element: elementSchema,
  star: z.int(),
  starRating: z.enum(['good', 'neutral', 'caution']),
  /** Whether this is one of the seeker's four good directions. Absent for the centre. */
  isGoodDirection: z.boolean().optional(),
  /** Empty without a facing. */
  furnishings: z.array(furnishingSchema),
});
export type RoomSector = z.infer<typeof roomSectorSchema>;

const roomContentsSchema = z.object({
  aspectRatio: z.number(),
  /** The result of the image check. If false, the photo may still show an empty room. */
  isFurnishedRoom: z.boolean(),
  /** An item without a box was added by the seeker. */
  items: z.array(z.object({ furnishing: furnishingSchema, box: photoBoxSchema.optional() })),
  /** Whole percentages of the photo's area that sum to 100. */
  palette: z.record(elementSchema, z.int()),
  clutter: z.enum(CLUTTER_LEVELS),
});
export type RoomContents = z.infer<typeof roomContentsSchema>;

export const roomFactsSchema = z.object({
  roomType: z.enum(PHOTO_ROOM_TYPES),
  facing: z.number().optional(),
  /** The Chinese year of the annual stars. */
  year: z.int(),
  contents: roomContentsSchema,
  /** The sectors in the photo from left to right, as fractions of its width. Needs a facing. */
  view: z.array(z.object({ direction: directionSchema, from: z.number(), to: z.number() })),
  sectors: z.array(roomSectorSchema),
  priorities: z.array(roomPrioritySchema),
  correctionCount: z.int(),
});
export type RoomFacts = z.infer<typeof roomFactsSchema>;
