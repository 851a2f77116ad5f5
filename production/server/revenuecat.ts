import { createHash, timingSafeEqual } from 'node:crypto';

import type { StorePurchase, StoreService } from '@fsf/server/services';
import { FetchError, ofetch } from 'ofetch';
import * as z from 'zod';

import type { RevenueCatSettings } from './settings';

const timestampSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));

const customerSchema = z.object({
  entitlements: z.record(
    z.string(),
    z.object({
      expires_date: timestampSchema.nullable(),
      grace_period_expires_date: timestampSchema.nullish(),
      // Temporarily unavailable while RevenueCat cannot validate the purchase with the store.
      product_identifier: z.string().nullish(),
    }),
  ),
  subscriptions: z.record(
    z.string(),
    z.object({ is_sandbox: z.boolean(), refunded_at: timestampSchema.nullish() }),
  ),
  non_subscriptions: z.record(z.string(), z.array(z.object({ is_sandbox: z.boolean() }))),
});
type Customer = z.infer<typeof customerSchema>;

const customerResponseSchema = z.object({ subscriber: customerSchema });

const customerIdsSchema = z.array(z.string()).nullish();
const webhookSchema = z.object({
  event: z.object({
    app_user_id: z.string().nullish(),
    original_app_user_id: z.string().nullish(),
    aliases: customerIdsSchema,
    transferred_from: customerIdsSchema,
    transferred_to: customerIdsSchema,
  }),
});

/** Entitlement identifiers in RevenueCat are our product ids, whatever each store calls its own. */
function listPurchases(customer: Customer): StorePurchase[] {
  return Object.entries(customer.entitlements).map(([productId, entitlement]) => {
    const storeProductId = entitlement.product_identifier ?? '';
    const subscription = customer.subscriptions[storeProductId];
    const transaction = subscription ?? customer.non_subscriptions[storeProductId]?.at(-1);

    const paidUntil = entitlement.expires_date;
    const graceUntil = subscription?.refunded_at ? null : entitlement.grace_period_expires_date;
    return {
      productId,
      expiresAt: paidUntil && graceUntil && graceUntil > paidUntil ? graceUntil : paidUntil,
      isSandbox: transaction?.is_sandbox ?? false,
    };
  });
}

function isEqualSecret(actual: string, expected: string): boolean {
  const hashText = (text: string) => createHash('sha256').update(text).digest();
  return timingSafeEqual(hashText(actual), hashText(expected));
}

export function createRevenueCatStore(settings: RevenueCatSettings): StoreService {
  const fetchApi = ofetch.create({
    baseURL: settings.REVENUECAT_API_URL,
    headers: { authorization: `Bearer ${settings.REVENUECAT_SECRET_KEY}` },
    retry: 0,
  });

  return {
    // This request creates an unknown customer, so it must never be made for a deleted account.
    async getPurchases(userId, signal) {
      const body = await fetchApi<unknown>(`/subscribers/${userId}`, { signal });
      return listPurchases(customerResponseSchema.parse(body).subscriber);
    },

    async deleteCustomer(userId, signal) {
      try {
        await fetchApi(`/subscribers/${userId}`, { method: 'DELETE', signal });
      } catch (error) {
        if (!(error instanceof FetchError && error.status === 404)) throw error;
      }
    },

    // Events repeat and arrive out of order, so only the customers that they name are used.
    parseWebhook(authorization, body) {
      const expected = settings.REVENUECAT_WEBHOOK_AUTHORIZATION;
      if (!isEqualSecret(authorization ?? '', expected)) return undefined;
      const event = webhookSchema.safeParse(body).data?.event ?? {};
      const customerIds = Object.values(event).flat();
      return [...new Set(customerIds.filter((id) => typeof id === 'string'))];
    },
  };
}
