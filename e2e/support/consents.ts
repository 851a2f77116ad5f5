import type { Page } from '@playwright/test';

/** The dev engine needs no consent. This makes the API answer as it does with an outside AI. */
export async function requireAiConsent(page: Page): Promise<void> {
  let isGranted = false;

  await page.route('/config', async (route) => {
    const config = await (await route.fetch()).json();
    await route.fulfill({ json: { ...config, aiProviderName: 'Example AI' } });
  });
  await page.route('/consents/ai', (route) => {
    isGranted = route.request().postDataJSON().granted;
    return route.fallback();
  });
  await page.route(/\/(reading|chat)$/, (route) => {
    const json = { code: 'ai_consent_required', message: 'This needs your permission.' };
    return isGranted ? route.fallback() : route.fulfill({ status: 403, json });
  });
}
