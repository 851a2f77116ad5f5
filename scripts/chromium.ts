import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
} satisfies BrowserContextOptions;

/** The headless shell comes first because it needs half the CPU time of the full browser. */
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium'];

/** Uses the installed Chromium, so that Playwright downloads no browser. */
export function getLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium was not found: install it, or set CHROMIUM_PATH');
  return { executablePath };
}
