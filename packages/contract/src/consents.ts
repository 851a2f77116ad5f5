import * as z from 'zod';

/** `ai`: send data to the outside AI provider. `palm`: measure a hand in a photo. */
export const CONSENT_KINDS = ['ai', 'palm'] as const;
export type ConsentKind = (typeof CONSENT_KINDS)[number];

const consentStatusSchema = z.enum(['granted', 'declined', 'unasked']);

/** `PUT /consents/:kind` */
export const consentRequestSchema = z.object({ granted: z.boolean() });

/** The response of `GET /consents` and `PUT /consents/:kind`. */
export const consentsResponseSchema = z.object({
  ai: consentStatusSchema,
  palm: consentStatusSchema,
});
export type ConsentsResponse = z.infer<typeof consentsResponseSchema>;
