import { isDeviceWritable } from '@fsf/contract/records';
import { SYNC_LIMITS } from '@fsf/contract/limits';
import type { SyncChange, SyncRequest, SyncResponse } from '@fsf/contract/sync';

import type { SqlDatabase } from '../device/device';
import type { Database } from './database';

interface SyncStateRow {
  userId: string;
  deviceId: string;
  epoch: string | null;
  cursor: number;
}

type OutboxRow = Omit<SyncChange, 'data'> & { data: string | null; byteCount: number };

const SELECT_STATE =
  'SELECT user_id AS userId, device_id AS deviceId, epoch, cursor FROM sync_state';
const RANDOM_DEVICE_ID = 'lower(hex(randomblob(16)))';

export async function findOwnerId(database: Database): Promise<string | undefined> {
  const [state] = await database.query<SyncStateRow>(SELECT_STATE);
  return state?.userId;
}

export async function countUnsentEdits(database: Database): Promise<number> {
  return (await database.query('SELECT edit FROM records WHERE edit IS NOT NULL')).length;
}

export async function setOwner(database: Database, userId: string): Promise<void> {
  await database.query(
    `INSERT INTO sync_state (user_id, device_id) VALUES (?, ${RANDOM_DEVICE_ID})`,
    [userId],
  );
}

/**
 * A database restored from a phone backup repeats edit numbers, which the server would ignore
 * under the same device id. Resolves to false while the outbox still needs that id for replays.
 */
export async function rotateDeviceId(database: Database): Promise<boolean> {
  const updatedRows = await database.query(
    `UPDATE sync_state SET device_id = ${RANDOM_DEVICE_ID}
     WHERE NOT EXISTS (SELECT 1 FROM records WHERE edit IS NOT NULL) RETURNING device_id`,
  );
  return updatedRows.length > 0;
}

/** Until the id rotates, this keeps new edits above every number used since such a backup. */
export async function advanceEditCounter(database: Database): Promise<void> {
  await database.query('UPDATE sync_state SET last_edit = max(last_edit, ?)', [Date.now()]);
}

export function deleteOwnerAndRecords(database: Database): Promise<void> {
  return database.runTransaction((transaction) =>
    transaction.execAsync('DELETE FROM records; DELETE FROM sync_state; DELETE FROM holidays;'),
  );
}

/** The next request, with the oldest unsent edits. Undefined when no account owns the database. */
export function createSyncRequest(database: Database): Promise<SyncRequest | undefined> {
  return database.runTransaction(async (transaction) => {
    const [state] = await transaction.getAllAsync<SyncStateRow>(SELECT_STATE, []);
    if (!state) return undefined;

    const outbox = await transaction.getAllAsync<OutboxRow>(
      `SELECT kind, id, data, edit, total(length(CAST(data AS BLOB))) OVER (ORDER BY edit) AS byteCount
       FROM records WHERE edit IS NOT NULL ORDER BY edit LIMIT ?`,
      [SYNC_LIMITS.changesPerRequest],
    );
    const changes = outbox
      .filter((row) => row.byteCount <= SYNC_LIMITS.bytesPerPage)
      .map(({ kind, id, edit, data }) => ({
        kind,
        id,
        edit,
        data: JSON.parse(data ?? 'null') as unknown,
      }));
    return {
      deviceId: state.deviceId,
      epoch: state.epoch,
      cursor: state.cursor,
      changes,
    };
  });
}

/** Commits the rows and the cursor together. */
export function applySyncResponse(
  database: Database,
  request: SyncRequest,
  response: SyncResponse,
) {
  return database.runTransaction(async (transaction) => {
    const { changes: updatedCount } = await transaction.runAsync(
      'UPDATE sync_state SET epoch = ?, cursor = ? WHERE device_id = ?',
      [response.epoch, response.cursor, request.deviceId],
    );
    const wasWipedMeanwhile = updatedCount === 0;
    if (wasWipedMeanwhile) return;

    const wasServerRestored = request.epoch && request.epoch !== response.epoch;
    if (wasServerRestored) {
      await queueWritableRows(transaction);
      return;
    }

    // A row edited since it was sent has a higher edit number, so it stays in the outbox.
    await transaction.runAsync(
      'UPDATE records SET edit = NULL WHERE edit IN (SELECT value FROM json_each(?))',
      [JSON.stringify(request.changes.map((change) => change.edit))],
    );
    await writeServerRows(transaction, response.rows);
  });
}

/** Stores the server's version of each row, except where this device holds an unsent edit. */
export async function writeServerRows(transaction: SqlDatabase, rows: SyncResponse['rows']) {
  await transaction.runAsync(
    `INSERT INTO records (kind, id, data)
     SELECT value ->> 'kind', value ->> 'id', value ->> 'data' FROM json_each(?)
     WHERE EXISTS (SELECT 1 FROM sync_state)
     ON CONFLICT DO UPDATE SET data = excluded.data WHERE edit IS NULL`,
    [JSON.stringify(rows)],
  );
}

/** Resends whatever a restored backup may lack: this device's records and deletions. */
async function queueWritableRows(transaction: SqlDatabase): Promise<void> {
  const rows = await transaction.getAllAsync<{
    rowId: number;
    kind: string;
    subkind: string | null;
    isTombstone: number;
  }>('SELECT rowid AS rowId, kind, subkind, data IS NULL AS isTombstone FROM records', []);
  const rowIds = rows
    .filter((row) => row.isTombstone || isDeviceWritable(row.kind, row.subkind))
    .map((row) => row.rowId);

  await transaction.runAsync(
    `UPDATE records SET edit = last_edit + queued.key + 1
     FROM sync_state, json_each(?) AS queued WHERE records.rowid = queued.value`,
    [JSON.stringify(rowIds)],
  );
  await transaction.runAsync('UPDATE sync_state SET last_edit = last_edit + ?', [rowIds.length]);
}
