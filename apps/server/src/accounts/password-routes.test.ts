import { randomUUID } from 'node:crypto';
import type { ChallengeResponse, SessionResponse } from '@fsf/contract/auth';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { waitForever } from '../../test/barrier';
import { findMailedCode } from '../../test/mailed-code';
import { findStoredTraces } from '../../test/stored-traces';
import { POLLING, startSuiteServer } from '../../test/suite-server';
import { runTransaction } from '../db/database';
import { accounts, challenges } from '../db/schema';
import { findAccountByEmail, upsertAccount } from './account-store';

const PASSWORD = 'correct horse battery';

const server = await startSuiteServer({ settings: { serviceTimeoutMs: 200 } });
const { guest, db } = server;

const createEmail = () => `${randomUUID()}@example.com`;
const signIn = (email: string, password: string) =>
  guest.post('/auth/sign-in', { email, password });
const confirmCode = (body: object) => guest.post<SessionResponse>('/auth/confirm', body);
const getWrongCode = (code?: string) => (code === '000000' ? '000001' : '000000');

async function requestCode(path: string, email: string, password = PASSWORD) {
  const { body } = await guest.post<ChallengeResponse>(path, { email, password });
  return { challengeId: body.challengeId, code: findMailedCode(server, body.email) };
}

describe('sign-up', () => {
  test('creates the account only when the mailed code is confirmed', async () => {
    const email = createEmail();
    const challenge = await requestCode('/auth/sign-up', email);
    expect((await signIn(email, PASSWORD)).status).toBe(401);

    await confirmCode(challenge);

    expect((await signIn(email, PASSWORD)).status).toBe(200);
  });

  test('accepts an address and a code with capitals and spaces', async () => {
    const { challengeId, code = '' } = await requestCode('/auth/sign-up', ' Mei.Lin@Example.COM ');

    const { body } = await confirmCode({
      challengeId,
      code: ` ${code.slice(0, 3)} ${code.slice(3)}\n`,
    });

    expect(body.email).toBe('mei.lin@example.com');
    expect((await signIn('MEI.LIN@example.com ', PASSWORD)).status).toBe(200);
  });

  test.each(['mei@example.com\r\nBcc: lin@example.com', 'mei@example.com, lin@example.com'])(
    'refuses the address %j and sends no mail',
    async (email) => {
      const sendMail = vi.spyOn(server.services.mailer, 'sendMail');

      const { status } = await guest.post('/auth/sign-up', { email, password: PASSWORD });

      expect(status).toBe(400);
      expect(sendMail).not.toHaveBeenCalled();
    },
  );

  test('stores an argon2id hash', async () => {
    const email = createEmail();
    await confirmCode(await requestCode('/auth/sign-up', email));

    expect((await findAccountByEmail(db, email))?.passwordHash).toMatch(/^\$argon2id\$/);
  });

  test('stores neither the password nor the token', async () => {
    const { body } = await confirmCode(await requestCode('/auth/sign-up', createEmail()));

    expect(await findStoredTraces(server, [PASSWORD, body.token])).toEqual([]);
  });

  test('keeps the password of the sign-up that was confirmed', async () => {
    const email = createEmail();
    await requestCode('/auth/sign-up', email, 'an earlier password');

    await confirmCode(await requestCode('/auth/sign-up', email));

    expect((await signIn(email, 'an earlier password')).status).toBe(401);
    expect((await signIn(email, PASSWORD)).status).toBe(200);
  });

  test.each([
    ['is down', () => Promise.reject(new Error('ECONNREFUSED'))],
    ['never answers', waitForever],
  ])('says so when the mail server %s', async (_fault, sendMail) => {
    vi.spyOn(server.services.mailer, 'sendMail').mockImplementation(sendMail);

    const { status, body } = await guest.post('/auth/sign-up', {
      email: createEmail(),
      password: PASSWORD,
    });

    expect(status).toBe(503);
    expect(body.message).toContain('couldn’t send the e-mail');
  });
});

