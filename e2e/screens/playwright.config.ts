import { defineConfig } from '@playwright/test';

import journeyConfig from '../../playwright.config';

export default defineConfig({
  ...journeyConfig,
  testDir: '.',
  outputDir: '../../screenshots',
  timeout: 600_000,
  use: {
    ...journeyConfig.use,
    // Hinting rounds each glyph's width to a whole pixel, which a phone does not do.
    launchOptions: { ...journeyConfig.use?.launchOptions, args: ['--font-render-hinting=none'] },
  },
  webServer: journeyConfig.webServer && { ...journeyConfig.webServer, cwd: '../..' },
  projects: [
    { name: 'screens', testMatch: '*.screens.ts' },
    { name: 'coverage', testMatch: 'route-coverage.ts', dependencies: ['screens'] },
  ],
});
