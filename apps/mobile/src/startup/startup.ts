import { createContext, useEffect, useState } from 'react';

import type { Client } from '../data/client-context';
import { useServices, type Services } from '../services';
import type * as DeferredModules from './deferred-modules';

export interface LoadedApp {
  modules: typeof DeferredModules;
  client: Client;
}

/** Undefined only for a guest, whose Welcome screen is shown while the rest loads. */
export const LoadedAppContext = createContext<LoadedApp | undefined>(undefined);

interface Startup {
  /** `blocked` means that another browser tab holds the database. */
  status: 'starting' | 'guest' | 'resuming' | 'blocked' | 'ready' | 'failed';
  app?: LoadedApp;
  error?: unknown;
}

async function loadApp(services: Services, onDatabaseBlocked: () => void): Promise<LoadedApp> {
  const [modules, connection] = await Promise.all([
    import('./deferred-modules'),
    services.device.openDatabase(onDatabaseBlocked),
  ]);
  return { modules, client: await modules.createClient(services, connection) };
}

/** Loads the app: at once to resume a session, but for a guest only after the first screen. */
export function useStartup(hasShownScreen: boolean): Startup {
  const services = useServices();
  const [startup, setStartup] = useState<Startup>({ status: 'starting' });
  const shouldLoadApp =
    startup.status === 'resuming' || (startup.status === 'guest' && hasShownScreen);

  useEffect(() => {
    services.device.sessionStorage.read().then(
      (session) => setStartup({ status: session ? 'resuming' : 'guest' }),
      (error: unknown) => setStartup({ status: 'failed', error }),
    );
  }, [services]);

  useEffect(() => {
    if (!shouldLoadApp) return;
    loadApp(services, () => setStartup({ status: 'blocked' })).then(
      (app) => setStartup({ status: 'ready', app }),
      (error: unknown) => setStartup({ status: 'failed', error }),
    );
  }, [services, shouldLoadApp]);

  if (startup.status === 'failed') throw startup.error;
  return startup;
}
