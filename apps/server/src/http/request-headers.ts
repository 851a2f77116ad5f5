import { createHash, randomUUID } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { ApiError } from './api-error';

const HOUR_MS = 3_600_000;
const EARLIEST_UTC_OFFSET_HOURS = -12;
const LATEST_UTC_OFFSET_HOURS = 14;

export const localDateHeadersSchema = z.looseObject({
  'local-date': z.string().optional().describe('The seeker’s day, YYYY-MM-DD. Defaults to UTC’s.'),
});

export const generationHeadersSchema = localDateHeadersSchema.extend({
  'idempotency-key': z
    .string()
    .min(1)
    .max(255)
    .optional()
    .describe('A UUID. A repeated key returns the first result and is never charged again.'),
});

function getDateAtOffset(utcOffsetHours: number): string {
  return new Date(Date.now() + utcOffsetHours * HOUR_MS).toISOString().slice(0, 10);
}

export const getUtcDate = () => getDateAtOffset(0);

/** The latest date that is current in any time zone. */
export const getLatestDate = () => getDateAtOffset(LATEST_UTC_OFFSET_HOURS);

/** Returns `Local-Date`, UTC's date if it is absent, or undefined if it is current in no zone. */
export function findLocalDate({ headers }: Pick<FastifyRequest, 'headers'>): string | undefined {
  const header = headers['local-date'];
  if (header === undefined) return getUtcDate();
  return [0, EARLIEST_UTC_OFFSET_HOURS, LATEST_UTC_OFFSET_HOURS]
    .map(getDateAtOffset)
    .find((date) => date === header);
}

export function getLocalDate(request: Pick<FastifyRequest, 'headers'>): string {
  const date = findLocalDate(request);
  if (date === undefined) throw new ApiError('invalid_local_date');
  return date;
}

/** Returns `Idempotency-Key` as a UUID, since it becomes a record id. Other keys are hashed. */
export function getIdempotencyKey({ headers }: Pick<FastifyRequest, 'headers'>): string {
  const key = headers['idempotency-key'];
  if (typeof key !== 'string') return randomUUID();
  if (z.regexes.uuid().test(key)) return key;
  const digest = createHash('sha256').update(key).digest('hex');
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
