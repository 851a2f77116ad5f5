import * as z from 'zod';

export type PhotoKind = 'palm' | 'room';

/** The multipart field of `POST /images`. */
export const IMAGE_FIELD_NAME = 'file';
export const MAX_IMAGE_BYTES = 4 * 1024 * 1024;
/** Uploads of one account that no reading uses. Each is deleted after a day. */
export const MAX_UNUSED_IMAGES = 250;
/** Free corrections of one photo's reading. */
export const MAX_CORRECTIONS = 3;

export const imageRefSchema = z.uuid().lowercase();
export const uploadResponseSchema = z.object({ id: imageRefSchema });

/** Why a photo could not be read. A `no_subject` response without one shows another subject. */
export const retakeReasonSchema = z.enum([
  'too_dark',
  'blurred',
  'back_of_hand',
  'hand_not_open',
  'too_far',
  'lines_unclear',
]);
export type RetakeReason = z.infer<typeof retakeReasonSchema>;

/** Coordinates are fractions of the photo's width and height, from its top left corner. */
export const photoPointSchema = z.object({ x: z.number(), y: z.number() });
export type PhotoPoint = z.infer<typeof photoPointSchema>;

export const photoBoxSchema = photoPointSchema.extend({ width: z.number(), height: z.number() });
