import { tmpdir } from 'node:os';
import type { ChallengeResponse, SessionResponse } from '@fsf/contract/auth';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../../apps/server/test/api-client';
import { createTestDatabase } from '../../apps/server/test/test-database';
import { createDatabaseIfMissing } from './database';
import type { ReadySeeker } from './seekers';
import { startDevServer } from './start-dev-server';
import { describeStartupError } from './startup-errors';

// The database is dropped first, so the server has to create it.
const database = await createTestDatabase();
await database.drop();
const options = { databaseUrl: database.url, imageDirectory: tmpdir(), host: '127.0.0.1', port: 0 };
const { app, url } = await startDevServer(options);
afterAll(() => app.close().then(() => database.drop()));
const guest = createApiClient(url);

test('a sign-up code travels by SMTP to the mailbox', async () => {
  const email = 'mei@example.com';
  const { body: challenge } = await guest.post<ChallengeResponse>('/auth/sign-up', {
    email,
    password: 'long enough',
  });

  const { body: messages } = await guest.get<{ code: string }[]>(
    `/dev/mailbox/messages?to=${email}`,
  );

  expect(
    (await guest.post('/auth/confirm', { ...challenge, code: messages[0]?.code })).status,
  ).toBe(200);
});

test('a ready seeker can sign in and buy a spread in the sandbox', async () => {
  const { body: seeker } = await guest.post<ReadySeeker>('/dev/seekers', {
    birthDate: '1990-01-20',
    gender: 'male',
  });
  const { body: session } = await guest.post<SessionResponse>('/auth/sign-in', seeker);

  const { body } = await createApiClient(url, session.token).post('/dev/purchases', {
    productId: 'spread.career',
  });

  expect(body).toMatchObject({ entitlements: [{ productId: 'spread.career', active: true }] });
});

test('a seeker whose birth date has no chart is refused', async () => {
  expect((await guest.post('/dev/seekers', { birthDate: '2200-01-01' })).status).toBe(400);
});

test('servers that start together all get their new database', async () => {
  const missingDatabase = await createTestDatabase();
  await missingDatabase.drop();
  onTestFinished(() => missingDatabase.drop());

  const results = await Promise.allSettled(
    [1, 2].map(() => createDatabaseIfMissing(missingDatabase.url)),
  );

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled']);
});

test('a taken port is explained in one sentence', async () => {
  const { port } = new URL(url);

  const error = await startDevServer({ ...options, port: Number(port) }).catch(
    (reason: unknown) => reason,
  );

  expect(describeStartupError(error, database.url)).toContain(`Port ${port} is taken`);
});
