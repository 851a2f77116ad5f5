import { createEngineFromEnvironment } from '@fsf/production-server/language-model/engine';
import { createSmtpMailer } from '@fsf/server/accounts/smtp-mailer';
import { createServer } from '@fsf/server/create-server';
import { connectDatabase } from '@fsf/server/db/database';
import { createDiskImageStore } from '@fsf/server/images/disk-image-store';
import type { Services } from '@fsf/server/services';
import { createPhotoAnalyzer } from '@fsf/vision/photo-analyzer';
import { createDatabaseIfMissing } from './database';
import { registerIssuerRoutes, startIssuer } from './issuer';
import { registerMailboxRoutes, startMailbox } from './mailbox';
import { createSandboxStore, registerPurchaseRoutes } from './sandbox-store';
import { createReadySeeker, registerSeekerRoutes, type SeekerOptions } from './seekers';
import { createDevSettings } from './settings';
import { createTemplateEngine } from './template-engine';

const STAND_IN_POOL_SIZE = 2;

interface DevServerOptions {
  databaseUrl: string;
  imageDirectory: string;
  host: string;
  port: number;
  /** A web build to serve beside the API. */
  webDirectory?: string;
}

/** Starts the API with the stand-ins and their `/dev` routes. `app.close()` stops all of them. */
export async function startDevServer({
  databaseUrl,
  imageDirectory,
  host,
  port,
  webDirectory,
}: DevServerOptions) {
  const engine =
    createEngineFromEnvironment(process.env, (usage) => console.log('Model usage:', usage)) ??
    createTemplateEngine();
  await createDatabaseIfMissing(databaseUrl);
  const db = connectDatabase(databaseUrl, STAND_IN_POOL_SIZE);
  const store = await createSandboxStore(db);
  const [mailbox, issuer] = await Promise.all([startMailbox(), startIssuer()]);

  const services: Services = {
    settings: {
      ...createDevSettings(databaseUrl),
      web: webDirectory ? { directory: webDirectory, extraOrigins: [] } : undefined,
    },
    engine,
    imageStore: createDiskImageStore(imageDirectory),
    photoAnalyzer: createPhotoAnalyzer(),
    mailer: createSmtpMailer({
      url: mailbox.smtpUrl,
      from: 'Feng Shui Fortune <hello@example.com>',
    }),
    identityProviders: { google: issuer.provider, apple: issuer.provider },
    store,
    monitoring: { captureError: (error, tags) => console.error(tags, error) },
  };
  const app = await createServer(services);
  const createSeeker = (options: SeekerOptions) =>
    createReadySeeker(db, engine.providerName, options);

  registerMailboxRoutes(app, mailbox);
  registerIssuerRoutes(app, issuer);
  registerSeekerRoutes(app, createSeeker);
  await registerPurchaseRoutes(app, { ...services, db, store });
  app.addHook('onClose', async () => {
    await Promise.all([mailbox.close(), issuer.close(), db.$client.end()]);
  });

  try {
    return { app, url: await app.listen({ host, port }), createSeeker };
  } catch (error) {
    await app.close();
    throw error;
  }
}
