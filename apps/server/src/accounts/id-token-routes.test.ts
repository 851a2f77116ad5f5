import { createHash, randomUUID } from 'node:crypto';
import type { ChallengeResponse, SessionResponse } from '@fsf/contract/auth';
import { startIssuer } from '@fsf/dev-server/issuer';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { createApiClient } from '../../test/api-client';
import { findMailedCode } from '../../test/mailed-code';
import { startServerForTest, startSuiteServer } from '../../test/suite-server';

const issuer = await startIssuer();
afterAll(() => issuer.close());

const grants = {
  exchangeCode: (code: string) => Promise.resolve(`refresh-for-${code}`),
  revokeToken: () => Promise.resolve(),
};
const server = await startSuiteServer({
  identityProviders: { google: issuer.provider, apple: { ...issuer.provider, grants } },
});

function createClaims(overrides?: object) {
  const sub = randomUUID();
  return { sub, email: `${sub}@gmail.com`, email_verified: true, ...overrides };
}

async function signIn(claims: Record<string, unknown>, fields?: object, { guest } = server) {
  const idToken = await issuer.signIdToken(claims);
  return guest.post<SessionResponse & ChallengeResponse>('/auth/id-token', {
    provider: 'google',
    idToken,
    ...fields,
  });
}

test('a subject keeps its account when its address changes', async () => {
  const claims = createClaims();
  const first = await signIn(claims);

  const second = await signIn({ ...claims, email: 'renamed@gmail.com' });

  expect(second.body).toMatchObject({ userId: first.body.userId, email: claims.email });
});

test('an address that Google vouches for joins its password account', async () => {
  const { email, userId } = await server.createSeeker();

  const { body } = await signIn(createClaims({ email, hd: 'example.com' }));

  expect(body.userId).toBe(userId);
});

test('an address that Google does not vouch for needs the mailed code once', async () => {
  const { email, userId } = await server.createSeeker();
  const claims = createClaims({ email });

  const { body: challenge } = await signIn(claims);
  await server.guest.post('/auth/confirm', { ...challenge, code: findMailedCode(server, email) });

  expect(challenge).not.toHaveProperty('token');
  expect((await signIn(claims)).body.userId).toBe(userId);
});

test.each([
  ['another audience', { aud: 'another-app' }],
  ['another issuer', { iss: 'https://issuer.example' }],
  ['a past expiry', { exp: 1 }],
  ['no expiry', { exp: undefined }],
  ['a nonce that the request lacks', { nonce: 'abc' }],
])('a token with %s is refused', async (_problem, overrides) => {
  expect((await signIn(createClaims(overrides))).body).toMatchObject({ code: 'invalid_id_token' });
});

test('a token signed with an unknown key is refused', async () => {
  const otherIssuer = await startIssuer();
  onTestFinished(() => otherIssuer.close());
  const idToken = await otherIssuer.signIdToken(createClaims({ iss: issuer.provider.issuers[0] }));

  expect((await signIn({}, { idToken })).body).toMatchObject({ code: 'invalid_id_token' });
});

test('Apple’s hashed nonce and textual email_verified are accepted', async () => {
  const nonce = createHash('sha256').update('raw').digest('hex');
  const claims = createClaims({
    nonce,
    email: 'a1@privaterelay.appleid.com',
    email_verified: 'true',
  });

  expect((await signIn(claims, { provider: 'apple', nonce: 'raw' })).body).toHaveProperty('token');
});

test('deleting the account revokes the Apple grant', async () => {
  const revokeToken = vi.spyOn(grants, 'revokeToken');
  const { body } = await signIn(createClaims(), { provider: 'apple', authorizationCode: 'code' });

  await createApiClient(server.url, body.token).request('DELETE', '/account');

  expect(revokeToken).toHaveBeenCalledExactlyOnceWith('refresh-for-code', 'dev-client');
});

test('a failed code exchange does not block the sign-in', async () => {
  vi.spyOn(grants, 'exchangeCode').mockRejectedValue(new Error('HTTP 503'));

  const { body } = await signIn(createClaims(), { provider: 'apple', authorizationCode: 'code' });

  expect(body).toHaveProperty('token');
});

test('signing in after deletion creates a new account', async () => {
  const claims = createClaims();
  const first = await signIn(claims);
  await createApiClient(server.url, first.body.token).request('DELETE', '/account');

  const second = await signIn(claims);

  expect(second.status).toBe(200);
  expect(second.body.userId).not.toBe(first.body.userId);
});

test('keys that cannot be fetched are an outage, not a wrong token', async () => {
  const google = { ...issuer.provider, jwksUrl: `${issuer.provider.jwksUrl}/missing` };
  const brokenServer = await startServerForTest({
    database: server.database,
    identityProviders: { google },
  });

  expect((await signIn(createClaims(), {}, brokenServer)).status).toBe(503);
});
