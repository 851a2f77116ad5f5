import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { startSuiteServer } from '../../test/suite-server';
import { sessions } from '../db/schema';

const DAY_MS = 86_400_000;

const { db, createSeeker } = await startSuiteServer();

async function setSessionExpiry(userId: string, fromNowMs: number) {
  await db
    .update(sessions)
    .set({ expiresAt: new Date(Date.now() + fromNowMs) })
    .where(eq(sessions.userId, userId));
}

test('sign-out ends only the session that asked', async () => {
  const phone = await createSeeker();
  const tablet = await createSeeker({ email: phone.email });

  await phone.post('/auth/sign-out');

  expect((await phone.get('/entitlements')).status).toBe(401);
  expect((await tablet.get('/entitlements')).status).toBe(200);
});

test('an expired token gets 401', async () => {
  const seeker = await createSeeker();
  await setSessionExpiry(seeker.userId, -DAY_MS);

  expect((await seeker.get('/entitlements')).status).toBe(401);
});

test('using a token near its expiry renews it', async () => {
  const seeker = await createSeeker();
  await setSessionExpiry(seeker.userId, DAY_MS);

  await seeker.get('/entitlements');

  const [session] = await db.select().from(sessions).where(eq(sessions.userId, seeker.userId));
  expect(session?.expiresAt.getTime()).toBeGreaterThan(Date.now() + 89 * DAY_MS);
});

test('concurrent requests are each answered for their own account', async () => {
  const [buyer, visitor] = await Promise.all([createSeeker(), createSeeker()]);
  await buyer.buyProduct('subscription');
  const seekers = Array.from({ length: 20 }, (_, index) => (index % 3 === 0 ? buyer : visitor));

  const responses = await Promise.all(seekers.map((seeker) => seeker.getEntitlements()));

  expect(responses.map(({ entitlements }) => entitlements.length)).toEqual(
    seekers.map((seeker) => (seeker === buyer ? 1 : 0)),
  );
});
