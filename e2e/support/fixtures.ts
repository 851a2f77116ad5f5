import { randomUUID } from 'node:crypto';

import type { ReadySeeker, SeekerOptions } from '@fsf/dev-server/seekers';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { trackWorkerRequests } from './restart';
import { storeSession } from './session';

export interface Seeker extends ReadySeeker {
  /** Posts to the API as this seeker and returns the response body. */
  post(path: string, body?: object): Promise<unknown>;
  /** Records a purchase in the sandbox store. */
  buyProduct(productId: string): Promise<unknown>;
  /** Stores records on the server, as another of the seeker's devices would. */
  saveRecords(rows: { kind: string; id?: string; data: object }[]): Promise<void>;
}

interface Fixtures {
  /** An account with a profile and both consents. */
  createSeeker(options?: SeekerOptions): Promise<Seeker>;
  /** A page in a separate browser profile, which is a second device. */
  createDevicePage(): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  page: async ({ page }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await trackWorkerRequests(page);
    await use(page);
    expect(uncaughtErrors).toEqual([]);
  },

  createSeeker: ({ request }, use) =>
    use(async (options = {}) => {
      const response = await request.post('/dev/seekers', {
        data: options,
        failOnStatusCode: true,
      });
      const account: ReadySeeker = await response.json();
      const headers = { Authorization: `Bearer ${account.token}` };
      const post = async (path: string, data = {}) =>
        (await request.post(path, { data, headers, failOnStatusCode: true })).json();

      return {
        ...account,
        post,
        buyProduct: (productId) => post('/dev/purchases', { productId }),
        async saveRecords(rows) {
          const changes = rows.map(({ kind, id = randomUUID(), data }, index) => ({
            kind,
            id,
            data: { createdAt: new Date().toISOString(), ...data },
            edit: index + 1,
          }));
          const { rejected } = await post('/sync', { deviceId: randomUUID(), cursor: 0, changes });
          expect(rejected).toEqual([]);
        },
      };
    }),

  createDevicePage: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      await trackWorkerRequests(page);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Opens `path` with the seeker's session already stored, skipping the sign-in form. */
export async function openApp(page: Page, seeker: Seeker, path = '/') {
  await storeSession(page, seeker);
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible({ timeout: 60_000 });
  if (path !== '/') await page.goto(path);
}

export { expect };
