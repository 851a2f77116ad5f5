import * as z from 'zod';
import { createTextSchema, identifierSchema, timestampSchema } from './text';

export const sectionSchema = z.object({
  key: identifierSchema,
  title: createTextSchema(160),
  text: createTextSchema(6000, 'A section needs text.'),
});
export type Section = z.infer<typeof sectionSchema>;

/** The fields of every `reading` record. Each kind extends it with `kind` and its facts. */
export const readingBaseSchema = z.object({
  status: z.enum(['pending', 'done', 'failed']),
  /** Empty unless `status` is `done`. */
  sections: z.array(sectionSchema).max(32),
  /** The end of a pending reading's lease. After it, the reading counts as failed. */
  pendingUntil: timestampSchema.optional(),
  createdAt: timestampSchema,
});
export type ReadingBase = z.infer<typeof readingBaseSchema>;
