import type { SessionResponse } from '@fsf/contract/auth';
import type { Page } from '@playwright/test';

import { SESSION_KEY } from '../../apps/mobile/src/device/storage-names';

/** Stores a session as a sign-in would, so that the next page load is signed in. */
export async function storeSession(
  page: Page,
  { token, userId, email, expiresAt }: SessionResponse,
) {
  // Any document of the app's origin gives access to its storage.
  await page.goto('/health');
  await page.evaluate(({ key, session }) => localStorage.setItem(key, session), {
    key: SESSION_KEY,
    session: JSON.stringify({ token, userId, email, expiresAt }),
  });
}
