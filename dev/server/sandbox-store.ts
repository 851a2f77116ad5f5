import { timestampSchema } from '@fsf/contract/text';
import { SUBSCRIPTION_PRODUCT_ID } from '@fsf/contract/entitlements';
import { requireSession } from '@fsf/server/accounts/sessions';
import type { Database } from '@fsf/server/db/database';
import type { App } from '@fsf/server/dependencies';
import { prepareEntitlementStatus } from '@fsf/server/entitlements/entitlement-status';
import { PRODUCT_IDS, refreshEntitlements } from '@fsf/server/entitlements/refresh-entitlements';
import type { ErasureDependencies } from '@fsf/server/privacy/erasures';
import type { StorePurchase, StoreService } from '@fsf/server/services';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';

const SUBSCRIPTION_PERIOD_MS = 30 * 86_400_000;

interface SandboxStore extends StoreService {
  /** A subscription lasts 30 days and a spread for good, unless `expiresAt` is given. */
  recordPurchase(userId: string, productId: string, expiresAt?: Date): Promise<void>;
  refundPurchase(userId: string, productId: string): Promise<void>;
}

/** Keeps its purchases in a schema of its own, so that they outlive a restart as a store's do. */
export async function createSandboxStore({ $client: pool }: Database): Promise<SandboxStore> {
  await pool.query(`
    select pg_advisory_xact_lock(hashtext('sandbox'));
    create schema if not exists sandbox;
    create table if not exists sandbox.purchases (
      customer_id uuid, product_id text, expires_at timestamptz, primary key (customer_id, product_id)
    )`);

  return {
    async recordPurchase(userId, productId, expiresAt) {
      const periodEnd =
        productId === SUBSCRIPTION_PRODUCT_ID
          ? new Date(Date.now() + SUBSCRIPTION_PERIOD_MS)
          : null;
      await pool.query(
        `insert into sandbox.purchases values ($1, $2, $3)
         on conflict (customer_id, product_id) do update set expires_at = $3`,
        [userId, productId, expiresAt ?? periodEnd],
      );
    },
    async refundPurchase(userId, productId) {
      await pool.query('delete from sandbox.purchases where customer_id = $1 and product_id = $2', [
        userId,
        productId,
      ]);
    },
    async getPurchases(userId) {
      const { rows } = await pool.query<StorePurchase>(
        `select product_id as "productId", expires_at as "expiresAt", true as "isSandbox"
         from sandbox.purchases where customer_id = $1`,
        [userId],
      );
      return rows;
    },
    async deleteCustomer(userId) {
      await pool.query('delete from sandbox.purchases where customer_id = $1', [userId]);
    },
  };
}

/** Each route changes the store, then refreshes the entitlements as the store's webhook would. */
export async function registerPurchaseRoutes(
  app: App,
  dependencies: ErasureDependencies & { store: SandboxStore },
): Promise<void> {
  const { db, store } = dependencies;
  const getEntitlementStatus = prepareEntitlementStatus(dependencies);
  const productSchema = z.object({ productId: z.enum(PRODUCT_IDS) });

  async function refreshStatus(request: Pick<FastifyRequest, 'userId' | 'headers'>) {
    await refreshEntitlements(dependencies, request.userId);
    return getEntitlementStatus(request);
  }

  await app.register((signedIn: App, _options, done) => {
    requireSession(signedIn, db);
    signedIn.post(
      '/dev/purchases',
      { schema: { body: productSchema.extend({ expiresAt: timestampSchema.optional() }) } },
      async (request) => {
        const { productId, expiresAt } = request.body;
        await store.recordPurchase(
          request.userId,
          productId,
          expiresAt === undefined ? undefined : new Date(expiresAt),
        );
        return refreshStatus(request);
      },
    );
    signedIn.post('/dev/purchases/restore', refreshStatus);
    signedIn.post('/dev/purchases/expire', { schema: { body: productSchema } }, async (request) => {
      await store.recordPurchase(
        request.userId,
        request.body.productId,
        new Date(Date.now() - 1000),
      );
      return refreshStatus(request);
    });
    signedIn.post('/dev/purchases/refund', { schema: { body: productSchema } }, async (request) => {
      await store.refundPurchase(request.userId, request.body.productId);
      return refreshStatus(request);
    });
    done();
  });
}
