import { PROFILE_ID } from '@fsf/contract/records';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import { proxy } from 'valtio';

import type { SqlDatabase } from '../device/device';
import type { Services } from '../services';
import { endSession, restoreSession } from './account';
import { createApi } from './api';
import { ApiError } from './api-error';
import { createCacheStore } from './cache-store';
import type { Client } from './client-context';
import { createDatabase } from './database';
import { refreshRecordQueries } from './record-queries';
import { createRecordStore } from './record-store';
import type { Session } from './session';
import { createSync } from './sync';
import { advanceEditCounter } from './sync-store';

/** Loads the local data and resumes the stored session. It sends no request. */
export async function createClient(
  { apiUrl, device, monitoring }: Pick<Services, 'apiUrl' | 'device' | 'monitoring'>,
  connection: SqlDatabase,
): Promise<Client> {
  const database = await createDatabase(connection);
  await advanceEditCounter(database);
  const cache = await createCacheStore(database);
  const session = proxy<Session>({ account: null, profile: null, endReason: null });

  const queryClient = new QueryClient({
    // The default network mode would pause local reads offline and queue AI requests.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError: (error) => {
        if (!(error instanceof ApiError)) monitoring.captureError(error, { task: 'mutation' });
      },
    }),
  });

  const api = createApi(apiUrl, session, (code) =>
    endSession(client, code === 'account_deleted' ? 'deleted' : 'expired'),
  );

  async function onRecordsChanged(kind: string): Promise<void> {
    await refreshRecordQueries(queryClient, kind);
    if (kind !== 'profile') return;
    const profile = await records.findRecord('profile', PROFILE_ID);
    if (session.account) session.profile = profile;
  }

  const sync = createSync({ database, api, monitoring, onRecordsChanged });
  const records = createRecordStore(database, async (kind) => {
    await onRecordsChanged(kind);
    sync.requestSync();
  });

  const client: Client = { api, cache, database, device, queryClient, records, session, sync };
  await restoreSession(client);
  return client;
}
