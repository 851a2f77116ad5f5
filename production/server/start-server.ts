import { fileURLToPath } from 'node:url';

import { createSmtpMailer } from '@fsf/server/accounts/smtp-mailer';
import { createServer } from '@fsf/server/create-server';
import { createDiskImageStore } from '@fsf/server/images/disk-image-store';
import { closeOnSignals } from '@fsf/server/shutdown';
import { createPhotoAnalyzer } from '@fsf/vision/photo-analyzer';

import { createAppleProvider, createGoogleProvider } from './identity-providers';
import { createLanguageModelEngine, type ModelUsage } from './language-model/engine';
import { createRevenueCatStore } from './revenuecat';
import { createS3ImageStore } from './s3-image-store';
import { startSentry } from './sentry';
import type { Settings } from './settings';

/** The origins that the web app's sign-in, Web Billing and Sentry connectors use. */
const CONNECTOR_ORIGINS = [
  'https://accounts.google.com',
  'https://appleid.apple.com',
  'https://appleid.cdn-apple.com',
  'https://api.revenuecat.com',
  'https://sdk.revenuecat-static.com',
  'https://da08ctfrofx1b.cloudfront.net',
  'https://*.stripe.com',
  'https://*.sentry.io',
];

/** `npm run build` puts the migrations, the web app and the worker beside the bundle. */
function resolveReleaseUrl(name: string): URL {
  return new URL(name, import.meta.url);
}

export async function startServer(settings: Settings): Promise<void> {
  const { server, images, google, apple } = settings;
  const monitoring = startSentry(server.SENTRY_DSN);
  const logUsage = (usage: ModelUsage): void => app.log.info(usage, 'model usage');

  const app = await createServer({
    settings: {
      databaseUrl: server.DATABASE_URL,
      databasePoolSize: server.DATABASE_POOL_SIZE,
      migrationsDirectory: fileURLToPath(resolveReleaseUrl('migrations')),
      secret: server.SERVER_SECRET,
      trustedProxies: server.TRUSTED_PROXIES,
      web: {
        directory: fileURLToPath(resolveReleaseUrl('web')),
        extraOrigins: [...CONNECTOR_ORIGINS, ...server.WEB_EXTRA_ORIGINS],
      },
      log: { level: server.LOG_LEVEL },
    },
    engine: createLanguageModelEngine(settings.languageModel, logUsage),
    imageStore:
      'IMAGE_DIR' in images ? createDiskImageStore(images.IMAGE_DIR) : createS3ImageStore(images),
    photoAnalyzer: createPhotoAnalyzer({ workerUrl: resolveReleaseUrl('vision-worker.js') }),
    mailer: createSmtpMailer({ url: server.SMTP_URL, from: server.MAIL_FROM }),
    identityProviders: {
      ...(google && { google: createGoogleProvider(google) }),
      ...(apple && { apple: createAppleProvider(apple) }),
    },
    store: createRevenueCatStore(settings.revenueCat),
    monitoring,
  });

  // Node's default handler prints the error's message, which can quote a seeker's text.
  process.on('uncaughtException', (error) => {
    app.log.fatal({ err: error }, 'crash');
    monitoring.captureError(error, { kind: 'crash' });
    void monitoring.flush().finally(() => process.exit(1));
  });
  closeOnSignals(app);
  await app.listen({ host: server.HOST, port: server.PORT });
}
