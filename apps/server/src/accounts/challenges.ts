import { randomInt, randomUUID } from 'node:crypto';
import { CODE_LENGTH, type ChallengeResponse, type ConfirmRequest } from '@fsf/contract/auth';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../db/database';
import { challenges } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { callService } from '../outside-service';
import { hashWithSecret } from './keyed-hash';
import { CODE_LIFETIME_MINUTES, type MailContent } from './mail-messages';

const MAX_CODE_ATTEMPTS = 5;

type Challenge = typeof challenges.$inferSelect;
type NewChallenge = Pick<
  typeof challenges.$inferInsert,
  'purpose' | 'email' | 'passwordHash' | 'identity'
>;

/** A code works only with its `challengeId`, so nobody can be led to confirm another's sign-up. */
export async function startChallenge(
  { db, mailer, settings }: Pick<Dependencies, 'db' | 'mailer' | 'settings'>,
  challenge: NewChallenge,
  composeMail: (code: string) => MailContent,
): Promise<ChallengeResponse> {
  const id = randomUUID();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await db.insert(challenges).values({
    ...challenge,
    id,
    codeHash: hashWithSecret(settings.secret, id + code),
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000),
  });
  await callService(settings, 'mail', () =>
    mailer.sendMail({ to: challenge.email, ...composeMail(code) }),
  );
  return { challengeId: id, email: challenge.email };
}

/** Checks the code, then uses up the challenge in one transaction with `onConfirmed`. */
export async function completeChallenge<Result>(
  { db, settings }: Pick<Dependencies, 'db' | 'settings'>,
  purpose: Challenge['purpose'],
  { challengeId, code }: ConfirmRequest,
  onConfirmed: (tx: Transaction, challenge: Challenge) => Promise<Result>,
): Promise<Result> {
  const [challenge] = await db
    .update(challenges)
    .set({ attemptCount: sql`${challenges.attemptCount} + 1` })
    .where(
      and(
        eq(challenges.id, challengeId),
        eq(challenges.purpose, purpose),
        lt(challenges.attemptCount, MAX_CODE_ATTEMPTS),
        gt(challenges.expiresAt, sql`now()`),
      ),
    )
    .returning();
  if (challenge?.codeHash !== hashWithSecret(settings.secret, challengeId + code)) {
    throw new ApiError('invalid_code');
  }
  return runTransaction(db, async (tx) => {
    const { rowCount } = await tx.delete(challenges).where(eq(challenges.id, challengeId));
    if (rowCount === 0) throw new ApiError('invalid_code');
    return onConfirmed(tx, challenge);
  });
}
