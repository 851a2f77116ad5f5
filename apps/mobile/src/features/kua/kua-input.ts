import { genderSchema } from '@fsf/contract/profile';
import {
  KUA_YEAR_RANGE,
  getChineseYear,
  parseDay,
  type CalendarDay,
  type Gender,
} from '@fsf/metaphysics';
import * as z from 'zod';

const kuaInputSchema = z.object({
  birthYear: z
    .string()
    .trim()
    .regex(/^\d{4}$/, { error: 'Enter the year with four digits, such as 1986.', abort: true }),
  gender: genderSchema,
  isBeforeSpring: z.boolean(),
});

export type KuaInput = z.infer<typeof kuaInputSchema>;

export function getKuaYear({ birthYear, isBeforeSpring }: KuaInput): number {
  return Number(birthYear) - (isBeforeSpring ? 1 : 0);
}

export function createKuaInputSchema(today: CalendarDay) {
  return kuaInputSchema
    .refine((input) => getKuaYear(input) >= KUA_YEAR_RANGE.min, {
      path: ['birthYear'],
      error: 'The formula covers births from 4 February 1900.',
    })
    .refine(
      (input) =>
        getKuaYear(input) <= getChineseYear(today) &&
        Number(input.birthYear) <= parseDay(today).year,
      {
        path: ['birthYear'],
        error: 'That birth would be in the future.',
      },
    );
}

export function createKuaInput({
  birthDate,
  gender,
}: {
  birthDate: CalendarDay;
  gender: Gender;
}): KuaInput {
  const { year } = parseDay(birthDate);
  return { birthYear: String(year), gender, isBeforeSpring: getChineseYear(birthDate) < year };
}
