import { sessionResponseSchema, type SessionResponse } from '@fsf/contract/auth';
import { PROFILE_ID } from '@fsf/contract/records';

import { parseCachedValue } from './cache-store';
import type { Client } from './client-context';
import { prefetchTodayRecords } from './record-queries';
import type { Session } from './session';
import { countUnsentEdits, deleteOwnerAndRecords, findOwnerId, setOwner } from './sync-store';

const SIGN_OUT_TIMEOUT_MS = 3000;

/** Replaces the stored session from the start of a sign-out or deletion until the wipe is done. */
const WIPE_PENDING = 'wipePending';

/** Resumes the session that the last launch stored, or finishes the wipe that it began. */
export async function restoreSession(client: Client): Promise<void> {
  const storedSession = await client.device.sessionStorage.read();
  if (storedSession === WIPE_PENDING) return endSession(client, null);

  const account = parseCachedValue(storedSession, sessionResponseSchema);
  if (account) await startSession(client, account);
}

/** Unsent edits that signing in as `userId` would discard, because another account made them. */
export async function countOtherAccountEdits(
  { database }: Client,
  userId: string,
): Promise<number> {
  return (await findOwnerId(database)) === userId ? 0 : countUnsentEdits(database);
}

export async function startSession(client: Client, account: SessionResponse): Promise<void> {
  const { database, device, queryClient, records, session, sync } = client;
  if ((await findOwnerId(database)) !== account.userId) {
    await wipeLocalData(client);
    await setOwner(database, account.userId);
  }
  await device.sessionStorage.write(JSON.stringify(account));
  const [profile] = await Promise.all([
    records.findRecord('profile', PROFILE_ID),
    prefetchTodayRecords(queryClient, records),
  ]);
  sync.resetState();
  Object.assign(session, { account, profile, endReason: null } satisfies Session);
}

/** Tries to push the outbox, and resolves to the number of edits that remain unsent. */
export async function flushEdits({ database, sync }: Client): Promise<number> {
  await Promise.allSettled([sync.pushEdits()]);
  return countUnsentEdits(database);
}

export async function signOut(client: Client): Promise<void> {
  await client.device.sessionStorage.write(WIPE_PENDING);
  // Offline, the token cannot be revoked. It is erased here and expires on the server.
  await Promise.allSettled([
    client.api.request('/auth/sign-out', { method: 'POST', timeoutMs: SIGN_OUT_TIMEOUT_MS }),
  ]);
  await endSession(client, null);
}

export async function deleteAccount(client: Client): Promise<void> {
  await client.api.request('/account', { method: 'DELETE' });
  await endSession(client, 'deleted');
}

/** An expired session keeps the local data, so that unsent edits survive until the next sign-in. */
export async function endSession(client: Client, endReason: Session['endReason']): Promise<void> {
  Object.assign(client.session, { account: null, profile: null, endReason } satisfies Session);
  if (endReason !== 'expired') {
    await client.device.sessionStorage.write(WIPE_PENDING);
    await wipeLocalData(client);
  }
  await client.device.sessionStorage.clear();
}

async function wipeLocalData({ cache, database, device, queryClient }: Client): Promise<void> {
  await deleteOwnerAndRecords(database);
  await cache.deleteAllValues();
  queryClient.clear();
  device.sharing.deleteSharedFiles?.();
  device.photos.deletePickedPhotos();
  await device.photos.cache.retainOnly([]);
  await device.reminders?.replaceSchedule([]);
}
