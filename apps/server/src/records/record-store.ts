import type { Profile } from '@fsf/contract/profile';
import {
  PROFILE_ID,
  type RecordData,
  type RecordKind,
  type RecordWrite,
} from '@fsf/contract/records';
import { and, desc, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import * as z from 'zod';
import { getOnlyRow, type Queryable, type Transaction } from '../db/database';
import { accounts, records } from '../db/schema';
import { ApiError } from '../http/api-error';

const isFinalTombstone = sql`${records.data} is null and ${records.id} ~ ${z.regexes.guid.source}`;

/**
 * Stores each write under the account's next `seq`. A kind and id may appear only once in `writes`.
 * A deleted UUID stays deleted, but gets the new `seq` so that devices receive its tombstone again.
 */
export async function writeRecords(
  tx: Transaction,
  userId: string,
  writes: readonly RecordWrite[],
): Promise<void> {
  if (writes.length === 0) return;
  // A global sequence could commit out of order, and a cursor would then skip rows.
  const { lastSeq } = await tx
    .update(accounts)
    .set({ lastSeq: sql`${accounts.lastSeq} + ${writes.length}` })
    .where(eq(accounts.id, userId))
    .returning({ lastSeq: accounts.lastSeq })
    .then(getOnlyRow);
  const firstSeq = lastSeq - writes.length + 1;
  await tx
    .insert(records)
    .values(
      writes.map(({ kind, id, data }, index) => ({
        userId,
        kind,
        id,
        data,
        seq: firstSeq + index,
      })),
    )
    .onConflictDoUpdate({
      target: [records.userId, records.kind, records.id],
      set: {
        data: sql`case when ${isFinalTombstone} then null else excluded.data end`,
        seq: sql`excluded.seq`,
      },
    });
}

/** Records are validated when they are written, so reads assert their type. */
function selectData<Kind extends RecordKind>() {
  return sql<RecordData<Kind>>`${records.data}`;
}

function matchLiveRecords(userId: string, kind: RecordKind) {
  return and(eq(records.userId, userId), eq(records.kind, kind), isNotNull(records.data));
}

export async function findRecord<Kind extends RecordKind>(
  db: Queryable,
  userId: string,
  kind: Kind,
  id: string,
): Promise<RecordData<Kind> | undefined> {
  const rows: { data: RecordData<Kind> }[] = await db
    .select({ data: selectData<Kind>() })
    .from(records)
    .where(and(matchLiveRecords(userId, kind), eq(records.id, id)));
  return rows[0]?.data;
}

export async function isRecordDeleted(
  db: Queryable,
  userId: string,
  kind: RecordKind,
  id: string,
): Promise<boolean> {
  const isThisRecord = and(eq(records.userId, userId), eq(records.kind, kind), eq(records.id, id));
  return (await db.$count(records, and(isThisRecord, isNull(records.data)))) > 0;
}

/** Returns the most recently written first, without tombstones. */
export async function listRecords<Kind extends RecordKind>(
  db: Queryable,
  userId: string,
  kind: Kind,
  limit: number,
): Promise<{ id: string; data: RecordData<Kind> }[]> {
  return db
    .select({ id: records.id, data: selectData<Kind>() })
    .from(records)
    .where(matchLiveRecords(userId, kind))
    .orderBy(desc(records.seq))
    .limit(limit);
}

export async function getProfile(db: Queryable, userId: string): Promise<Profile> {
  const profile = await findRecord(db, userId, 'profile', PROFILE_ID);
  if (!profile) throw new ApiError('profile_required');
  return profile;
}
