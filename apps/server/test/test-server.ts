import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createSandboxStore } from '@fsf/dev-server/sandbox-store';
import { createReadySeeker, type SeekerOptions } from '@fsf/dev-server/seekers';
import { createDevSettings } from '@fsf/dev-server/settings';
import { createTemplateEngine } from '@fsf/dev-server/template-engine/index';
import { createPhotoAnalyzer } from '@fsf/vision/photo-analyzer';
import { createServer } from '../src/create-server';
import { connectDatabase } from '../src/db/database';
import { createDiskImageStore } from '../src/images/disk-image-store';
import type { MailMessage, ServerSettings, Services } from '../src/services';
import { createApiClient } from './api-client';
import { createTestDatabase, type TestDatabase } from './test-database';

const POOL_SIZE = 4;

export type TestServerOptions = Partial<Omit<Services, 'settings' | 'store'>> & {
  settings?: Partial<ServerSettings>;
  /** Members that replace or extend the sandbox store's. */
  store?: Partial<Services['store']>;
  /** An existing database, which `close` then leaves in place. */
  database?: TestDatabase;
};

/**
 * The real server on a free port and a throw-away database, with the dev stand-ins.
 * To record or script a service, spy on its member of `services`.
 */
export async function startTestServer({
  database: sharedDatabase,
  ...options
}: TestServerOptions = {}) {
  const database = sharedDatabase ?? (await createTestDatabase());
  const imageDirectory = await mkdtemp(path.join(tmpdir(), 'fsf-images-'));
  const db = connectDatabase(database.url, POOL_SIZE);
  const sentMail: MailMessage[] = [];
  const capturedErrors: { error: unknown; tags: Record<string, string> }[] = [];
  const store = { ...(await createSandboxStore(db)), ...options.store };

  const services: Services = {
    engine: createTemplateEngine(),
    imageStore: createDiskImageStore(imageDirectory),
    photoAnalyzer: createPhotoAnalyzer({ workerCount: 1 }),
    mailer: { sendMail: (message) => Promise.resolve(void sentMail.push(message)) },
    identityProviders: {},
    monitoring: { captureError: (error, tags) => void capturedErrors.push({ error, tags }) },
    ...options,
    store,
    settings: {
      ...createDevSettings(database.url),
      databasePoolSize: POOL_SIZE,
      ...options.settings,
    },
  };
  const app = await createServer(services);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  /** A signed-in seeker with a profile and both consents. */
  async function createSeeker(seekerOptions?: SeekerOptions) {
    const account = await createReadySeeker(db, services.engine.providerName, seekerOptions);
    const client = createApiClient(url, account.token);
    async function buyProduct(productId: string, expiresAt?: Date): Promise<void> {
      await store.recordPurchase(account.userId, productId, expiresAt);
      await client.post('/entitlements/refresh');
    }
    return { ...account, ...client, buyProduct };
  }

  async function close(): Promise<void> {
    await app.close();
    await db.$client.end();
    await rm(imageDirectory, { recursive: true });
    if (!sharedDatabase) await database.drop();
  }

  const guest = createApiClient(url);
  return {
    app,
    url,
    db,
    database,
    imageDirectory,
    services,
    store,
    sentMail,
    capturedErrors,
    guest,
    createSeeker,
    close,
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestSeeker = Awaited<ReturnType<TestServer['createSeeker']>>;
