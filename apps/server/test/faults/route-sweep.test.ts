import { randomUUID } from 'node:crypto';
import { errorResponseSchema } from '@fsf/contract/errors';
import { startIssuer } from '@fsf/dev-server/issuer';
import { createRandom, pickOne, type Random } from '@fsf/metaphysics';
import { afterAll, expect, test } from 'vitest';
import type { ApiResponse } from '../api-client';
import { createDeviceRows, populateAccount } from '../populate-account';
import { CHAT_REQUEST, createKeyHeader, DAILY_REQUEST, SPREAD_REQUEST } from '../sample-data';
import { startSuiteServer } from '../suite-server';

const OWNER_TEXT = 'Owner’s own words';
const MUTATIONS_PER_BODY = 30;

/** JSON source, because `JSON.stringify` cannot produce all of these. */
const MALFORMED_VALUES = [
  ...[
    'a\0b',
    'a\ud800b',
    '',
    "'; --",
    'x'.repeat(20_000),
    null,
    true,
    -1,
    0.5,
    2 ** 53,
    [],
    {},
  ].map((value) => JSON.stringify(value)),
  '1e999',
  '{"__proto__":{"kind":"daily"}}',
  '{"unterminated',
  '['.repeat(20_000) + ']'.repeat(20_000),
  `[${'0,'.repeat(20_000)}0]`,
];

const issuer = await startIssuer();
afterAll(() => issuer.close());
const { guest, capturedErrors, createSeeker } = await startSuiteServer({
  identityProviders: { google: issuer.provider },
  store: {
    parseWebhook: (_authorization, body) => [body].flat().filter((id) => typeof id === 'string'),
  },
  settings: {
    rateLimits: {
      requestsPerMinute: 1e6,
      authRequestsPerHour: 1e6,
      codesPerHour: 1e6,
      failedSignInsPerHour: 1e6,
    },
  },
});
const owner = await createSeeker();
const { imageId, readingId } = await populateAccount(owner, OWNER_TEXT);

const credentials = { email: 'sweep@example.com', password: 'correct horse battery' };
const confirmation = { challengeId: randomUUID(), code: '123456' };
const syncedRows = [...createDeviceRows('Flat'), { kind: 'reading', id: readingId, data: null }];

/** Well-formed bodies, in which every id that can be is the owner's. */
const BODIES: Record<string, object[]> = {
  'POST /auth/sign-up': [credentials],
  'POST /auth/confirm': [confirmation],
  'POST /auth/sign-in': [credentials],
  'POST /auth/password-reset': [{ email: credentials.email }],
  'POST /auth/password-reset/confirm': [{ ...confirmation, password: credentials.password }],
  'POST /auth/id-token': [
    { provider: 'google', idToken: 'a.b.c', nonce: 'n', authorizationCode: 'c' },
  ],
  'POST /webhooks/store': [[owner.userId]],
  'POST /sync': syncedRows.map((row) => ({
    deviceId: 'DEVICE',
    cursor: 0,
    changes: [{ ...row, edit: 1 }],
  })),
  'POST /reading': [
    DAILY_REQUEST,
    { ...SPREAD_REQUEST, cardNumbers: [1, 2, 3, 4] },
    { kind: 'palm', imageRef: imageId, inputs: { hand: 'own', correction: { shape: 'wood' } } },
    { kind: 'room', imageRef: imageId, inputs: { roomType: 'bedroom' } },
  ],
  'POST /chat': [CHAT_REQUEST],
  'POST /reports': [{ recordKind: 'reading', recordId: readingId, reason: 'other', comment: 'No' }],
  'PUT /consents/{kind}': [{ granted: false }],
};

