import { getButton, getVisibleText, openTab, pressButton } from './support/actions';
import { expect, openApp, test } from './support/fixtures';
import { attemptPurchase, dropResponses, getAdSlot, getSpreadRow } from './support/oracle';
import { restartApp } from './support/restart';

const HOUR_MS = 3_600_000;
const PRICE_PATTERN = String.raw`\$\d\.\d\d`;
const CONFIRMATION_PROMPT = 'Connect to confirm your purchases';

test('acceptance check 5: a locked spread opens the Paywall, and after a purchase its reading is in History', async ({
  page,
  createSeeker,
}) => {
  await openApp(page, await createSeeker(), '/oracle');
  await getSpreadRow(page, 'Career', PRICE_PATTERN).click();
  await expect(page.getByRole('radio').first()).toHaveAccessibleName(/^Career.*\$1\.99/);
  await expect(page.getByRole('radio').first()).toBeChecked();

  await attemptPurchase(page);
  await pressButton(page, 'Draw the cards');
  await pressButton(page, 'Turn Hidden Dragon');
  await pressButton(page, 'Turn them all');
  await pressButton(page, 'Read the cards');
  await expect(page.getByRole('heading', { name: 'One thing to do' })).toBeVisible();

  await pressButton(page, 'Back');
  await expect(getSpreadRow(page, 'Career', 'Yours')).toBeVisible();
  await pressButton(page, 'History');
  await expect(getButton(page, /^The Rising Dragon Career/)).toBeVisible();
});

test('cancelled, failed and pending purchases each show their state, and approval unlocks', async ({
  page,
  createSeeker,
}) => {
  const seeker = await createSeeker();
  await openApp(page, seeker, '/oracle');
  await getSpreadRow(page, 'Love', PRICE_PATTERN).click();

  await attemptPurchase(page, 'Cancel');
  await expect(getVisibleText(page, 'Purchase cancelled')).toBeVisible();
  await attemptPurchase(page, 'Decline the card');
  await expect(getVisibleText(page, 'The purchase didn’t go through')).toBeVisible();
  await attemptPurchase(page, 'Leave pending');
  await expect(getVisibleText(page, 'Waiting for the store')).toBeVisible();

  await restartApp(page);
  await expect(getButton(page, 'Check again')).toBeEnabled();
  await seeker.buyProduct('spread.love');
  await pressButton(page, 'Check again');
  await pressButton(page, 'Continue');
  await expect(getButton(page, 'Draw the cards')).toBeVisible();
});

test('AI consent is asked before the store, and declining it buys nothing', async ({
  page,
  createSeeker,
}) => {
  await page.route('/config', (route) =>
    route.fulfill({ json: { identityProviders: [], aiProviderName: 'Example AI' } }),
  );
  await openApp(page, await createSeeker({ consents: [] }), '/paywall');

  await pressButton(page, 'Subscribe for $4.99 a month');
  await pressButton(page.getByRole('dialog').filter({ hasText: 'Example AI' }), 'Not now');

  await expect(getVisibleText(page, 'we need your permission before you buy')).toBeVisible();
  await expect(page.getByRole('dialog', { name: 'Sandbox store' })).toHaveCount(0);
});

test('after closing at the payment sheet, the app asks the store and finds the spread unsold', async ({
  page,
  createSeeker,
}) => {
  await openApp(page, await createSeeker(), '/oracle');
  await getSpreadRow(page, 'Love', PRICE_PATTERN).click();
  await pressButton(page, 'Buy for $1.99');
  await expect(page.getByRole('dialog', { name: 'Sandbox store' })).toBeVisible();

  const storeCheck = page.waitForResponse('/entitlements/refresh');
  await restartApp(page);

  expect((await storeCheck).status()).toBe(200);
  await expect(getButton(page, 'Buy for $1.99')).toBeEnabled();
});

test('a purchase whose response from the store is lost still unlocks', async ({
  page,
  createSeeker,
}) => {
  await openApp(page, await createSeeker(), '/oracle');
  await dropResponses(page, '/dev/purchases');
  await getSpreadRow(page, 'Love', PRICE_PATTERN).click();

  await attemptPurchase(page);

  await expect(getButton(page, 'Draw the cards')).toBeVisible();
});

