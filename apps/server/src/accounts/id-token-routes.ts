import { idTokenRequestSchema, idTokenResponseSchema } from '@fsf/contract/auth';
import { runTransaction } from '../db/database';
import type { Identity } from '../db/schema';
import type { App, Dependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { callService } from '../outside-service';
import type { IdentityProvider } from '../services';
import { findAccountByIdentity, linkIdentity, upsertAccount } from './account-store';
import { createAttemptLimiter } from './attempt-limiter';
import { startChallenge } from './challenges';
import { createIdTokenVerifier } from './id-tokens';
import { composeConfirmationMail } from './mail-messages';
import { createSession } from './sessions';

/** A failed exchange does not block the sign-in: the next sign-in brings a new code. */
async function obtainGrant(
  { settings, monitoring }: Pick<Dependencies, 'settings' | 'monitoring'>,
  { grants }: IdentityProvider,
  clientId: string,
  authorizationCode: string | undefined,
): Promise<Identity['grant']> {
  if (!grants || authorizationCode === undefined) return null;
  try {
    const refreshToken = await callService(settings, 'identity', () =>
      grants.exchangeCode(authorizationCode, clientId),
    );
    return { clientId, refreshToken };
  } catch (error) {
    monitoring.captureError(error, { task: 'exchange_authorization_code' });
    return null;
  }
}

export function registerIdTokenRoutes(
  app: App,
  dependencies: Pick<
    Dependencies,
    'db' | 'identityProviders' | 'mailer' | 'monitoring' | 'settings'
  >,
): void {
  const { db, identityProviders, settings } = dependencies;
  const codeLimiter = createAttemptLimiter(dependencies, 'codesPerHour');
  const providers = new Map(
    Object.entries(identityProviders).map(([id, provider]) => [
      id,
      provider && { ...provider, verifyIdToken: createIdTokenVerifier(provider, settings) },
    ]),
  );

  app.post(
    '/auth/id-token',
    {
      schema: {
        summary: 'Sign in with Google or Apple',
        body: idTokenRequestSchema,
        response: { 200: idTokenResponseSchema },
      },
    },
    async ({ body }) => {
      const provider = providers.get(body.provider);
      if (!provider)
        throw new ApiError('invalid_request', 'That way of signing in isn’t available.');

      const { subject, clientId, email, isEmailProven } = await provider.verifyIdToken(body);
      const grant = await obtainGrant(dependencies, provider, clientId, body.authorizationCode);
      const identity = { provider: body.provider, subject, grant };

      const linkedAccount = await findAccountByIdentity(db, identity);
      const accountEmail = linkedAccount?.email ?? email;
      if (accountEmail === undefined) {
        throw new ApiError(
          'invalid_id_token',
          'That account has no e-mail address to sign up with.',
        );
      }
      if (!linkedAccount && !isEmailProven) {
        await codeLimiter.countAttempt(accountEmail);
        return startChallenge(
          dependencies,
          { purpose: 'confirm', email: accountEmail, identity },
          composeConfirmationMail,
        );
      }
      return runTransaction(db, async (tx) => {
        const account = await upsertAccount(tx, accountEmail);
        await linkIdentity(tx, account.id, identity);
        return createSession(tx, account);
      });
    },
  );
}
