import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { useSnapshot } from 'valtio';

import type { Device } from '../device/device';
import type { Api } from './api';
import type { CacheStore } from './cache-store';
import type { Database } from './database';
import type { RecordStore } from './record-store';
import type { Session } from './session';
import type { Sync } from './sync';

/** The app's data layer: one instance for each launch. */
export interface Client {
  api: Api;
  cache: CacheStore;
  database: Database;
  device: Device;
  queryClient: QueryClient;
  records: RecordStore;
  session: Session;
  sync: Sync;
}

export const ClientContext = createContext<Client | null>(null);

export function useClient(): Client {
  const client = use(ClientContext);
  if (!client) throw new Error('useClient requires a ClientContext provider');
  return client;
}

/** For screens that guests see too. Behind sign-in, `useSeeker` has no null cases. */
export function useSession() {
  return useSnapshot(useClient().session);
}

export function useSyncState() {
  return useSnapshot(useClient().sync.state);
}
