import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startIssuer } from '@fsf/dev-server/issuer';
import { startMailbox } from '@fsf/dev-server/mailbox';
import { connectDatabase } from '@fsf/server/db/database';
import { execa } from 'execa';
import { assert, vi } from 'vitest';

import { createTestDatabase } from '../../../apps/server/test/test-database';
import { buildServer } from '../../../scripts/build-server';
import { startAppleDouble } from './apple-double';
import { startModelServer } from './model-server';
import { startRevenueCatDouble } from './revenuecat-double';
import { startSentrySink } from './sentry-sink';

const STARTUP_TIMEOUT_MS = 30_000;

/** Builds the server outside the checkout, and starts the local services that it connects to. */
export async function prepareRelease() {
  const directory = await mkdtemp(path.join(tmpdir(), 'fsf-release-'));
  const imageDirectory = path.join(directory, 'images');
  await buildServer(directory);
  // The web export takes about a minute, and the browser journeys cover it.
  await mkdir(path.join(directory, 'web'));
  await writeFile(path.join(directory, 'web/index.html'), '<title>Web app</title>');

  const [database, mailbox, issuer, apple, model, revenueCat, sentry] = await Promise.all([
    createTestDatabase(),
    startMailbox(),
    startIssuer(),
    startAppleDouble(),
    startModelServer(),
    startRevenueCatDouble(),
    startSentrySink(),
  ]);
  const services = { mailbox, issuer, apple, model, revenueCat, sentry };
  const db = connectDatabase(database.url, 1);

  function runServer(env: Record<string, string>) {
    const options = { cwd: directory, env, extendEnv: false, reject: false, all: true } as const;
    return execa(process.execPath, ['server.js'], options);
  }

  async function startServer(protocol: 'anthropic' | 'openai') {
    const subprocess = runServer({
      PORT: '0',
      LOG_LEVEL: 'debug',
      DATABASE_URL: database.url,
      SERVER_SECRET: randomUUID(),
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: 'hello@example.com',
      IMAGE_DIR: imageDirectory,
      SENTRY_DSN: sentry.dsn,
      GOOGLE_CLIENT_IDS: issuer.provider.audiences.join(),
      GOOGLE_JWKS_URL: issuer.provider.jwksUrl,
      ...apple.settings,
      ...revenueCat.settings,
      ...model.getSettings(protocol),
    });
    let output = '';
    subprocess.all.on('data', (chunk) => (output += chunk));

    const url = await vi.waitFor(() => {
      const address = /listening at (http:[\w./:]+)/.exec(output)?.[1];
      assert(address, `The server has not started: ${output}`);
      return address;
    }, STARTUP_TIMEOUT_MS);

    return {
      url,
      getOutput: () => output,
      async stop() {
        subprocess.kill();
        await subprocess;
      },
    };
  }

  async function close() {
    await Promise.all(Object.values(services).map((service) => service.close()));
    await db.$client.end();
    await Promise.all([database.drop(), rm(directory, { recursive: true })]);
  }

  return { ...services, db, imageDirectory, runServer, startServer, close };
}