type OpenApiPaths = Record<string, Record<string, { security?: unknown; requestBody?: unknown }>>;
const { paths } = (await guest.get<{ paths: OpenApiPaths }>('/openapi.json')).body;
const routes = Object.entries(paths).flatMap(([pattern, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({
    ...operation,
    name: `${method.toUpperCase()} ${pattern}`,
    method: method.toUpperCase(),
    path: pattern.replace('{kind}', 'palm').replace(/\{\w+\}/g, imageId),
  })),
);

function listPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

function replaceAtPath(value: unknown, [key, ...rest]: string[]): unknown {
  if (key === undefined) return 'MALFORMED';
  const copy = structuredClone(value) as Record<string, unknown>;
  return Object.assign(copy, { [key]: replaceAtPath(copy[key], rest) });
}

/** Replaces one value anywhere in `body`. A new device id keeps a sync from being a replay. */
function mutateBody(body: object, random: Random): string {
  return JSON.stringify(replaceAtPath(body, pickOne(listPaths(body), random)))
    .replace('DEVICE', randomUUID())
    .replace('"MALFORMED"', pickOne(MALFORMED_VALUES, random));
}

async function createSubscriber() {
  const seeker = await createSeeker();
  await seeker.buyProduct('subscription');
  return seeker;
}

function expectHandled({ status, body }: ApiResponse, requestBody = '') {
  expect(status, requestBody.slice(0, 500)).toBeLessThan(500);
  if (status >= 400) expect(errorResponseSchema.parse(body).message).toMatch(/^\S.*\.$/);
}

test('every route with a body has a sample in this file', () => {
  expect(routes.filter(({ name, requestBody }) => requestBody && !(name in BODIES))).toEqual([]);
});

test('only the sign-in, status and webhook routes work without a token', async () => {
  const publicPaths = [];
  for (const { method, path } of routes) {
    if ((await guest.request(method, path)).status !== 401) publicPaths.push(path);
  }

  expect(publicPaths.sort()).toEqual([
    '/auth/confirm',
    '/auth/id-token',
    '/auth/password-reset',
    '/auth/password-reset/confirm',
    '/auth/sign-in',
    '/auth/sign-up',
    '/config',
    '/health',
    '/webhooks/store',
  ]);
});

test.each(routes.filter((route) => route.security))(
  '$name neither reveals nor changes another seeker’s data',
  async ({ name, method, path }) => {
    const exportOwnerData = async () => ({
      ...(await owner.get('/account/export')).body,
      exportedAt: undefined,
    });
    const expectedOwnerData = await exportOwnerData();
    const otherSeeker = await createSubscriber();

    for (const body of BODIES[name] ?? [undefined]) {
      const text =
        body && JSON.stringify({ ...body, userId: owner.userId }).replace('DEVICE', randomUUID());
      const usesOwnerImage = `${path} ${text}`.includes(imageId);
      const response = await otherSeeker.request(
        method,
        path,
        text,
        createKeyHeader(usesOwnerImage ? undefined : readingId),
      );

      expectHandled(response, text);
      expect(JSON.stringify(response.body)).not.toMatch(
        new RegExp([OWNER_TEXT, owner.email, owner.userId, imageId].join('|')),
      );
      if (usesOwnerImage || path === '/reports') expect(response.status).toBe(404);
    }
    expect(await exportOwnerData()).toEqual(expectedOwnerData);
  },
);

test.each(routes.filter(({ method }) => method !== 'GET'))(
  '$name handles malformed bodies',
  async ({ name, method, path }) => {
    const random = createRandom(name);
    const mutations = (BODIES[name] ?? []).flatMap((body) =>
      Array.from({ length: MUTATIONS_PER_BODY }, () => mutateBody(body, random)),
    );
    const seeker = await createSubscriber();

    for (const body of [...MALFORMED_VALUES.toReversed(), ...mutations]) {
      expectHandled(await seeker.request(method, path, body), body);
    }
    expect(capturedErrors).toEqual([]);
  },
);

test.each(['%00', '%ED%A0%80', '%', 'x'.repeat(500)])(
  'a malformed path parameter is handled (%#)',
  async (parameter) => {
    for (const { method, name } of routes.filter((route) => route.name.includes('{'))) {
      expectHandled(
        await owner.request(method, name.replace(`${method} `, '').replace(/\{\w+\}/g, parameter)),
      );
    }
  },
);

test('a body over the size limit gets 413', async () => {
  expect((await owner.post('/chat', { text: 'x'.repeat(70_000) })).body.code).toBe(
    'payload_too_large',
  );
});
