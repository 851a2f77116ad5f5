import type { RecordData, RecordKind } from '@fsf/contract/records';
import { sql } from 'drizzle-orm';
import { createBatchLoader } from '../db/batch-loader';
import type { Database } from '../db/database';
import { records } from '../db/schema';

type RecordKey = Pick<typeof records.$inferSelect, 'userId' | 'kind' | 'id'>;

interface RecordVersion<Kind extends RecordKind> {
  data: RecordData<Kind> | null;
  seq: number;
}

/** A prepared, batched read for hot routes. Unlike `findRecord` it also returns tombstones. */
export function prepareLoadRecord(db: Database) {
  const recordsQuery = db
    .select()
    .from(records)
    .where(
      sql`(${records.userId}, ${records.kind}, ${records.id}) in (select * from unnest(
        ${sql.placeholder('userIds')}::uuid[],
        ${sql.placeholder('kinds')}::text[],
        ${sql.placeholder('ids')}::text[]))`,
    )
    .prepare('find_records');
  const loader = createBatchLoader(
    (keys: readonly RecordKey[]) =>
      recordsQuery.execute({
        userIds: keys.map((key) => key.userId),
        kinds: keys.map((key) => key.kind),
        ids: keys.map((key) => key.id),
      }),
    (row, key) => row.userId === key.userId && row.kind === key.kind && row.id === key.id,
  );

  return <Kind extends RecordKind>(userId: string, kind: Kind, id: string) =>
    loader.load({ userId, kind, id }) as Promise<RecordVersion<Kind> | undefined>;
}
