import * as z from 'zod';
import { SYNC_LIMITS } from './limits';
import { isStorableText } from './text';

// `kind`, `id` and `data` are validated per row, so that one invalid row does not fail the batch.
const syncRowSchema = z.object({
  kind: z.string().max(64),
  id: z.string().max(256),
  /** Null is a tombstone. */
  data: z.unknown(),
});
export type SyncRow = z.infer<typeof syncRowSchema>;

const syncChangeSchema = syncRowSchema.extend({
  /** The device's edit number, which only rises for the lifetime of its `deviceId`. */
  edit: z.int().positive(),
});
export type SyncChange = z.infer<typeof syncChangeSchema>;

export const syncRequestSchema = z.object({
  deviceId: z.string().min(1).max(128).refine(isStorableText),
  /** The epoch of the previous response. Absent on the first pull. */
  epoch: z.string().max(64).nullish(),
  cursor: z.int().nonnegative(),
  changes: z.array(syncChangeSchema).max(SYNC_LIMITS.changesPerRequest),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const syncRejectionSchema = syncChangeSchema.omit({ data: true }).extend({ message: z.string() });
export type SyncRejection = z.infer<typeof syncRejectionSchema>;

/**
 * If the request's epoch is stale, the server applies no change and answers with the new epoch,
 * no rows, cursor 0 and `more: true`. The device then queues every row that it may write.
 */
export const syncResponseSchema = z.object({
  /** In write order. The first page also carries the profile, so that the app can open early. */
  rows: z.array(syncRowSchema),
  /** The server's version of a rejected row, if it has one, is delivered again through `rows`. */
  rejected: z.array(syncRejectionSchema),
  epoch: z.string(),
  cursor: z.int(),
  more: z.boolean(),
  /** The cursor at which the pull ends: `cursor / latestCursor` is its progress. */
  latestCursor: z.int(),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;
