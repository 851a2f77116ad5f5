import { emailSchema } from '@fsf/contract/auth';
import type { App } from '@fsf/server/dependencies';
import type { IdentityProvider } from '@fsf/server/services';
import { OAuth2Server } from 'oauth2-mock-server';
import * as z from 'zod';

const CLIENT_ID = 'dev-client';

export interface Issuer {
  provider: IdentityProvider;
  signIdToken(claims: Record<string, unknown>): Promise<string>;
  close(): Promise<void>;
}

/** An OpenID Connect issuer on a free loopback port, which stands in for Google and Apple. */
export async function startIssuer(): Promise<Issuer> {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('ES256');
  await server.start(0, '127.0.0.1');
  const url = `http://127.0.0.1:${server.address().port}`;
  server.issuer.url = url;
  return {
    provider: { issuers: [url], audiences: [CLIENT_ID], jwksUrl: `${url}/jwks` },
    signIdToken: (claims) =>
      server.issuer.buildToken({
        scopesOrTransform: (_header, payload) =>
          void Object.assign(payload, { aud: CLIENT_ID }, claims),
      }),
    close: () => server.stop(),
  };
}

export function registerIssuerRoutes(app: App, issuer: Issuer): void {
  app.post(
    '/dev/id-tokens',
    { schema: { body: z.object({ email: emailSchema }) } },
    async ({ body: { email } }) => {
      const domain = email.slice(email.indexOf('@') + 1);
      return {
        idToken: await issuer.signIdToken({ sub: email, email, email_verified: true, hd: domain }),
      };
    },
  );
}
