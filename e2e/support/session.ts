import type { SessionResponse } from '@fsf/contract/auth';
import type { Page } from '@playwright/test';

/** Part of the stored format: renaming it in the app would sign every user out. */
const SESSION_KEY = 'session';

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
