import { afterAll, expect, test } from 'vitest';
import { startServerForTest } from '../../test/suite-server';
import { createTestDatabase } from '../../test/test-database';
import type { ServerSettings } from '../services';

const CLIENT_ADDRESSES = ['203.0.113.1', '203.0.113.1', '203.0.113.1', '203.0.113.2'];

const database = await createTestDatabase();
afterAll(() => database.drop());

async function collectStatuses(path: string, settings: Partial<ServerSettings>): Promise<number[]> {
  const { guest } = await startServerForTest({ database, settings });
  const statuses = [];
  for (const address of CLIENT_ADDRESSES) {
    statuses.push((await guest.post(path, {}, { 'x-forwarded-for': address })).status);
  }
  return statuses;
}

test('behind a trusted proxy each client has its own limit, checked before the token', async () => {
  const settings = { trustedProxies: ['127.0.0.1'], rateLimits: { requestsPerMinute: 2 } };

  expect(await collectStatuses('/sync', settings)).toEqual([401, 401, 429, 401]);
});

test('without a trusted proxy X-Forwarded-For is ignored', async () => {
  expect(await collectStatuses('/sync', { rateLimits: { requestsPerMinute: 2 } })).toEqual([
    401, 401, 429, 429,
  ]);
});

test('the sign-in routes have an hourly limit per client', async () => {
  const settings = { trustedProxies: ['127.0.0.1'], rateLimits: { authRequestsPerHour: 2 } };

  expect(await collectStatuses('/auth/sign-in', settings)).toEqual([400, 400, 429, 400]);
});

test('a client over the limit is told to wait', async () => {
  const settings = { rateLimits: { requestsPerMinute: 1 } };
  const { guest } = await startServerForTest({ database, settings });
  await guest.post('/sync', {});

  const { body } = await guest.post('/sync', {});

  expect(body).toEqual({ code: 'rate_limited', message: expect.stringContaining('Please wait') });
});
