import { SYNC_LIMITS } from '@fsf/contract/limits';
import { syncRequestSchema, syncResponseSchema } from '@fsf/contract/sync';
import { runAccountTransaction } from '../db/account-transaction';
import type { App, Dependencies } from '../dependencies';
import { deleteExpiredImages, releasePhotoData } from '../images/cleanup';
import { preparePullRows } from './pull-rows';
import { pushChanges } from './push-changes';
import { loadSyncEpoch } from './sync-epoch';

export async function registerSyncRoutes(app: App, dependencies: Dependencies): Promise<void> {
  const { db } = dependencies;
  const epoch = await loadSyncEpoch(db);
  const pullRows = preparePullRows(db);

  app.post(
    '/sync',
    {
      bodyLimit: SYNC_LIMITS.bytesPerRequest,
      schema: {
        summary: 'Push changes and pull newer rows',
        body: syncRequestSchema,
        response: { 200: syncResponseSchema },
      },
    },
    async ({ userId, body }) => {
      if (body.epoch && body.epoch !== epoch) {
        return { epoch, rows: [], rejected: [], cursor: 0, more: true, latestCursor: 0 };
      }
      const deletesReading = body.changes.some(
        ({ kind, data }) => kind === 'reading' && data === null,
      );
      const rejected =
        body.changes.length === 0
          ? []
          : await runAccountTransaction(db, userId, async (tx) => {
              const rejections = await pushChanges(tx, userId, body.deviceId, body.changes);
              if (deletesReading) await releasePhotoData(tx, userId);
              return rejections;
            });
      if (deletesReading) await deleteExpiredImages(dependencies, userId);
      return { epoch, rejected, ...(await pullRows(userId, body.cursor)) };
    },
  );
}
