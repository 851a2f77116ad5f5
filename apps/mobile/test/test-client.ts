import { onTestFinished, vi } from 'vitest';

import type { TestSeeker, TestServer } from '../../server/test/test-server';
import { startSession } from '../src/data/account';
import type { Client } from '../src/data/client-context';
import { createClient } from '../src/data/create-client';
import { createTestDevice } from './test-device';

/** Launches the app's data layer. Passing the same `device` again is a restart. */
export async function launchClient(apiUrl: string, device = createTestDevice()) {
  return createClient(
    { apiUrl, device, monitoring: { captureError: console.error } },
    await device.openDatabase(vi.fn()),
  );
}

export async function signIn(client: Client, { token, userId, email, expiresAt }: TestSeeker) {
  await startSession(client, { token, userId, email, expiresAt });
  await client.sync.synchronize();
}

export async function launchSignedInClient(server: TestServer) {
  const [client, seeker] = await Promise.all([launchClient(server.url), server.createSeeker()]);
  await signIn(client, seeker);
  return { client, seeker };
}

/** Fails every request until the returned function is called. */
export function disconnectNetwork() {
  const spy = vi.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('fetch failed'));
  const reconnectNetwork = () => spy.mockRestore();
  onTestFinished(reconnectNetwork);
  return reconnectNetwork;
}

export async function listHomeNames({ records }: Client) {
  return (await records.listRecords('home')).records.map(({ data }) => data.name);
}
