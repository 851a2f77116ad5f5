import { eq } from 'drizzle-orm';
import { ApiError } from '../http/api-error';
import { runTransaction, type Database, type Transaction } from './database';
import { accounts } from './schema';

/**
 * Runs `callback` with the account's row locked, which orders all of its writes across processes.
 * Throws `account_deleted` if the account is gone. `callback` must not call an outside service.
 */
export function runAccountTransaction<Result>(
  db: Database,
  userId: string,
  callback: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(db, async (tx) => {
    const [account] = await tx
      .select({ id: accounts.id })
      .from(accounts)
      .where(eq(accounts.id, userId))
      .for('no key update');
    if (!account) throw new ApiError('account_deleted');
    return callback(tx);
  });
}
