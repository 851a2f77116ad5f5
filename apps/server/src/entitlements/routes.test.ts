import { randomUUID } from 'node:crypto';
import { SPREAD_IDS } from '@fsf/lore/spreads';
import { eq } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { createBarrier, waitForever } from '../../test/barrier';
import { SPREAD_REQUEST } from '../../test/sample-data';
import { startServerForTest, startSuiteServer } from '../../test/suite-server';
import { accounts } from '../db/schema';

const WEBHOOK_SECRET = 'webhook-secret';

const { database, db, guest, store, createSeeker } = await startSuiteServer({
  store: {
    parseWebhook: (authorization, body) =>
      authorization === WEBHOOK_SECRET ? (body as string[]) : undefined,
  },
});

const sendWebhook = (customerIds: string[], authorization = WEBHOOK_SECRET) =>
  guest.post('/webhooks/store', customerIds, { authorization });

/** The next read of the store waits for the barrier, then reports no purchases. */
function pauseNextStoreRead() {
  const barrier = createBarrier();
  vi.spyOn(store, 'getPurchases').mockImplementationOnce(() =>
    barrier.waitForRelease().then(() => []),
  );
  return barrier;
}

/** A subscriber whose period has ended since the server last read the store. */
async function createLapsedSubscriber() {
  const seeker = await createSeeker();
  await seeker.buyProduct('subscription', new Date('2020-02-01'));
  await db
    .update(accounts)
    .set({ storeReadAt: '2020-01-01' })
    .where(eq(accounts.id, seeker.userId));
  return seeker;
}

describe('entitlements', () => {
  test('a new account has the free allowances, even with a wrong device date', async () => {
    const seeker = await createSeeker();

    expect(await seeker.getEntitlements({ 'local-date': '2001-01-01' })).toMatchObject({
      entitlements: [],
      freeRemaining: { chat: 5, palm: 1, room: 1 },
    });
  });

  test('the subscription unlocks every spread', async () => {
    const seeker = await createSeeker();
    await seeker.buyProduct('subscription');

    const responses = await Promise.all(
      SPREAD_IDS.map((spreadId) => seeker.requestReading({ kind: 'spread', spreadId })),
    );

    expect(responses.map(({ body }) => body.status)).toEqual(SPREAD_IDS.map(() => 'done'));
  });

  test('another account’s subscription unlocks nothing', async () => {
    const [subscriber, seeker] = await Promise.all([createSeeker(), createSeeker()]);
    await subscriber.buyProduct('subscription');

    expect((await seeker.requestReading(SPREAD_REQUEST)).status).toBe(402);
  });

  test('an expired subscription is inactive and unlocks nothing', async () => {
    const seeker = await createSeeker();
    await seeker.buyProduct('subscription', new Date('2020-01-01'));

    expect((await seeker.getEntitlements()).entitlements).toEqual([
      {
        productId: 'subscription',
        kind: 'subscription',
        active: false,
        expiresAt: '2020-01-01T00:00:00.000Z',
      },
    ]);
    expect((await seeker.requestReading(SPREAD_REQUEST)).status).toBe(402);
  });

  test('a refund locks the spread and keeps its saved readings', async () => {
    const seeker = await createSeeker();
    await seeker.buyProduct('spread.career');
    await seeker.requestReading(SPREAD_REQUEST);

    await store.refundPurchase(seeker.userId, 'spread.career');
    await sendWebhook([seeker.userId]);

    expect((await seeker.requestReading(SPREAD_REQUEST)).status).toBe(402);
    expect(await seeker.pullRecords('reading')).toMatchObject([{ data: { status: 'done' } }]);
  });

  test('a product that the app does not sell grants nothing', async () => {
    const seeker = await createSeeker();

    await seeker.buyProduct('spread.unknown');

    expect((await seeker.getEntitlements()).entitlements).toEqual([]);
  });
});

describe('refreshing', () => {
  test('a slow, older answer does not undo a purchase', async () => {
    const seeker = await createSeeker();
    const barrier = pauseNextStoreRead();
    const slowRefresh = sendWebhook([seeker.userId]);
    await barrier.reached;

    await seeker.buyProduct('spread.career');
    barrier.release();
    await slowRefresh;

    expect((await seeker.getEntitlements()).entitlements).toMatchObject([{ active: true }]);
  });

  test('a renewal whose webhook never came is found once the old period has ended', async () => {
    const seeker = await createLapsedSubscriber();

    await store.recordPurchase(seeker.userId, 'subscription');

    expect((await seeker.getEntitlements()).entitlements).toMatchObject([{ active: true }]);
  });

  test('the store is asked only once about a subscription that was not renewed', async () => {
    const seeker = await createLapsedSubscriber();
    const getPurchases = vi.spyOn(store, 'getPurchases');

    await seeker.getEntitlements();
    await seeker.getEntitlements();

    expect(getPurchases).toHaveBeenCalledOnce();
  });

  test('a lapsed subscription is listed although the store is down', async () => {
    const seeker = await createLapsedSubscriber();
    vi.spyOn(store, 'getPurchases').mockRejectedValue(new Error('HTTP 503'));

    expect((await seeker.getEntitlements()).entitlements).toMatchObject([{ active: false }]);
  });

  test('a customer read during account deletion is deleted again', async () => {
    const seeker = await createSeeker();
    const barrier = pauseNextStoreRead();
    const refresh = seeker.post('/entitlements/refresh');
    await barrier.reached;
    await seeker.request('DELETE', '/account');
    const deleteCustomer = vi.spyOn(store, 'deleteCustomer');

    barrier.release();

    expect((await refresh).status).toBe(410);
    expect(deleteCustomer).toHaveBeenCalledWith(seeker.userId, expect.anything());
  });

  test.each([
    ['is down', () => Promise.reject(new Error('HTTP 503'))],
    ['never answers', waitForever],
    ['answers with something else', () => Promise.resolve('<html>' as never)],
  ])('entitlements are kept when the store %s', async (_fault, getPurchases) => {
    const server = await startServerForTest({
      database,
      settings: { serviceTimeoutMs: 50 },
      store: { getPurchases },
    });
    const buyer = await createSeeker();
    await buyer.buyProduct('subscription');

    const { status, body } = await server.guest.post('/entitlements/refresh', undefined, {
      authorization: `Bearer ${buyer.token}`,
    });

    expect(status).toBe(503);
    expect(body.message).toContain('Your purchases are safe');
    expect((await buyer.getEntitlements()).entitlements).toMatchObject([{ active: true }]);
  });
});

describe('the store webhook', () => {
  test('refuses a wrong Authorization header', async () => {
    expect((await sendWebhook([], 'wrong')).status).toBe(401);
  });

  test('never asks the store about a customer without an account', async () => {
    const getPurchases = vi.spyOn(store, 'getPurchases');

    const { status } = await sendWebhook([randomUUID(), '$RCAnonymousID:1']);

    expect(status).toBe(200);
    expect(getPurchases).not.toHaveBeenCalled();
  });
});
