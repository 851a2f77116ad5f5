import * as z from 'zod';

// With the `u` flag the surrogate range matches only unpaired halves.
const LONE_SURROGATE = /[\ud800-\udfff]/u;

/** PostgreSQL rejects NUL in text, and both NUL and lone surrogates in jsonb. */
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && !LONE_SURROGATE.test(text);
}

/** Counts code points, so that an emoji outside the Basic Multilingual Plane counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/**
 * A trimmed text field of at most `maxLength` characters.
 * It is required when `emptyMessage` is given, and may be empty otherwise.
 */
export function createTextSchema(maxLength: number, emptyMessage?: string) {
  return z
    .string(emptyMessage)
    .trim()
    .min(emptyMessage === undefined ? 0 : 1, emptyMessage)
    .refine(
      (text) => text.length <= maxLength * 2 && countCharacters(text) <= maxLength,
      `Use ${maxLength} characters or fewer.`,
    )
    .refine(isStorableText, 'This has a character that can’t be saved. Try typing it again.');
}

/** A machine identifier, such as a spread, crystal or product id. */
export const identifierSchema = z.string().regex(/^[\w.-]{1,64}$/);

export const recordIdSchema = z.string().regex(/^[\w.:-]{1,200}$/);

/** A calendar day, `YYYY-MM-DD`. */
export const daySchema = z.iso.date({
  error: ({ input }) =>
    /^\d{1,3}-/.test(String(input)) ? 'Enter all four digits of the year.' : 'Enter a real date.',
});

/** A wall-clock time, `HH:mm`. */
export const timeSchema = z.iso.time({ precision: -1, error: 'Enter a time from 00:00 to 23:59.' });

export const timestampSchema = z.iso.datetime();
