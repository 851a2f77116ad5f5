import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        // These files mock no module, so they can share one import of the server.
        test: {
          name: 'shared',
          include: ['{packages,apps,dev,scripts}/**/*.test.ts'],
          isolate: false,
        },
      },
      { extends: true, test: { name: 'isolated', include: ['production/**/*.test.ts'] } },
    ],
  },
});