test('a purchase cut off before its confirmation is not sold again, and unlocks after a restart', async ({
  page,
  createSeeker,
}) => {
  await openApp(page, await createSeeker(), '/oracle');
  await getSpreadRow(page, 'Love', PRICE_PATTERN).click();
  await page.route(/\/entitlements(\/refresh)?$/, (route) => route.abort());

  await attemptPurchase(page);
  await expect(getVisibleText(page, 'Paid, and not yet confirmed')).toBeVisible();
  await expect(getButton(page, /^Buy for/)).toHaveCount(0);

  await page.unrouteAll();
  await restartApp(page, '/oracle');
  await expect(getSpreadRow(page, 'Love', 'Yours')).toBeVisible();
});

test('Restore on a second device unlocks what the first one bought', async ({
  page,
  createSeeker,
  createDevicePage,
}) => {
  const seeker = await createSeeker();
  const secondPage = await createDevicePage();
  for (const devicePage of [secondPage, page]) {
    await openApp(devicePage, seeker, '/oracle');
    await getSpreadRow(devicePage, 'Wealth', PRICE_PATTERN).click();
  }
  await attemptPurchase(page);
  await expect(getButton(page, 'Draw the cards')).toBeVisible();

  await pressButton(secondPage, 'Restore');

  await expect(getButton(secondPage, 'Draw the cards')).toBeVisible();
});

for (const [event, productId] of [
  ['expire', 'subscription'],
  ['refund', 'spread.love'],
]) {
  test(`the store event "${event}" on ${productId} locks the spread and keeps its reading`, async ({
    page,
    createSeeker,
  }) => {
    const seeker = await createSeeker();
    await seeker.buyProduct(productId);
    await seeker.post('/reading', { kind: 'spread', spreadId: 'love' });
    await openApp(page, seeker, '/oracle');
    await getSpreadRow(page, 'Love', 'Yours').click();
    await expect(getButton(page, 'Draw the cards')).toBeVisible();

    await seeker.post(`/dev/purchases/${event}`, { productId });
    await pressButton(page, 'Draw the cards');
    await pressButton(page, 'Turn them all');
    await expect(getVisibleText(page, 'This spread is locked again')).toBeVisible();

    await pressButton(page, 'Back');
    await expect(getSpreadRow(page, 'Love', PRICE_PATTERN)).toBeVisible();
    await expect(getAdSlot(page)).toBeVisible();
    await pressButton(page, 'History');
    await pressButton(page, /^The Red Thread Love/);
    await expect(page.getByRole('heading', { name: 'One thing to do' })).toBeVisible();
  });
}

test('cached purchases hold for 24 hours without the server, and not after the clock is set back', async ({
  page,
  createSeeker,
}) => {
  const seeker = await createSeeker();
  await seeker.buyProduct('spread.love');
  await openApp(page, seeker, '/oracle');
  await getSpreadRow(page, 'Love', 'Yours').click();
  await expect(getButton(page, 'Draw the cards')).toBeVisible();
  await page.route('/entitlements', (route) => route.abort());
  async function restartAfterHours(hourCount: number) {
    await page.clock.setSystemTime(Date.now() + hourCount * HOUR_MS);
    await restartApp(page);
  }

  await restartAfterHours(23.9);
  await expect(getButton(page, 'Draw the cards')).toBeVisible();
  await restartAfterHours(24);
  await expect(getVisibleText(page, CONFIRMATION_PROMPT)).toBeVisible();
  await restartAfterHours(1);
  await expect(getVisibleText(page, CONFIRMATION_PROMPT)).toBeVisible();

  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await expect(getButton(page, 'Draw the cards')).toBeVisible();
});

test('ads show on three tabs, never in chat or on the Paywall, and end with any purchase', async ({
  page,
  createSeeker,
}) => {
  await openApp(page, await createSeeker());
  await expect(getAdSlot(page)).toBeVisible();
  const tabBounds = await page.getByRole('tab', { name: 'Today' }).boundingBox();
  await openTab(page, 'Master');
  await expect(getAdSlot(page)).toBeHidden();
  expect(await page.getByRole('tab', { name: 'Today' }).boundingBox()).toEqual(tabBounds);
  for (const tab of ['Tools', 'Oracle']) {
    await openTab(page, tab);
    await expect(getAdSlot(page)).toBeVisible();
  }

  await getSpreadRow(page, 'Love', PRICE_PATTERN).click();
  await expect(getAdSlot(page)).toBeHidden();
  await attemptPurchase(page);
  await pressButton(page, 'Back');

  await expect(getSpreadRow(page, 'Love', 'Yours')).toBeVisible();
  await expect(getAdSlot(page)).toBeHidden();
});
