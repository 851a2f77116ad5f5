import { ELEMENTS } from '@fsf/metaphysics';
import { z } from 'zod';
import { photoPointSchema } from './images';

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

export const PALM_SECTION_KEYS = ['overview', ...PALM_LINES, 'mounts', 'shape', 'action'] as const;
export type PalmSectionKey = (typeof PALM_SECTION_KEYS)[number];

export const palmInputsSchema = z.strictObject({
  /** `own` reuses the traits stored for that hand, `afresh` replaces them, `other` stores none. */
  hand: z.enum(['own', 'afresh', 'other']).default('own'),
  /** Rewrites the finished reading of the same `imageRef` with the shape that the seeker chose. */
  correction: z.strictObject({ shape: z.enum(ELEMENTS) }).optional(),
});
export type PalmInputs = z.infer<typeof palmInputsSchema>;

function createLineSchema<const Course extends string>(courses: readonly [Course, Course]) {
  return z.object({
    length: z.enum(['short', 'medium', 'long']),
    course: z.enum(courses),
    endPalace: z.enum(PALACES),
  });
}

const handTraitsSchema = z.object({
  shape: z.enum(ELEMENTS),
  isShapeConfirmed: z.boolean(),
  /** A missing line was not clear in the photo, which does not mean that the hand lacks it. */
  lines: z.object({
    heart: createLineSchema(['straight', 'curved']).optional(),
    head: createLineSchema(['level', 'sloping']).optional(),
    life: createLineSchema(['close', 'wide']).optional(),
    fate: createLineSchema(['upright', 'leaning']).optional(),
  }),
});
export type HandTraits = z.infer<typeof handTraitsSchema>;

export const palmFactsSchema = z.object({
  side: z.enum(['left', 'right']),
  isOwnHand: z.boolean(),
  /** Whether `traits` were measured in an earlier photo of this hand. */
  usesStoredTraits: z.boolean(),
  traits: handTraitsSchema,
  /** The palace of the seeker's Kua trigram. Absent for someone else's hand. */
  kuaPalace: z.enum(PALACES).optional(),
  correctionCount: z.int(),
  overlay: z.object({
    aspectRatio: z.number(),
    lines: z.partialRecord(z.enum(PALM_LINES), z.array(photoPointSchema)),
    palaces: z.record(z.enum(PALACES), photoPointSchema),
  }),
});
export type PalmFacts = z.infer<typeof palmFactsSchema>;
