import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

/** Adds a reading to the next sync response, for states that a working server does not store. */
export async function injectReading(page: Page, reading: object): Promise<void> {
  const data = { sections: [], createdAt: new Date().toISOString(), ...reading };
  await page.route(
    '/sync',
    async (route) => {
      const body = await (await route.fetch()).json();
      const rows = [...body.rows, { kind: 'reading', id: randomUUID(), data }];
      await route.fulfill({ json: { ...body, rows } });
    },
    { times: 1 },
  );
}
