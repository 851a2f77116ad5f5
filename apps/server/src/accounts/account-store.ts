import { and, eq, sql } from 'drizzle-orm';
import { getOnlyRow, type Queryable } from '../db/database';
import { accounts, identities, type Identity } from '../db/schema';

type Account = typeof accounts.$inferSelect;

export async function findAccountByEmail(
  db: Queryable,
  email: string,
): Promise<Account | undefined> {
  const [account] = await db.select().from(accounts).where(eq(accounts.email, email));
  return account;
}

export async function findAccountByIdentity(
  db: Queryable,
  { provider, subject }: Identity,
): Promise<Account | undefined> {
  const [row] = await db
    .select({ account: accounts })
    .from(identities)
    .innerJoin(accounts, eq(accounts.id, identities.userId))
    .where(and(eq(identities.provider, provider), eq(identities.subject, subject)));
  return row?.account;
}

/** Finds or creates the account of a proven address. A `passwordHash` replaces the stored one. */
export function upsertAccount(
  db: Queryable,
  email: string,
  passwordHash: string | null = null,
): Promise<Account> {
  return db
    .insert(accounts)
    .values({ email, passwordHash })
    .onConflictDoUpdate({
      target: accounts.email,
      set: { passwordHash: passwordHash ?? sql`${accounts.passwordHash}` },
    })
    .returning()
    .then(getOnlyRow);
}

export async function linkIdentity(
  db: Queryable,
  userId: string,
  identity: Identity,
): Promise<void> {
  await db
    .insert(identities)
    .values({ userId, ...identity })
    .onConflictDoUpdate({
      target: [identities.provider, identities.subject],
      set: { grant: identity.grant ?? sql`${identities.grant}` },
    });
}
