// Exports the dev app and serves it beside the dev API, on a throw-away database.
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startDevServer } from '@fsf/dev-server/start-dev-server';

import { createTestDatabase } from '../../apps/server/test/test-database';
import { exportWebApp } from '../../scripts/export-web-app';

const directory = await mkdtemp(path.join(tmpdir(), 'fsf-e2e-'));
const webDirectory = path.join(directory, 'web');
await exportWebApp({ projectDirectory: 'dev/mobile', outputDirectory: webDirectory });

const database = await createTestDatabase();
const { app } = await startDevServer({
  databaseUrl: database.url,
  imageDirectory: path.join(directory, 'images'),
  host: '127.0.0.1',
  port: Number(process.env.PORT),
  webDirectory,
});

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
await app.close();
await Promise.all([database.drop(), rm(directory, { recursive: true })]);
