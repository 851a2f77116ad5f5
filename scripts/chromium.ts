import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
} satisfies BrowserContextOptions;

/** Uses the installed Chromium, so that Playwright downloads no browser. */
export function getLaunchOptions(): LaunchOptions {
  const executablePath = which.sync(process.env.CHROMIUM_PATH || 'chromium', { nothrow: true });
  if (!executablePath) throw new Error('Chromium was not found: install it, or set CHROMIUM_PATH');
  return { executablePath };
}