describe('a mailed code', () => {
  test('works once, even when submitted concurrently', async () => {
    const challenge = await requestCode('/auth/sign-up', createEmail());

    const responses = await Promise.all([1, 2, 3].map(() => confirmCode(challenge)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test('stops working after five wrong attempts', async () => {
    const challenge = await requestCode('/auth/sign-up', createEmail());
    const wrongAttempt = { ...challenge, code: getWrongCode(challenge.code) };
    await Promise.all(Array.from({ length: 5 }, () => confirmCode(wrongAttempt)));

    expect((await confirmCode(challenge)).body).toMatchObject({ code: 'invalid_code' });
  });

  test('from a sign-up does not reset a password', async () => {
    const challenge = await requestCode('/auth/sign-up', createEmail());

    const { body } = await guest.post('/auth/password-reset/confirm', {
      ...challenge,
      password: PASSWORD,
    });

    expect(body).toMatchObject({ code: 'invalid_code' });
  });

  test('stops working when it expires', async () => {
    const challenge = await requestCode('/auth/sign-up', createEmail());
    await db
      .update(challenges)
      .set({ expiresAt: new Date(0) })
      .where(eq(challenges.id, challenge.challengeId));

    expect((await confirmCode(challenge)).body).toMatchObject({ code: 'invalid_code' });
  });

  test('is sent to one address at most five times an hour', async () => {
    const email = createEmail();

    await Promise.all(
      Array.from({ length: 8 }, () => guest.post('/auth/password-reset', { email })),
    );

    expect(server.sentMail.filter(({ to }) => to === email)).toHaveLength(5);
  });
});

describe('account privacy', () => {
  test.each(['/auth/sign-up', '/auth/sign-in', '/auth/password-reset'])(
    '%s answers alike with and without an account',
    async (path) => {
      const { email } = await server.createSeeker();

      const known = await guest.post(path, { email, password: PASSWORD });
      const unknown = await guest.post(path, { email: createEmail(), password: PASSWORD });

      expect([known.status, known.body.message, Object.keys(known.body)]).toEqual([
        unknown.status,
        unknown.body.message,
        Object.keys(unknown.body),
      ]);
    },
  );

  test('a sign-up with a registered address mails an explanation and no code', async () => {
    const { email } = await server.createSeeker();

    const { code } = await requestCode('/auth/sign-up', email);

    expect(code).toBeUndefined();
    expect(server.sentMail.at(-1)?.subject).toContain('already have');
  });
});

describe('password reset', () => {
  async function resetPassword(email: string) {
    const challenge = await requestCode('/auth/password-reset', email);
    await guest.post('/auth/password-reset/confirm', { ...challenge, password: PASSWORD });
  }

  test('replaces the password', async () => {
    const { email, password: oldPassword } = await server.createSeeker();

    await resetPassword(email);

    expect((await signIn(email, oldPassword)).status).toBe(401);
    expect((await signIn(email, PASSWORD)).status).toBe(200);
  });

  test('ends the other sessions', async () => {
    const seeker = await server.createSeeker();

    await resetPassword(seeker.email);

    expect((await seeker.get('/entitlements')).status).toBe(401);
  });

  test('refuses a sign-in that checked the old password just before', async () => {
    const { userId, email, password } = await server.createSeeker();
    const isWaitingForLock = sql`datname = current_database() and wait_event_type = 'Lock'`;

    const { response } = await runTransaction(db, async (tx) => {
      await tx.select().from(accounts).where(eq(accounts.id, userId)).for('update');
      await upsertAccount(tx, email, 'the hash of a new password');
      const response = signIn(email, password);
      await vi.waitUntil(() => db.$count(sql`pg_stat_activity`, isWaitingForLock), POLLING);
      return { response };
    });

    expect((await response).status).toBe(401);
  });

  test('lifts the block that ten failed sign-ins cause', async () => {
    const { email, password } = await server.createSeeker();
    await Promise.all(Array.from({ length: 10 }, () => signIn(email, 'mistyped')));
    expect((await signIn(email, password)).body).toEqual({
      code: 'rate_limited',
      message: 'Too many tries. Try again in 60 minutes.',
    });

    await resetPassword(email);

    expect((await signIn(email, PASSWORD)).status).toBe(200);
  });
});
