import { lt, sql } from 'drizzle-orm';
import { attemptCounters, challenges, sessions } from './db/schema';
import type { Dependencies } from './dependencies';
import { deleteExpiredImages } from './images/cleanup';
import { retryErasures } from './privacy/erasures';
import { deleteExpiredMarkers } from './privacy/restore-markers';

const DEFAULT_INTERVAL_MS = 60_000;

async function deleteExpiredRows({ db }: Pick<Dependencies, 'db'>): Promise<void> {
  await db.delete(sessions).where(lt(sessions.expiresAt, sql`now()`));
  await db.delete(challenges).where(lt(challenges.expiresAt, sql`now()`));
  await db.delete(attemptCounters).where(lt(attemptCounters.expire, Date.now()));
}

/** Each task can be repeated, so every process runs them without coordination. */
const TASKS = { deleteExpiredRows, deleteExpiredImages, retryErasures, deleteExpiredMarkers };

/** Runs the tasks now and then periodically. The returned function stops them and awaits a run. */
export function startMaintenance(dependencies: Dependencies): () => Promise<void> {
  const { monitoring, settings } = dependencies;
  let currentRun: Promise<void> | undefined;

  async function runTasks() {
    for (const [task, runTask] of Object.entries(TASKS)) {
      await runTask(dependencies).catch((error: unknown) =>
        monitoring.captureError(error, { task }),
      );
    }
    currentRun = undefined;
  }

  currentRun = runTasks();
  const timer = setInterval(() => {
    currentRun ??= runTasks();
  }, settings.maintenanceIntervalMs ?? DEFAULT_INTERVAL_MS);

  return async () => {
    clearInterval(timer);
    await currentRun;
  };
}
