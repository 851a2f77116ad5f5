import { defineConfig } from 'vitest/config';

// Apart from `npm test`, because it needs SeaweedFS's `weed` on PATH.
export default defineConfig({
  test: { include: ['production/server/test/s3-image-store.integration.ts'], testTimeout: 120_000 },
});
