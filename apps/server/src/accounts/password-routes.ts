import {
  challengeResponseSchema,
  confirmRequestSchema,
  passwordResetConfirmRequestSchema,
  passwordResetRequestSchema,
  sessionResponseSchema,
  signInRequestSchema,
  signUpRequestSchema,
} from '@fsf/contract/auth';
import { eq } from 'drizzle-orm';
import { runTransaction } from '../db/database';
import { accounts, challenges, sessions } from '../db/schema';
import type { App, Dependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { findAccountByEmail, linkIdentity, upsertAccount } from './account-store';
import { createAttemptLimiter } from './attempt-limiter';
import { completeChallenge, startChallenge } from './challenges';
import {
  composeAccountExistsMail,
  composeConfirmationMail,
  composeNoAccountMail,
  composeResetMail,
} from './mail-messages';
import { hashPassword, verifyPassword } from './passwords';
import { createSession } from './sessions';

/** No response shows whether an address has an account. Only the mail to that address does. */
export function registerPasswordRoutes(
  app: App,
  dependencies: Pick<Dependencies, 'db' | 'mailer' | 'settings'>,
): void {
  const { db } = dependencies;
  const codeLimiter = createAttemptLimiter(dependencies, 'codesPerHour');
  const signInLimiter = createAttemptLimiter(dependencies, 'failedSignInsPerHour');

  app.post(
    '/auth/sign-up',
    {
      schema: {
        summary: 'Mail a code that creates an account',
        body: signUpRequestSchema,
        response: { 200: challengeResponseSchema },
      },
    },
    async ({ body: { email, password } }) => {
      await codeLimiter.countAttempt(email);
      const account = await findAccountByEmail(db, email);
      return startChallenge(
        dependencies,
        { purpose: 'confirm', email, passwordHash: await hashPassword(password) },
        account ? composeAccountExistsMail : composeConfirmationMail,
      );
    },
  );

  app.post(
    '/auth/confirm',
    {
      schema: {
        summary: 'Confirm an address and sign in',
        body: confirmRequestSchema,
        response: { 200: sessionResponseSchema },
      },
    },
    ({ body }) =>
      completeChallenge(dependencies, 'confirm', body, async (tx, challenge) => {
        const account = await upsertAccount(tx, challenge.email, challenge.passwordHash);
        if (challenge.identity) await linkIdentity(tx, account.id, challenge.identity);
        return createSession(tx, account);
      }),
  );

  app.post(
    '/auth/sign-in',
    {
      schema: {
        summary: 'Sign in with a password',
        body: signInRequestSchema,
        response: { 200: sessionResponseSchema },
      },
    },
    async ({ body: { email, password } }) => {
      await signInLimiter.countAttempt(email);
      const account = await findAccountByEmail(db, email);
      const isCorrect = await verifyPassword(account?.passwordHash, password);
      if (!account || !isCorrect) throw new ApiError('invalid_credentials');
      await signInLimiter.clearAttempts(email);
      return runTransaction(db, async (tx) => {
        // A reset that commits during the slow check must not leave this session behind.
        const [current] = await tx
          .select()
          .from(accounts)
          .where(eq(accounts.id, account.id))
          .for('share');
        if (current?.passwordHash !== account.passwordHash)
          throw new ApiError('invalid_credentials');
        return createSession(tx, account);
      });
    },
  );

  app.post(
    '/auth/password-reset',
    {
      schema: {
        summary: 'Mail a code that sets a new password',
        body: passwordResetRequestSchema,
        response: { 200: challengeResponseSchema },
      },
    },
    async ({ body: { email } }) => {
      await codeLimiter.countAttempt(email);
      const account = await findAccountByEmail(db, email);
      return startChallenge(
        dependencies,
        { purpose: 'reset', email },
        account ? composeResetMail : composeNoAccountMail,
      );
    },
  );

  app.post(
    '/auth/password-reset/confirm',
    {
      schema: {
        summary: 'Set a new password, end all other sessions and sign in',
        body: passwordResetConfirmRequestSchema,
        response: { 200: sessionResponseSchema },
      },
    },
    async ({ body }) => {
      const passwordHash = await hashPassword(body.password);
      const session = await completeChallenge(
        dependencies,
        'reset',
        body,
        async (tx, { email }) => {
          const account = await upsertAccount(tx, email, passwordHash);
          await tx.delete(sessions).where(eq(sessions.userId, account.id));
          await tx.delete(challenges).where(eq(challenges.email, email));
          return createSession(tx, account);
        },
      );
      await signInLimiter.clearAttempts(session.email);
      return session;
    },
  );
}
