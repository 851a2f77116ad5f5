import type { ConsentKind, ConsentsResponse } from '@fsf/contract/consents';
import { eq, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/database';
import { consents } from '../db/schema';
import { ApiError } from '../http/api-error';
import { deletePalmData } from '../images/cleanup';

/** An `ai` answer holds only for the provider that it named. */
export async function getConsents(
  db: Queryable,
  userId: string,
  providerName?: string,
): Promise<ConsentsResponse> {
  const statuses: ConsentsResponse = { ai: 'unasked', palm: 'unasked' };
  for (const answer of await db.select().from(consents).where(eq(consents.userId, userId))) {
    if (answer.kind === 'ai' && answer.providerName !== (providerName ?? null)) continue;
    statuses[answer.kind] = answer.isGranted ? 'granted' : 'declined';
  }
  return statuses;
}

/** Withdrawing `palm` also deletes the palm data, so `tx` must hold the account's lock. */
export async function saveConsent(
  tx: Transaction,
  answer: { userId: string; kind: ConsentKind; isGranted: boolean; providerName: string | null },
): Promise<void> {
  await tx
    .insert(consents)
    .values(answer)
    .onConflictDoUpdate({
      target: [consents.userId, consents.kind],
      set: { ...answer, answeredAt: sql`now()` },
    });
  if (answer.kind === 'palm' && !answer.isGranted) await deletePalmData(tx, answer.userId);
}

/** An engine without a `providerName` sends nothing outside, and needs no consent. */
export async function assertAiConsent(
  db: Queryable,
  userId: string,
  providerName: string | undefined,
): Promise<void> {
  if (providerName === undefined) return;
  const { ai } = await getConsents(db, userId, providerName);
  if (ai !== 'granted') throw new ApiError('ai_consent_required');
}

export async function assertPalmConsent(db: Queryable, userId: string): Promise<void> {
  const { palm } = await getConsents(db, userId);
  if (palm !== 'granted') throw new ApiError('palm_consent_required');
}
