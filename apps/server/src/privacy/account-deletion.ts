import { eq } from 'drizzle-orm';
import { createAttemptLimiter } from '../accounts/attempt-limiter';
import { runAccountTransaction } from '../db/account-transaction';
import { getOnlyRow, type Transaction } from '../db/database';
import { accounts, challenges, identities } from '../db/schema';
import { attemptErasure, insertErasure, type ErasureDependencies } from './erasures';

/** Also records the work that remains outside the database. `tx` must hold the account's lock. */
export async function deleteAccountRows(tx: Transaction, userId: string) {
  const linkedIdentities = await tx.select().from(identities).where(eq(identities.userId, userId));
  const { email } = getOnlyRow(
    await tx.delete(accounts).where(eq(accounts.id, userId)).returning(),
  );
  await tx.delete(challenges).where(eq(challenges.email, email));
  return { email, erasure: await insertErasure(tx, userId, linkedIdentities) };
}

export async function deleteAccount(
  dependencies: ErasureDependencies,
  userId: string,
): Promise<void> {
  const { email, erasure } = await runAccountTransaction(dependencies.db, userId, (tx) =>
    deleteAccountRows(tx, userId),
  );
  await createAttemptLimiter(dependencies, 'codesPerHour').clearAttempts(email);
  await createAttemptLimiter(dependencies, 'failedSignInsPerHour').clearAttempts(email);
  await attemptErasure(dependencies, erasure);
}
