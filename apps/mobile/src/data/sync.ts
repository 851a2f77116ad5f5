import { syncResponseSchema, type SyncRejection, type SyncRow } from '@fsf/contract/sync';
import { Mutex } from 'async-mutex';
import { proxy } from 'valtio';

import type { Monitoring } from '../services';
import type { Api } from './api';
import { ApiError } from './api-error';
import type { Database } from './database';
import {
  applySyncResponse,
  countUnsentEdits,
  createSyncRequest,
  rotateDeviceId,
  writeServerRows,
} from './sync-store';

interface SyncState {
  /** Whether any run has finished since this session started. */
  hasCompleted: boolean;
  /** Whether the latest run failed. */
  hasFailed: boolean;
  /** From 0 to 1 while a pull has further pages; otherwise null. */
  progress: number | null;
  /** Edits that the server refused, until the seeker has been told. */
  rejections: SyncRejection[];
}

interface SyncDependencies {
  database: Database;
  api: Api;
  monitoring: Monitoring;
  onRecordsChanged: (kind: string) => Promise<void>;
}

export type Sync = ReturnType<typeof createSync>;

const createInitialState = (): SyncState => ({
  hasCompleted: false,
  hasFailed: false,
  progress: null,
  rejections: [],
});

export function createSync({ database, api, monitoring, onRecordsChanged }: SyncDependencies) {
  const state = proxy(createInitialState());
  const mutex = new Mutex();
  let queuedRun: Promise<void> | undefined;
  let hasRotatedDeviceId = false;

  /** Resolves to whether another exchange is needed. */
  async function exchangePage(): Promise<boolean> {
    hasRotatedDeviceId ||= await rotateDeviceId(database);
    const request = await createSyncRequest(database);
    if (!request) return false;

    const response = await api.request('/sync', {
      method: 'POST',
      body: request,
      schema: syncResponseSchema,
    });
    await applySyncResponse(database, request, response);
    await Promise.all([...new Set(response.rows.map((row) => row.kind))].map(onRecordsChanged));

    const deletionEdits = request.changes
      .filter(({ data }) => data === null)
      .map(({ edit }) => edit);
    state.rejections.push(...response.rejected.filter(({ edit }) => !deletionEdits.includes(edit)));
    state.progress = response.more ? response.cursor / Math.max(response.latestCursor, 1) : null;
    return response.more || (await countUnsentEdits(database)) > 0;
  }

  /** Pushes and pulls until both are done. Calls made during a run share the one that follows it. */
  function synchronize(): Promise<void> {
    queuedRun ??= mutex.runExclusive(async () => {
      queuedRun = undefined;
      state.hasFailed = false;
      try {
        let hasMore = true;
        while (hasMore) hasMore = await exchangePage();
        state.hasCompleted = true;
      } catch (error) {
        state.hasFailed = true;
        state.progress = null;
        throw error;
      }
    });
    return queuedRun;
  }

  /** Synchronizes in the background. After a failed request the edits stay in the outbox. */
  function requestSync(): void {
    synchronize().catch((error: unknown) => {
      if (!(error instanceof ApiError)) monitoring.captureError(error, { task: 'sync' });
    });
  }

  /** Call before a request whose result depends on stored records, such as the profile. */
  async function pushEdits(): Promise<void> {
    if ((await countUnsentEdits(database)) > 0) await synchronize();
  }

  /** Stores rows that came with another response, ahead of the sync that also delivers them. */
  async function storeServerRows(rows: SyncRow[]): Promise<void> {
    await database.runTransaction((transaction) => writeServerRows(transaction, rows));
    await Promise.all(rows.map((row) => onRecordsChanged(row.kind)));
    requestSync();
  }

  function dismissRejections(): void {
    state.rejections = [];
  }

  function resetState(): void {
    Object.assign(state, createInitialState());
  }

  return {
    state,
    synchronize,
    requestSync,
    pushEdits,
    storeServerRows,
    dismissRejections,
    resetState,
  };
}
