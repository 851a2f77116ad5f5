import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { exportJWK, jwtVerify, SignJWT } from 'jose';

import { sendJson, startHttpServer } from './http-server';

const ISSUER = 'https://appleid.apple.com';
const TEAM_ID = 'TEAM123456';
const KEY_ID = 'KEY1234567';

/** Apple's documented `/auth/keys`, `/auth/token` and `/auth/revoke` endpoints. */
export async function startAppleDouble() {
  const developerKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const issuerKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const codes = new Map<string, { clientId: string; redirectUri?: string }>();
  /** The client id of each refresh token that has not been revoked. */
  const grants = new Map<string, string>();

  async function isValidClient({ client_id, client_secret = '' }: Record<string, string>) {
    const claims = { issuer: TEAM_ID, subject: client_id, audience: ISSUER, maxTokenAge: '180d' };
    return jwtVerify(client_secret, developerKeys.publicKey, claims).then(
      ({ protectedHeader }) => protectedHeader.kid === KEY_ID,
      () => false,
    );
  }

  const server = await startHttpServer(async (request, body, response) => {
    if (request.url === '/auth/keys') {
      const key = { ...(await exportJWK(issuerKeys.publicKey)), kid: 'apple', alg: 'RS256' };
      return sendJson(response, 200, { keys: [key] });
    }
    const isForm = request.headers['content-type']?.startsWith('application/x-www-form-urlencoded');
    const form = Object.fromEntries(new URLSearchParams(isForm ? body.toString() : ''));
    const { client_id: clientId = '', code = '', token = '' } = form;
    if (!(await isValidClient(form))) return sendJson(response, 400, { error: 'invalid_client' });

    if (request.url === '/auth/revoke') {
      if (grants.get(token) === clientId) grants.delete(token);
      return response.end();
    }
    const authorization = codes.get(code);
    codes.delete(code);
    if (
      form.grant_type !== 'authorization_code' ||
      authorization?.clientId !== clientId ||
      authorization.redirectUri !== form.redirect_uri
    ) {
      return sendJson(response, 400, { error: 'invalid_grant' });
    }
    const refreshToken = randomUUID();
    grants.set(refreshToken, clientId);
    sendJson(response, 200, { access_token: randomUUID(), refresh_token: refreshToken });
  });

  return {
    grants,
    close: server.close,
    settings: {
      APPLE_API_URL: server.url,
      APPLE_BUNDLE_ID: 'com.example.fengshui',
      APPLE_SERVICES_ID: 'com.example.fengshui.web',
      APPLE_REDIRECT_URL: 'https://fengshui.example.com/sign-in',
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: KEY_ID,
      APPLE_PRIVATE_KEY: String(developerKeys.privateKey.export({ type: 'pkcs8', format: 'pem' })),
    },

    /** Returns what the app receives when the user completes Apple's sign-in. */
    async authorizeUser(clientId: string, redirectUri?: string) {
      const authorizationCode = randomUUID();
      const nonce = randomUUID();
      codes.set(authorizationCode, { clientId, redirectUri });
      const email = `${randomUUID()}@privaterelay.appleid.com`;
      const idToken = await new SignJWT({ email, email_verified: 'true', nonce })
        .setProtectedHeader({ alg: 'RS256', kid: 'apple' })
        .setIssuer(ISSUER)
        .setAudience(clientId)
        .setSubject(randomUUID())
        .setIssuedAt()
        .setExpirationTime('10m')
        .sign(issuerKeys.privateKey);
      return { idToken, nonce, authorizationCode };
    },
  };
}
