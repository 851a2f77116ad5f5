import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT } from './scripts/chromium';

const PORT = 3107;
/** Set it to run the journeys against an app that is already being served. */
const externalBaseUrl = process.env.E2E_BASE_URL;
const baseURL = externalBaseUrl ?? `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 3),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_CONTEXT,
    baseURL,
    launchOptions: getLaunchOptions(),
    // Fades are shorter than slides and flips, for which every click would wait.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    // Precaching the whole app is wasted on journeys that never reload offline.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
  webServer: externalBaseUrl
    ? undefined
    : {
        command: 'node --import tsx e2e/support/serve.ts',
        env: { PORT: String(PORT) },
        url: `${baseURL}/health`,
        timeout: 600_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
      },
});
