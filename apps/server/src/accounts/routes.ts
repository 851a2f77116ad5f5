import { normalizeIP } from '@fastify/rate-limit';
import * as z from 'zod';
import type { App, Dependencies } from '../dependencies';
import { createAttemptLimiter } from './attempt-limiter';
import { registerIdTokenRoutes } from './id-token-routes';
import { registerPasswordRoutes } from './password-routes';
import { endSession } from './sessions';

export async function registerSignInRoutes(app: App, dependencies: Dependencies): Promise<void> {
  const addressLimiter = createAttemptLimiter(dependencies, 'authRequestsPerHour');
  await app.register((scope: App, _options, done) => {
    scope.addHook('onRequest', async (request) =>
      addressLimiter.countAttempt(normalizeIP(request.ip)),
    );
    registerPasswordRoutes(scope, dependencies);
    registerIdTokenRoutes(scope, dependencies);
    done();
  });
}

export function registerSignOutRoute(app: App, { db }: Pick<Dependencies, 'db'>): void {
  app.post(
    '/auth/sign-out',
    { schema: { summary: 'End this session', response: { 204: z.undefined() } } },
    async (request, reply) => {
      await endSession(db, request);
      return reply.code(204).send();
    },
  );
}
