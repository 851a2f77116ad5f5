import {
  addMonths,
  DATE_ACTIVITIES,
  isAlmanacDate,
  isValidDay,
  MAX_SEARCH_MONTHS,
  WEEKDAYS,
  type CalendarDay,
} from '@fsf/metaphysics';
import * as z from 'zod';

const almanacDateSchema = z
  .string()
  .refine(isValidDay, { error: 'Enter a real date.', abort: true })
  .refine(isAlmanacDate, 'The almanac covers the years 1900 to 2100.');

export const rangeSchema = z
  .object({ from: almanacDateSchema, to: almanacDateSchema })
  .refine(({ from, to }) => to >= from, {
    path: ['to'],
    error: 'The last day can’t be before the first.',
  })
  .refine(({ from, to }) => to <= addMonths(from, MAX_SEARCH_MONTHS), {
    path: ['to'],
    error: 'Search up to two years at a time.',
  });
export type SearchRange = z.infer<typeof rangeSchema>;

export function createRangeFormSchema(today: CalendarDay) {
  return rangeSchema.refine(({ from }) => from >= today, {
    path: ['from'],
    error: 'Choose today or a later date.',
  });
}

export const dateSchema = z.object({ date: almanacDateSchema });

// Route parameters are strings, and lists in them are comma-separated.

const listParamSchema = z
  .string()
  .default('')
  .transform((text) => text.split(',').filter(Boolean));

export const conditionParamsSchema = z.object({
  activity: z.enum(DATE_ACTIVITIES),
  personIds: listParamSchema,
  /** Empty allows every weekday. */
  weekdays: listParamSchema.pipe(z.array(z.enum(WEEKDAYS))),
  avoidGhostMonth: z.stringbool().default(false),
  homeId: z.string().default(''),
});
export type SearchConditions = z.infer<typeof conditionParamsSchema>;

export function toRouteParams(
  values: Partial<SearchConditions & SearchRange & { date: CalendarDay }>,
): Record<string, string> {
  return Object.fromEntries(Object.entries(values).map(([key, value]) => [key, String(value)]));
}
