import { roomInputsSchema } from '@fsf/contract/room';
import * as z from 'zod';

/** An empty field means no facing, whereas "0" is north. */
export const facingFieldSchema = z
  .string()
  .transform((text) => (text.trim() === '' ? undefined : Number(text)))
  .pipe(roomInputsSchema.shape.facing);

export const roomFormSchema = z.object({
  roomType: roomInputsSchema.shape.roomType,
  facing: facingFieldSchema,
});
