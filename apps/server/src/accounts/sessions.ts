import { createHash, randomBytes } from 'node:crypto';
import type { SessionResponse } from '@fsf/contract/auth';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { createBatchLoader } from '../db/batch-loader';
import type { Database, Queryable } from '../db/database';
import { sessions } from '../db/schema';
import { ApiError } from '../http/api-error';

const DAY_MS = 86_400_000;
const SESSION_LIFETIME_MS = 90 * DAY_MS;
const RENEWAL_THRESHOLD_MS = 60 * DAY_MS;

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in account, in a scope that `requireSession` guards. */
    userId: string;
  }
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

function getTokenHash({ headers }: Pick<FastifyRequest, 'headers'>): string {
  const token = /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (token === undefined) throw new ApiError('unauthenticated');
  return hashToken(token);
}

const getNewExpiry = () => new Date(Date.now() + SESSION_LIFETIME_MS);

export async function createSession(
  db: Queryable,
  account: { id: string; email: string },
): Promise<SessionResponse> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = getNewExpiry();
  await db.insert(sessions).values({ tokenHash: hashToken(token), userId: account.id, expiresAt });
  return { token, userId: account.id, email: account.email, expiresAt: expiresAt.toISOString() };
}

export async function endSession(
  db: Queryable,
  request: Pick<FastifyRequest, 'headers'>,
): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, getTokenHash(request)));
}

function createSessionLoader(db: Database) {
  const sessionsQuery = db
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.tokenHash, sql`any(${sql.placeholder('tokenHashes')})`),
        gt(sessions.expiresAt, sql`now()`),
      ),
    )
    .prepare('find_sessions');
  return createBatchLoader(
    (tokenHashes: readonly string[]) => sessionsQuery.execute({ tokenHashes }),
    (session, tokenHash) => session.tokenHash === tokenHash,
  );
}

/** Makes every route of the scope `app` require a Bearer token, and sets `request.userId`. */
export function requireSession(app: FastifyInstance, db: Database): void {
  const sessionLoader = createSessionLoader(db);

  app.decorateRequest('userId', '');
  app.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ bearer: [] }] };
  });
  app.addHook('onRequest', async (request) => {
    const tokenHash = getTokenHash(request);
    const session = await sessionLoader.load(tokenHash);
    if (!session) throw new ApiError('unauthenticated');
    if (session.userId === null) throw new ApiError('account_deleted');
    request.userId = session.userId;

    if (session.expiresAt.getTime() - Date.now() < RENEWAL_THRESHOLD_MS) {
      await db
        .update(sessions)
        .set({ expiresAt: getNewExpiry() })
        .where(eq(sessions.tokenHash, tokenHash));
    }
  });
}
