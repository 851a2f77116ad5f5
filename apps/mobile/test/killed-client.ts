import { vi } from 'vitest';

import { createBarrier } from '../../server/test/barrier';
import type { TestServer } from '../../server/test/test-server';
import type { Client } from '../src/data/client-context';
import type { Device } from '../src/device/device';
import { launchClient, launchSignedInClient } from './test-client';

type Action = (client: Client) => Promise<unknown>;

/** Lets `action` make `callLimit` storage calls, and resolves to whether it needed more. */
async function runUntilKilled(apiUrl: string, device: Device, callLimit: number, action: Action) {
  const killBarrier = createBarrier();
  let remainingCallCount = Infinity;
  const limitCalls = <Storage extends object>(storage: Storage) =>
    Object.fromEntries(
      Object.entries(storage).map(([name, method]) => [
        name,
        (...parameters: unknown[]) =>
          remainingCallCount-- > 0 ? method(...parameters) : killBarrier.waitForRelease(),
      ]),
    ) as Storage;
  const connection = await device.openDatabase(vi.fn());
  const client = await launchClient(apiUrl, {
    ...device,
    openDatabase: async () => limitCalls(connection),
    sessionStorage: limitCalls(device.sessionStorage),
  });

  remainingCallCount = callLimit;
  const wasKilled = await Promise.race([
    action(client).then(() => false),
    killBarrier.reached.then(() => true),
  ]);
  remainingCallCount = 0;

  // SQLite rolls back what a killed process left open. The savepoint ensures that one is open.
  await connection.execAsync('SAVEPOINT killed; ROLLBACK');
  return wasKilled;
}

/** Kills `action` before each of its storage calls in turn, on a new account, and relaunches. */
export async function* relaunchAfterEachStep(server: TestServer, action: Action) {
  let wasKilled = true;
  for (let callLimit = 0; wasKilled; callLimit += 1) {
    const { client, seeker } = await launchSignedInClient(server);
    await client.cache.setValue('draft', 'A question');
    wasKilled = await runUntilKilled(server.url, client.device, callLimit, action);
    yield { client: await launchClient(server.url, client.device), seeker };
  }
}
