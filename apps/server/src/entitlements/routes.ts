import { entitlementsResponseSchema } from '@fsf/contract/entitlements';
import * as z from 'zod';
import type { App } from '../dependencies';
import { ApiError } from '../http/api-error';
import { localDateHeadersSchema } from '../http/request-headers';
import type { ErasureDependencies } from '../privacy/erasures';
import { prepareEntitlementStatus } from './entitlement-status';
import { refreshEntitlements } from './refresh-entitlements';

export function registerEntitlementRoutes(app: App, dependencies: ErasureDependencies): void {
  const getEntitlementStatus = prepareEntitlementStatus(dependencies);
  const schema = { headers: localDateHeadersSchema, response: { 200: entitlementsResponseSchema } };

  app.get(
    '/entitlements',
    { schema: { ...schema, summary: 'List purchases and the free uses left' } },
    getEntitlementStatus,
  );

  app.post(
    '/entitlements/refresh',
    { schema: { ...schema, summary: 'Read the purchases from the store again' } },
    async (request) => {
      await refreshEntitlements(dependencies, request.userId);
      return getEntitlementStatus(request);
    },
  );
}

/** An event only prompts a new read of the store, so duplicates and reordering are harmless. */
export function registerStoreWebhookRoute(app: App, dependencies: ErasureDependencies): void {
  const { store } = dependencies;
  if (!store.parseWebhook) return;

  app.post(
    '/webhooks/store',
    { schema: { summary: 'Receive a store event', response: { 200: z.object({}) } } },
    async ({ headers, body }) => {
      const customerIds = store.parseWebhook?.(headers.authorization, body);
      if (!customerIds) throw new ApiError('unauthenticated', 'The Authorization header is wrong.');
      const userIds = customerIds.filter((customerId) => z.regexes.guid.test(customerId));
      await Promise.all(
        userIds.map((userId) => refreshEntitlements(dependencies, userId.toLowerCase())),
      );
      return {};
    },
  );
}
