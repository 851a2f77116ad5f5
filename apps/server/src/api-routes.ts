import { IDENTITY_PROVIDER_IDS } from '@fsf/contract/auth';
import { configResponseSchema } from '@fsf/contract/config';
import { sql } from 'drizzle-orm';
import * as z from 'zod';
import { registerSignInRoutes, registerSignOutRoute } from './accounts/routes';
import { requireSession } from './accounts/sessions';
import { registerChatRoutes } from './chat/routes';
import type { App, Dependencies } from './dependencies';
import { registerEntitlementRoutes, registerStoreWebhookRoute } from './entitlements/routes';
import { registerRequestRateLimit } from './http/rate-limits';
import { registerImageRoutes } from './images/routes';
import { registerPrivacyRoutes } from './privacy/routes';
import { registerReadingRoutes } from './readings/routes';
import { registerSyncRoutes } from './records/routes';
import { registerReportRoutes } from './reports/routes';

function registerStatusRoutes(app: App, { db, engine, identityProviders }: Dependencies): void {
  app.get(
    '/health',
    {
      schema: {
        summary: 'Check that the database answers',
        response: { 200: z.object({ status: z.string() }) },
      },
    },
    async () => {
      await db.execute(sql`select 1`);
      return { status: 'ok' };
    },
  );

  app.get(
    '/config',
    {
      schema: {
        summary: 'Name the sign-in and AI providers',
        response: { 200: configResponseSchema },
      },
    },
    () => ({
      identityProviders: IDENTITY_PROVIDER_IDS.filter((id) => identityProviders[id] !== undefined),
      aiProviderName: engine.providerName ?? null,
    }),
  );
}

export async function registerApiRoutes(app: App, dependencies: Dependencies): Promise<void> {
  // Browsers cache a 410 by default, which would wipe the next account to sign in there.
  app.addHook('onRequest', (_request, reply, done) => {
    void reply.header('cache-control', 'no-store');
    done();
  });
  await registerRequestRateLimit(app, dependencies.settings);
  registerStatusRoutes(app, dependencies);
  registerStoreWebhookRoute(app, dependencies);
  await registerSignInRoutes(app, dependencies);

  await app.register(async (signedIn: App) => {
    requireSession(signedIn, dependencies.db);
    registerSignOutRoute(signedIn, dependencies);
    await registerSyncRoutes(signedIn, dependencies);
    await registerImageRoutes(signedIn, dependencies);
    registerReadingRoutes(signedIn, dependencies);
    registerChatRoutes(signedIn, dependencies);
    registerEntitlementRoutes(signedIn, dependencies);
    registerReportRoutes(signedIn, dependencies);
    registerPrivacyRoutes(signedIn, dependencies);
  });
}
