import { createSandboxStore } from '@fsf/dev-server/sandbox-store';
import { createDevSettings } from '@fsf/dev-server/settings';
import { createPhotoAnalyzer } from '@fsf/vision/photo-analyzer';
import { createServer } from '../src/create-server';
import { connectDatabase } from '../src/db/database';
import { createDiskImageStore } from '../src/images/disk-image-store';
import { closeOnSignals } from '../src/shutdown';
import { createFixedEngine } from './engines';
import type { ProcessMessage, ServiceCall } from './server-process';

const [databaseUrl = '', imageDirectory = ''] = process.argv.slice(2);

const sendMessage = (message: ProcessMessage) => process.send?.(message);

const waitingCalls: (() => void)[] = [];
process.on('message', () => waitingCalls.shift()?.());

/** Tells the test about a call, and waits until the test lets it continue. */
function reportCall(call: ServiceCall): Promise<void> {
  sendMessage({ call });
  return new Promise((resolve) => waitingCalls.push(resolve));
}

const diskStore = createDiskImageStore(imageDirectory);
const app = await createServer({
  settings: { ...createDevSettings(databaseUrl), databasePoolSize: 4 },
  engine: createFixedEngine(() => reportCall('engine')),
  imageStore: {
    ...diskStore,
    async putImage(userId, imageId, jpeg) {
      await diskStore.putImage(userId, imageId, jpeg);
      await reportCall('putImage');
    },
    async deleteUserImages(userId) {
      await reportCall('deleteUserImages');
      await diskStore.deleteUserImages(userId);
    },
  },
  photoAnalyzer: createPhotoAnalyzer(),
  mailer: { sendMail: () => Promise.resolve() },
  identityProviders: {},
  store: await createSandboxStore(connectDatabase(databaseUrl, 1)),
  monitoring: { captureError: console.error },
});

process.on('disconnect', () => process.exit());
closeOnSignals(app);
sendMessage({ url: await app.listen({ host: '127.0.0.1', port: 0 }) });
