import { SYNC_LIMITS } from '@fsf/contract/limits';
import { PROFILE_ID } from '@fsf/contract/records';
import type { SyncResponse, SyncRow } from '@fsf/contract/sync';
import { and, eq, getTableColumns, gt, lt, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { accounts, records } from '../db/schema';
import { ApiError } from '../http/api-error';
import { findRecord } from './record-store';

type Page = Pick<SyncResponse, 'rows' | 'cursor' | 'more' | 'latestCursor'>;

export function preparePullRows(db: Database) {
  const lastSeqQuery = db
    .select({ lastSeq: accounts.lastSeq })
    .from(accounts)
    .where(eq(accounts.id, sql.placeholder('userId')))
    .prepare('find_last_seq');
  // The stored size is known without reading the data. Compression makes it an underestimate.
  const precedingBytes = sql<number>`coalesce(sum(pg_column_size(${records.data})) over (
    order by ${records.seq} rows between unbounded preceding and 1 preceding), 0)`;
  const nextRows = db
    .select({ ...getTableColumns(records), precedingBytes: precedingBytes.as('preceding_bytes') })
    .from(records)
    .where(
      and(
        eq(records.userId, sql.placeholder('userId')),
        gt(records.seq, sql.placeholder('cursor')),
      ),
    )
    .orderBy(records.seq)
    .limit(SYNC_LIMITS.rowsPerResponse)
    .as('next_rows');
  const pageQuery = db
    .select({ kind: nextRows.kind, id: nextRows.id, data: nextRows.data, seq: nextRows.seq })
    .from(nextRows)
    .where(lt(nextRows.precedingBytes, SYNC_LIMITS.bytesPerPage))
    .orderBy(nextRows.seq)
    .prepare('list_records_after_cursor');

  return async function pullRows(userId: string, requestCursor: number): Promise<Page> {
    const [account] = await lastSeqQuery.execute({ userId });
    if (!account) throw new ApiError('account_deleted');
    const { lastSeq } = account;
    if (requestCursor === lastSeq)
      return { rows: [], cursor: lastSeq, more: false, latestCursor: lastSeq };

    // A cursor beyond `lastSeq` would skip every later write, so the pull starts again.
    const startCursor = requestCursor > lastSeq ? 0 : requestCursor;
    const page = await pageQuery.execute({ userId, cursor: startCursor });
    const rows: SyncRow[] = page.map(({ kind, id, data }) => ({ kind, id, data }));
    const cursor = page.at(-1)?.seq ?? lastSeq;
    const more = cursor < lastSeq;

    if (startCursor === 0 && more && !rows.some((row) => row.kind === 'profile')) {
      const profile = await findRecord(db, userId, 'profile', PROFILE_ID);
      if (profile) rows.push({ kind: 'profile', id: PROFILE_ID, data: profile });
    }
    return { rows, cursor, more, latestCursor: Math.max(cursor, lastSeq) };
  };
}
