import { closeOnSignals } from '@fsf/server/shutdown';
import { getDatabaseUrl } from './database';
import { startDevServer } from './start-dev-server';
import { describeStartupError } from './startup-errors';

const databaseUrl = getDatabaseUrl();

try {
  const { app, url } = await startDevServer({
    databaseUrl,
    imageDirectory: process.env.IMAGE_DIR || '.data/images',
    host: '127.0.0.1',
    port: Number(process.env.PORT || 3000),
    webDirectory: process.env.WEB_DIR,
  });
  closeOnSignals(app);
  console.log(`API      ${url}\nMailbox  ${url}/dev/mailbox`);
} catch (error) {
  console.error(describeStartupError(error, databaseUrl) ?? error);
  process.exit(1);
}
