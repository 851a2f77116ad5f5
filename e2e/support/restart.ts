// A screen can show a change a moment before SQLite commits it. A journey is fast enough to reload
// inside that moment, so it first waits for the database worker to go idle.
import type { Page } from '@playwright/test';

const IDLE_DURATION_MS = 100;

export async function trackWorkerRequests(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const activity = (window.workerActivity = { pendingCount: 0, lastResponseAtMs: 0 });
    window.Worker = class extends Worker {
      constructor(...parameters) {
        super(...parameters);
        this.addEventListener('message', () => {
          activity.pendingCount -= 1;
          activity.lastResponseAtMs = performance.now();
        });
      }

      postMessage(...parameters) {
        activity.pendingCount += 1;
        super.postMessage(...parameters);
      }
    };
  });
}

/** Closes the app and opens it again, at `path` or where it was. */
export async function restartApp(page: Page, path?: string): Promise<void> {
  await page.waitForFunction((idleDurationMs) => {
    const { pendingCount, lastResponseAtMs } = window.workerActivity;
    return pendingCount === 0 && performance.now() - lastResponseAtMs > idleDurationMs;
  }, IDLE_DURATION_MS);
  await (path ? page.goto(path) : page.reload());
}
