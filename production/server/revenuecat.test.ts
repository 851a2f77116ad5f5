import { randomUUID } from 'node:crypto';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { startTestServer, type TestSeeker } from '../../apps/server/test/test-server';
import { createRevenueCatStore } from './revenuecat';
import { startHttpServer } from './test/http-server';
import { createWebhookBody, startRevenueCatDouble } from './test/revenuecat-double';

const PAST = '2020-01-01T00:00:00Z';
const FUTURE = '2099-01-01T00:00:00Z';

const revenueCat = await startRevenueCatDouble();
const store = createRevenueCatStore(revenueCat.settings);
const server = await startTestServer({ store });
const { signal } = new AbortController();
afterAll(() => Promise.all([server.close(), revenueCat.close()]));

function sendWebhook(
  type: string,
  fields: object,
  authorization = revenueCat.settings.REVENUECAT_WEBHOOK_AUTHORIZATION,
) {
  return server.guest.post('/webhooks/store', createWebhookBody(type, fields), { authorization });
}

async function listActiveProducts(seeker: TestSeeker): Promise<string[]> {
  const { entitlements } = await seeker.getEntitlements();
  return entitlements.filter(({ active }) => active).map(({ productId }) => productId);
}

async function createSpreadBuyer(): Promise<TestSeeker> {
  const seeker = await server.createSeeker();
  revenueCat.addSandboxPurchase(seeker.userId, 'spread.career');
  await seeker.post('/entitlements/refresh');
  return seeker;
}

test('a refresh after a purchase grants what RevenueCat reports', async () => {
  expect(await listActiveProducts(await createSpreadBuyer())).toEqual(['spread.career']);
});

test('a webhook with the wrong authorization is refused and reads no customer', async () => {
  const { userId } = await server.createSeeker();

  const { status } = await sendWebhook('RENEWAL', { app_user_id: userId }, 'Bearer wrong');

  expect(status).toBe(401);
  expect(revenueCat.customers.has(userId)).toBe(false);
});

test('a duplicate event grants one entitlement', async () => {
  const seeker = await createSpreadBuyer();
  const sendPurchase = () => sendWebhook('NON_RENEWING_PURCHASE', { app_user_id: seeker.userId });

  const responses = await Promise.all([sendPurchase(), sendPurchase()]);

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  expect(await listActiveProducts(seeker)).toEqual(['spread.career']);
});

test('a purchase event that arrives after its refund grants nothing', async () => {
  const seeker = await createSpreadBuyer();
  const fields = { app_user_id: seeker.userId, entitlement_ids: ['spread.career'] };
  revenueCat.removePurchases(seeker.userId);

  await sendWebhook('CANCELLATION', { ...fields, cancel_reason: 'CUSTOMER_SUPPORT' });
  await sendWebhook('NON_RENEWING_PURCHASE', fields);

  expect(await listActiveProducts(seeker)).toEqual([]);
});

test.each([
  ['unsubscribed but paid up', true, { expires_date: FUTURE, unsubscribe_detected_at: PAST }],
  ['in its grace period', true, { expires_date: PAST, grace_period_expires_date: FUTURE }],
  ['renewed after a grace period', true, { expires_date: FUTURE, grace_period_expires_date: PAST }],
  ['expired', false, { expires_date: PAST }],
  ['refunded', false, { expires_date: PAST, grace_period_expires_date: FUTURE, refunded_at: PAST }],
])('a subscription that is %s has active = %s', async (_state, active, dates) => {
  const seeker = await server.createSeeker();
  revenueCat.setSubscription(seeker.userId, dates);

  await sendWebhook('CANCELLATION', { app_user_id: seeker.userId });

  const { entitlements } = await seeker.getEntitlements();
  expect(entitlements).toMatchObject([{ productId: 'subscription', active }]);
});

test('a transfer moves the purchase between accounts', async () => {
  const [source, target] = [await createSpreadBuyer(), await server.createSeeker()];
  revenueCat.removePurchases(source.userId);
  revenueCat.addSandboxPurchase(target.userId, 'spread.career');

  await sendWebhook('TRANSFER', {
    transferred_from: [source.userId],
    transferred_to: [target.userId],
  });

  expect(await listActiveProducts(source)).toEqual([]);
  expect(await listActiveProducts(target)).toEqual(['spread.career']);
});

test('an event finds the account among its aliases', async () => {
  const seeker = await server.createSeeker();
  revenueCat.setSubscription(seeker.userId, { expires_date: FUTURE });

  await sendWebhook('RENEWAL', { app_user_id: '$RCAnonymousID:1', aliases: [seeker.userId] });

  expect(await listActiveProducts(seeker)).toEqual(['subscription']);
});

test('an event for a deleted account does not create its customer again', async () => {
  const seeker = await createSpreadBuyer();
  await seeker.request('DELETE', '/account');

  const { status } = await sendWebhook('RENEWAL', { app_user_id: seeker.userId });

  expect(status).toBe(200);
  expect(revenueCat.customers.has(seeker.userId)).toBe(false);
});

test('a sandbox purchase is marked as one', async () => {
  const { userId } = await createSpreadBuyer();

  expect(await store.getPurchases(userId, signal)).toEqual([
    { productId: 'spread.career', expiresAt: null, isSandbox: true },
  ]);
});

test('deleting an unknown customer succeeds', async () => {
  await expect(store.deleteCustomer(randomUUID(), signal)).resolves.toBeUndefined();
});

test('deleting a customer with a wrong key fails, so that the server retries', async () => {
  const misconfigured = createRevenueCatStore({
    ...revenueCat.settings,
    REVENUECAT_SECRET_KEY: 'x',
  });

  await expect(misconfigured.deleteCustomer(randomUUID(), signal)).rejects.toMatchObject({
    status: 401,
  });
});

test.each([
  ['an outage', 503, '', '503'],
  ['an HTML page', 200, '<html>Maintenance</html>', 'expected object'],
  ['a customer without its fields', 200, '{"subscriber":{}}', 'entitlements'],
])('%s is an error, not an empty list of purchases', async (_fault, status, body, expected) => {
  const faultyApi = await startHttpServer((_request, _body, response) =>
    response.writeHead(status).end(body),
  );
  onTestFinished(faultyApi.close);
  const settings = { ...revenueCat.settings, REVENUECAT_API_URL: faultyApi.url };

  const purchases = createRevenueCatStore(settings).getPurchases(randomUUID(), signal);

  await expect(purchases).rejects.toThrow(expected);
});
