import {
  RECORD_SCHEMAS,
  type RecordData,
  type RecordKind,
  type RecordWrite,
} from '@fsf/contract/records';

import type { SqlDatabase, SqlValue } from '../device/device';
import type { Database } from './database';

export interface StoredRecord<Kind extends RecordKind> {
  id: string;
  data: RecordData<Kind>;
}

export interface PageCursor {
  createdAt: string;
  id: string;
}

export interface RecordPage<Kind extends RecordKind> {
  records: StoredRecord<Kind>[];
  nextCursor: PageCursor | undefined;
}

interface ListOptions {
  /** Matches `data.kind`, such as `spread` among readings. */
  subkind?: string;
  before?: PageCursor;
  limit?: number;
}

const NO_LIMIT = -1;
const SELECT_RECORD = 'SELECT data FROM records WHERE kind = ? AND id = ? AND data IS NOT NULL';

export type RecordStore = ReturnType<typeof createRecordStore>;

/** Reads and edits the mirrored records. `onEdit` runs after each committed write. */
export function createRecordStore(database: Database, onEdit: (kind: RecordKind) => Promise<void>) {
  /** Newest first. */
  async function listRecords<Kind extends RecordKind>(
    kind: Kind,
    { subkind, before, limit = NO_LIMIT }: ListOptions = {},
  ): Promise<RecordPage<Kind>> {
    const conditions = ['kind = ?', 'data IS NOT NULL'];
    const params: SqlValue[] = [kind];
    if (subkind) {
      conditions.push('subkind = ?');
      params.push(subkind);
    }
    if (before) {
      conditions.push('(created_at, id) < (?, ?)');
      params.push(before.createdAt, before.id);
    }
    const rows = await database.query<PageCursor & { data: string }>(
      `SELECT id, data, created_at AS createdAt FROM records WHERE ${conditions.join(' AND ')}
       ORDER BY created_at DESC, id DESC LIMIT ?`,
      [...params, limit],
    );
    const lastRow = rows[limit - 1];
    return {
      records: rows.flatMap((row) => {
        const data = parseRecordData(kind, row.data);
        return data ? [{ id: row.id, data }] : [];
      }),
      nextCursor: lastRow && { createdAt: lastRow.createdAt, id: lastRow.id },
    };
  }

  async function findRecord<Kind extends RecordKind>(kind: Kind, id: string) {
    const [row] = await database.query<{ data: string }>(SELECT_RECORD, [kind, id]);
    return row ? parseRecordData(kind, row.data) : null;
  }

  /** Commits all of `writes` or none, so an app that is killed never leaves half an edit. */
  async function writeRecords(writes: RecordWrite[]): Promise<void> {
    await database.runTransaction(async (transaction) => {
      for (const write of writes) await writeEdit(transaction, write);
    });
    for (const kind of new Set(writes.map((write) => write.kind))) await onEdit(kind);
  }

  function saveRecord<Kind extends RecordKind>(kind: Kind, id: string, data: RecordData<Kind>) {
    // TypeScript cannot match a generic `kind` to its member of the union.
    return writeRecords([{ kind, id, data } as RecordWrite]);
  }

  function deleteRecord(kind: RecordKind, id: string) {
    return writeRecords([{ kind, id, data: null }]);
  }

  return { listRecords, findRecord, writeRecords, saveRecord, deleteRecord };
}

async function serializeWrite(transaction: SqlDatabase, { kind, id, data }: RecordWrite) {
  if (data === null) return null;
  const [row] = await transaction.getAllAsync<{ data: string }>(SELECT_RECORD, [kind, id]);
  const unknownFields = row && getUnknownFields(kind, row.data);
  return JSON.stringify({ ...unknownFields, ...RECORD_SCHEMAS[kind].parse(data) });
}

async function writeEdit(transaction: SqlDatabase, write: RecordWrite) {
  const { kind, id } = write;
  const json = await serializeWrite(transaction, write);
  await transaction.runAsync('UPDATE sync_state SET last_edit = last_edit + 1', []);
  const { changes } = await transaction.runAsync(
    'REPLACE INTO records (kind, id, data, edit) SELECT ?, ?, ?, last_edit FROM sync_state',
    [kind, id, json],
  );
  if (changes === 0) throw new Error(`Cannot write a ${kind} record: no account owns the database`);
}

/** Returns null for data that only a newer app version can read. Its row stays stored. */
function parseRecordData<Kind extends RecordKind>(kind: Kind, json: string) {
  const result = RECORD_SCHEMAS[kind].safeParse(JSON.parse(json));
  return result.success ? (result.data as RecordData<Kind>) : null;
}

/** The fields that a newer app version added to a record, which an edit must preserve. */
function getUnknownFields(kind: RecordKind, json: string): object {
  const knownFields = parseRecordData(kind, json);
  if (!knownFields) return {};
  const storedFields = Object.entries(JSON.parse(json) as object);
  return Object.fromEntries(storedFields.filter(([name]) => !(name in knownFields)));
}
