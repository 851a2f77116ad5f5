import { facingDegreesSchema, floorPlanSchema, periodYearSchema } from '@fsf/contract/floor-plan';
import { RECORD_SCHEMAS } from '@fsf/contract/records';
import * as z from 'zod';

/** A blank field parses as undefined. Keypads in many regions type a decimal comma. */
const numberTextSchema = z
  .string()
  .trim()
  .transform((text) => (text === '' ? undefined : Number(text.replace(',', '.'))));

export function createFacingFormSchema(currentYear: number) {
  return z.object({
    name: RECORD_SCHEMAS.home.shape.name,
    facing: floorPlanSchema.shape.facing.extend({
      degrees: numberTextSchema.pipe(facingDegreesSchema),
    }),
    periodYear: numberTextSchema.pipe(
      periodYearSchema
        .refine((year) => year <= currentYear + 1, 'That year is too far in the future.')
        .optional(),
    ),
    periodBasis: floorPlanSchema.shape.periodBasis,
  });
}

type FacingFormSchema = ReturnType<typeof createFacingFormSchema>;
export type FacingFormInput = z.input<FacingFormSchema>;
export type FacingFormOutput = z.output<FacingFormSchema>;
