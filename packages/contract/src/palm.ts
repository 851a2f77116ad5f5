import { ELEMENTS, PALACES, PALM_LINES } from '@fsf/metaphysics';
import * as z from 'zod';
import { photoPointSchema } from './images';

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
  lines: z.object({
    heart: createLineSchema(['straight', 'curved']).optional(),
    head: createLineSchema(['level', 'sloping']).optional(),
    life: createLineSchema(['close', 'wide']).optional(),
    fate: createLineSchema(['upright', 'leaning']).optional(),
  }),
});

/** `MeasuredHand` of `@fsf/metaphysics`, with what the app draws over the photo. */
export const palmFactsSchema = z.object({
  side: z.enum(['left', 'right']),
  isOwnHand: z.boolean(),
  usesStoredTraits: z.boolean(),
  traits: handTraitsSchema,
  kuaPalace: z.enum(PALACES).optional(),
  correctionCount: z.int(),
  overlay: z.object({
    aspectRatio: z.number(),
    lines: z.partialRecord(z.enum(PALM_LINES), z.array(photoPointSchema)),
    palaces: z.record(z.enum(PALACES), photoPointSchema),
  }),
});
export type PalmFacts = z.infer<typeof palmFactsSchema>;
