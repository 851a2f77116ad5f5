import { SYNC_LIMITS } from '@fsf/contract/limits';
import { isRecordKind, type RecordWrite } from '@fsf/contract/records';
import type { SyncChange, SyncRejection, SyncRow } from '@fsf/contract/sync';
import { isStorableText } from '@fsf/contract/text';
import { and, eq, inArray } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../db/database';
import { accounts, devices, records } from '../db/schema';
import { validateChange } from './change-validation';
import { deleteOrphanedHomeRecords, isHomeChange } from './home-records';
import { writeRecords } from './record-store';

const ACCOUNT_FULL_MESSAGE = 'This account has reached its limit of saved items.';

const getRowKey = ({ kind, id }: Pick<SyncRow, 'kind' | 'id'>) => `${kind}/${id}`;

async function getStoredVersions(
  tx: Transaction,
  userId: string,
  changes: SyncChange[],
): Promise<Map<string, RecordWrite>> {
  const kinds = [...new Set(changes.map((change) => change.kind))].filter(isRecordKind);
  const ids = changes.map((change) => change.id).filter(isStorableText);
  const rows = await tx
    .select({ kind: records.kind, id: records.id, data: records.data })
    .from(records)
    .where(and(eq(records.userId, userId), inArray(records.kind, kinds), inArray(records.id, ids)));
  return new Map(rows.map((row) => [getRowKey(row), row as RecordWrite]));
}

async function getPushState(tx: Transaction, userId: string, deviceId: string) {
  const { lastSeq, lastEdit } = await tx
    .select({ lastSeq: accounts.lastSeq, lastEdit: devices.lastEdit })
    .from(accounts)
    .leftJoin(devices, and(eq(devices.userId, accounts.id), eq(devices.deviceId, deviceId)))
    .where(eq(accounts.id, userId))
    .then(getOnlyRow);
  // `lastSeq` is an upper bound of the row count, so only an account near the limit is counted.
  const isNearLimit = lastSeq + SYNC_LIMITS.changesPerRequest > SYNC_LIMITS.recordsPerAccount;
  const rowCount = isNearLimit ? await tx.$count(records, eq(records.userId, userId)) : lastSeq;
  return { lastEdit: lastEdit ?? 0, freeRowCount: SYNC_LIMITS.recordsPerAccount - rowCount };
}

/**
 * Applies a device's changes; the last to arrive wins. A replayed or rejected change writes the
 * stored version again, whose new `seq` sends it back to the device. Needs the account lock.
 */
export async function pushChanges(
  tx: Transaction,
  userId: string,
  deviceId: string,
  changes: SyncChange[],
): Promise<SyncRejection[]> {
  const { lastEdit, freeRowCount } = await getPushState(tx, userId, deviceId);
  const storedVersions = await getStoredVersions(tx, userId, changes);
  const writes = new Map<string, RecordWrite>();
  const rejected: SyncRejection[] = [];
  let newRowCount = 0;

  for (const change of changes.toSorted((first, second) => first.edit - second.edit)) {
    const { kind, id, edit } = change;
    const rowKey = getRowKey(change);
    const current = writes.get(rowKey) ?? storedVersions.get(rowKey);
    const verdict =
      current || newRowCount < freeRowCount
        ? validateChange(change)
        : { message: ACCOUNT_FULL_MESSAGE };
    if ('message' in verdict) rejected.push({ kind, id, edit, message: verdict.message });

    const write = 'write' in verdict && edit > lastEdit ? verdict.write : current;
    if (write) writes.set(rowKey, write);
    if (write && !current) newRowCount += 1;
  }

  await writeRecords(tx, userId, [...writes.values()]);
  if (changes.some(isHomeChange)) await deleteOrphanedHomeRecords(tx, userId);
  const device = { lastEdit: Math.max(lastEdit, ...changes.map((change) => change.edit)) };
  await tx
    .insert(devices)
    .values({ userId, deviceId, ...device })
    .onConflictDoUpdate({ target: [devices.userId, devices.deviceId], set: device });
  return rejected;
}
