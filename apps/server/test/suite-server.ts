import { afterAll, afterEach, onTestFinished, vi } from 'vitest';
import { restoreDatabase } from './database-dump';
import { startTestServer, type TestServer, type TestServerOptions } from './test-server';

/** One server for a test file. Spies on its services are removed after each test. */
export async function startSuiteServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  afterEach(() => void vi.restoreAllMocks());
  afterAll(() => server.close());
  return server;
}

/** A server that closes when the current test ends. */
export async function startServerForTest(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  return server;
}

/** A server on a new database that holds `dump`. Both are removed when the current test ends. */
export async function startRestoredServer(
  dump: string,
  options?: TestServerOptions,
): Promise<TestServer> {
  const database = await restoreDatabase(dump);
  onTestFinished(() => database.drop());
  return startServerForTest({ ...options, database });
}

/** Options for `expect.poll` and `vi.waitUntil`, with room for a busy machine. */
export const POLLING = { timeout: 20_000 };
