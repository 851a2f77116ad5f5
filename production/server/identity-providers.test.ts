import { createPrivateKey } from 'node:crypto';

import { afterAll, assert, expect, test } from 'vitest';

import { createAppleProvider } from './identity-providers';
import { startAppleDouble } from './test/apple-double';

const apple = await startAppleDouble();
afterAll(apple.close);

const { APPLE_BUNDLE_ID, APPLE_SERVICES_ID, APPLE_REDIRECT_URL } = apple.settings;
const { grants } = createAppleProvider({
  ...apple.settings,
  APPLE_PRIVATE_KEY: createPrivateKey(apple.settings.APPLE_PRIVATE_KEY),
});
assert(grants);

test.each([
  { flow: 'iOS', clientId: APPLE_BUNDLE_ID, redirectUri: undefined },
  { flow: 'web', clientId: APPLE_SERVICES_ID, redirectUri: APPLE_REDIRECT_URL },
])(
  'exchanges a code from the $flow flow for a refresh token',
  async ({ clientId, redirectUri }) => {
    const { authorizationCode } = await apple.authorizeUser(clientId, redirectUri);

    const refreshToken = await grants.exchangeCode(authorizationCode, clientId);

    expect(apple.grants.get(refreshToken)).toBe(clientId);
  },
);

test('rejects a code that Apple does not know', async () => {
  await expect(grants.exchangeCode('unknown', APPLE_BUNDLE_ID)).rejects.toMatchObject({
    data: { error: 'invalid_grant' },
  });
});

test('revokes a refresh token', async () => {
  const { authorizationCode } = await apple.authorizeUser(APPLE_BUNDLE_ID);
  const refreshToken = await grants.exchangeCode(authorizationCode, APPLE_BUNDLE_ID);

  await grants.revokeToken(refreshToken, APPLE_BUNDLE_ID);

  expect(apple.grants.has(refreshToken)).toBe(false);
});
