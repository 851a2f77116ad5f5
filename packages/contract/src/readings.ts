import { GENDERS } from '@fsf/metaphysics';
import * as z from 'zod';
import { imageRefSchema, retakeReasonSchema } from './images';
import { TEXT_LIMITS } from './limits';
import { palmFactsSchema, palmInputsSchema } from './palm';
import { roomFactsSchema, roomInputsSchema } from './room';
import { readingBaseSchema, sectionSchema } from './sections';
import { createTextSchema, daySchema, identifierSchema, timestampSchema } from './text';

const cardNumbersSchema = z.array(z.int().min(1).max(64)).min(1).max(10);

export const spreadInputsSchema = z.strictObject({
  question: createTextSchema(TEXT_LIMITS.question).optional(),
});

export const dailyReadingSchema = z.object({
  date: daySchema,
  /** `birthDate` and `gender` identify the chart. If the profile differs, the reading is stale. */
  birthDate: daySchema,
  gender: z.enum(GENDERS),
  headline: z.string(),
  forecast: z.string(),
  auraColor: z.string(),
  /** Ids of `LUCKY_ITEMS` in `@fsf/lore`. */
  luckyItems: z.array(z.string()).length(3),
  tipTitle: z.string(),
  tip: z.string(),
  createdAt: timestampSchema,
});
export type DailyReading = z.infer<typeof dailyReadingSchema>;

export const readingSchema = z.discriminatedUnion('kind', [
  readingBaseSchema.extend({
    kind: z.literal('daily_card'),
    date: daySchema,
    cardNumbers: cardNumbersSchema.length(1),
  }),
  readingBaseSchema.extend({
    kind: z.literal('compat'),
    personId: z.uuid(),
    personName: createTextSchema(TEXT_LIMITS.name),
    score: z.int().min(0).max(100),
  }),
  readingBaseSchema.extend({
    kind: z.literal('spread'),
    spreadId: identifierSchema,
    cardNumbers: cardNumbersSchema,
    inputs: spreadInputsSchema,
  }),
  readingBaseSchema.extend({
    kind: z.literal('palm'),
    imageRef: imageRefSchema,
    inputs: palmInputsSchema,
    facts: palmFactsSchema.optional(),
  }),
  readingBaseSchema.extend({
    kind: z.literal('room'),
    imageRef: imageRefSchema,
    inputs: roomInputsSchema,
    facts: roomFactsSchema.optional(),
  }),
  readingBaseSchema.extend({ kind: z.literal('chat_summary') }),
]);
export type Reading = z.infer<typeof readingSchema>;
export type ReadingOfKind<Kind extends Reading['kind']> = Extract<Reading, { kind: Kind }>;

const emptyInputsSchema = z.strictObject({}).default({});

/** `POST /reading`, with the optional headers `Idempotency-Key` and `Local-Date`. */
export const readingRequestSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('daily'), inputs: emptyInputsSchema }),
  z.object({
    kind: z.literal('spread'),
    spreadId: identifierSchema,
    /** The server draws when this is absent. */
    cardNumbers: cardNumbersSchema.optional(),
    inputs: spreadInputsSchema.default({}),
  }),
  z.object({
    kind: z.literal('palm'),
    imageRef: imageRefSchema,
    inputs: palmInputsSchema.prefault({}),
  }),
  z.object({ kind: z.literal('room'), imageRef: imageRefSchema, inputs: roomInputsSchema }),
  z.object({ kind: z.literal('chat_summary'), inputs: emptyInputsSchema }),
]);
export type ReadingRequest = z.infer<typeof readingRequestSchema>;

export const readingResponseSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('done'),
    resultText: z.string(),
    sections: z.array(sectionSchema),
    /** The stored record with the reading's facts, as the next sync will also deliver it. */
    record: z.discriminatedUnion('kind', [
      z.object({ kind: z.literal('dailyReading'), id: z.string(), data: dailyReadingSchema }),
      z.object({ kind: z.literal('reading'), id: z.string(), data: readingSchema }),
    ]),
  }),
  z.object({ status: z.literal('no_subject'), reason: retakeReasonSchema.optional() }),
  /** The first request with this idempotency key is still running. */
  z.object({ status: z.literal('pending') }),
  z.object({ status: z.literal('failed') }),
]);
export type ReadingResponse = z.infer<typeof readingResponseSchema>;
