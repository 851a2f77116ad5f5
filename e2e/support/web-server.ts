import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startDevServer } from '@fsf/dev-server/start-dev-server';

import { createTestDatabase } from '../../apps/server/test/test-database';
import { exportWebApp } from '../../scripts/export-web-app';

/**
 * Serves a minified export of the dev app beside the dev API, on a throw-away database.
 * `WEB_DIR` names an existing export to serve instead.
 */
export async function startWebServer(port = 0) {
  const directory = await mkdtemp(path.join(tmpdir(), 'fsf-web-'));
  const webDirectory = process.env.WEB_DIR ?? path.join(directory, 'web');
  if (!process.env.WEB_DIR) {
    await exportWebApp({ projectDirectory: 'dev/mobile', outputDirectory: webDirectory });
  }

  const database = await createTestDatabase();
  const { app, url, createSeeker } = await startDevServer({
    databaseUrl: database.url,
    imageDirectory: path.join(directory, 'images'),
    host: '127.0.0.1',
    port,
    webDirectory,
  });

  async function close(): Promise<void> {
    await app.close();
    await Promise.all([database.drop(), rm(directory, { recursive: true })]);
  }

  return { url, databaseUrl: database.url, createSeeker, close };
}
