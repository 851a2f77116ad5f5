// `npm run dev`: the dev API in this process, and Expo's dev server as a child.
import { once } from 'node:events';
import { createServer } from 'node:net';
import { parseArgs } from 'node:util';

import { getDatabaseUrl } from '@fsf/dev-server/database';
import { startDevServer } from '@fsf/dev-server/start-dev-server';
import { describeStartupError } from '@fsf/dev-server/startup-errors';
import { execa } from 'execa';

const DEMO_ACCOUNT = { email: 'demo@example.com', password: 'wind-and-water', displayName: 'Demo' };

const { values: options } = parseArgs({ options: { lan: { type: 'boolean' } } });
const databaseUrl = getDatabaseUrl();
const apiPort = Number(process.env.PORT || 3000);
const appPort = Number(process.env.APP_PORT || 8081);

function exitWithError(message: unknown): never {
  console.error(message);
  process.exit(1);
}

/** Expo would otherwise offer another port, which makes the printed address wrong. */
async function assertPortIsFree(port: number): Promise<void> {
  const probe = createServer().listen(port);
  await once(probe, 'listening');
  await once(probe.close(), 'close');
}

await assertPortIsFree(appPort).catch(() =>
  exitWithError(
    `Port ${appPort} is taken: stop the program that uses it, or set APP_PORT to another.`,
  ),
);

const { app, createSeeker } = await startDevServer({
  databaseUrl,
  imageDirectory: process.env.IMAGE_DIR || '.data/images',
  // The /dev routes sign anyone in, so the API leaves this machine only on request.
  host: options.lan ? '0.0.0.0' : 'localhost',
  port: apiPort,
}).catch((error: unknown) => exitWithError(describeStartupError(error, databaseUrl) ?? error));
await createSeeker(DEMO_ACCOUNT);

console.log(`
  App           http://localhost:${appPort}
  Dev mailbox   http://localhost:${apiPort}/dev/mailbox
  Demo account  ${DEMO_ACCOUNT.email}, password ${DEMO_ACCOUNT.password}
`);

const expo = execa(
  'expo',
  ['start', '--dev-client', '--port', String(appPort), options.lan ? '--lan' : '--localhost'],
  {
    cwd: new URL('../mobile', import.meta.url),
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
    env: { EXPO_PUBLIC_API_PORT: String(apiPort), EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));

const { exitCode } = await expo;
await app.close();
process.exit(exitCode);
