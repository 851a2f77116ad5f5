import type { IdentityProvider } from '@fsf/server/services';
import { SignJWT } from 'jose';
import { ofetch } from 'ofetch';
import * as z from 'zod';

import type { AppleSettings, GoogleSettings } from './settings';

const APPLE_ISSUER = 'https://appleid.apple.com';
const APPLE_TIMEOUT_MS = 10_000;

const tokenResponseSchema = z.object({ refresh_token: z.string() });

export function createGoogleProvider(settings: GoogleSettings): IdentityProvider {
  return {
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    audiences: settings.GOOGLE_CLIENT_IDS,
    jwksUrl: settings.GOOGLE_JWKS_URL,
  };
}

function signClientSecret(settings: AppleSettings, clientId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_KEY_ID })
    .setIssuer(settings.APPLE_TEAM_ID)
    .setSubject(clientId)
    .setAudience(APPLE_ISSUER)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(settings.APPLE_PRIVATE_KEY);
}

export function createAppleProvider(settings: AppleSettings): IdentityProvider {
  const { APPLE_BUNDLE_ID: bundleId, APPLE_SERVICES_ID: servicesId } = settings;

  async function postForm(path: string, clientId: string, fields: Record<string, string>) {
    const clientSecret = await signClientSecret(settings, clientId);
    return ofetch<unknown>(path, {
      baseURL: settings.APPLE_API_URL,
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(APPLE_TIMEOUT_MS),
    });
  }

  return {
    issuers: [APPLE_ISSUER],
    audiences: servicesId ? [bundleId, servicesId] : [bundleId],
    jwksUrl: new URL('/auth/keys', settings.APPLE_API_URL).href,
    grants: {
      async exchangeCode(code, clientId) {
        // Only the web flow's authorization request has a redirect URI to repeat.
        const redirectUrl = clientId === servicesId ? settings.APPLE_REDIRECT_URL : undefined;
        const body = await postForm('/auth/token', clientId, {
          grant_type: 'authorization_code',
          code,
          ...(redirectUrl && { redirect_uri: redirectUrl }),
        });
        return tokenResponseSchema.parse(body).refresh_token;
      },
      async revokeToken(token, clientId) {
        await postForm('/auth/revoke', clientId, { token, token_type_hint: 'refresh_token' });
      },
    },
  };
}
