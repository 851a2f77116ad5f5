import type { Page } from '@playwright/test';

import { getButton, pressButton } from './actions';

/** A row of the Oracle tab. `status` is a pattern for its trailing text: `Yours` or a price. */
export function getSpreadRow(page: Page, topic: string, status = '') {
  return getButton(page, new RegExp(`^${topic} .*${status}$`));
}

export function getAdSlot(page: Page) {
  return page.getByRole('complementary', { name: 'Advertisement' });
}

/** Starts on the Paywall. `choice` is a button of the sandbox store's dialog. */
export async function attemptPurchase(page: Page, choice = 'Pay') {
  await pressButton(page, /^(Buy|Subscribe) for/);
  await pressButton(page.getByRole('dialog', { name: 'Sandbox store' }), choice);
}

/** The server handles requests to `path`, but its responses never arrive. */
export function dropResponses(page: Page, path: string) {
  return page.route(path, async (route) => {
    await route.fetch();
    await route.abort();
  });
}
