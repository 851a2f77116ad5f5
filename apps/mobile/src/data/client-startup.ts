import { useEffect, useState } from 'react';

import { useServices } from '../services';
import type { Client } from './client-context';
import { createClient } from './create-client';

type Startup =
  | { status: 'opening' | 'blocked' }
  | { status: 'ready'; client: Client }
  | { status: 'failed'; error: unknown };

/** Creates the client. `blocked` means that another browser tab holds the database. */
export function useClientStartup() {
  const services = useServices();
  const [startup, setStartup] = useState<Startup>({ status: 'opening' });

  useEffect(() => {
    createClient(services, () => setStartup({ status: 'blocked' })).then(
      (client) => setStartup({ status: 'ready', client }),
      (error: unknown) => setStartup({ status: 'failed', error }),
    );
  }, [services]);

  if (startup.status === 'failed') throw startup.error;
  return startup;
}
