import { randomUUID } from 'node:crypto';

import { sendJson, startHttpServer } from './http-server';

const PURCHASE_DATE = '2026-12-01T09:00:00Z';

interface SubscriptionDates {
  expires_date: string;
  grace_period_expires_date?: string;
  refunded_at?: string;
  unsubscribe_detected_at?: string;
}

function createCustomer(userId: string) {
  return {
    entitlements: {} as Record<string, object>,
    subscriptions: {} as Record<string, object>,
    non_subscriptions: {} as Record<string, object[]>,
    other_purchases: {},
    first_seen: PURCHASE_DATE,
    management_url: null,
    original_app_user_id: userId,
  };
}

/** The two `/subscribers/{app_user_id}` operations of RevenueCat's openapi-spec/api-v1.yaml. */
export async function startRevenueCatDouble() {
  const secretKey = `sk_${randomUUID()}`;
  const customers = new Map<string, ReturnType<typeof createCustomer>>();

  function getOrCreateCustomer(userId: string) {
    const customer = customers.get(userId) ?? createCustomer(userId);
    customers.set(userId, customer);
    return customer;
  }

  const server = await startHttpServer((request, _body, response) => {
    const userId = /^\/v1\/subscribers\/([^/]+)$/.exec(request.url ?? '')?.[1];
    if (request.headers.authorization !== `Bearer ${secretKey}`) {
      return sendJson(response, 401, { message: 'Invalid API key' });
    }
    if (userId && request.method === 'GET') {
      const status = customers.has(userId) ? 200 : 201;
      const subscriber = getOrCreateCustomer(userId);
      return sendJson(response, status, { request_date_ms: Date.now(), subscriber });
    }
    if (userId && request.method === 'DELETE' && customers.delete(userId)) {
      return sendJson(response, 200, { app_user_id: userId, deleted: true });
    }
    sendJson(response, 404, { message: 'Not found' });
  });

  return {
    customers,
    close: server.close,
    settings: {
      REVENUECAT_API_URL: `${server.url}/v1`,
      REVENUECAT_SECRET_KEY: secretKey,
      REVENUECAT_WEBHOOK_AUTHORIZATION: `Bearer ${randomUUID()}`,
    },

    addSandboxPurchase(userId: string, entitlementId: string) {
      const customer = getOrCreateCustomer(userId);
      const storeProductId = `com.example.${entitlementId}`;
      customer.non_subscriptions[storeProductId] = [
        { id: 'cadba0c81b', is_sandbox: true, purchase_date: PURCHASE_DATE, store: 'app_store' },
      ];
      customer.entitlements[entitlementId] = {
        expires_date: null,
        grace_period_expires_date: null,
        product_identifier: storeProductId,
        purchase_date: PURCHASE_DATE,
      };
    },

    removePurchases(userId: string) {
      customers.set(userId, createCustomer(userId));
    },

    setSubscription(userId: string, dates: SubscriptionDates) {
      const customer = getOrCreateCustomer(userId);
      customer.subscriptions.monthly = {
        grace_period_expires_date: null,
        refunded_at: null,
        unsubscribe_detected_at: null,
        is_sandbox: false,
        purchase_date: PURCHASE_DATE,
        store: 'play_store',
        ...dates,
      };
      customer.entitlements.subscription = {
        expires_date: dates.expires_date,
        grace_period_expires_date: dates.grace_period_expires_date ?? null,
        product_identifier: 'monthly',
        purchase_date: PURCHASE_DATE,
      };
    },
  };
}

export function createWebhookBody(type: string, fields: object) {
  return { api_version: '1.0', event: { id: randomUUID(), type, ...fields } };
}
