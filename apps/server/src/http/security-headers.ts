import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { ServerSettings } from '../services';

const PREFLIGHT_CACHE_SECONDS = 7200;

export async function registerSecurityHeaders(
  app: FastifyInstance,
  settings: ServerSettings,
): Promise<void> {
  const origins = ["'self'", ...(settings.web?.extraOrigins ?? [])];
  // @fastify/helmet would build this middleware again for every request.
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
      directives: {
        // SQLite is WebAssembly in a worker.
        scriptSrc: [...origins, "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        // React Native for Web inserts its style sheet at run time.
        styleSrc: [...origins, "'unsafe-inline'"],
        imgSrc: [...origins, 'blob:', 'data:'],
        fontSrc: [...origins, 'data:'],
        connectSrc: [...origins, 'blob:', 'data:'],
        frameSrc: [...origins, 'blob:'],
        // TLS ends at the proxy, and Strict-Transport-Security keeps browsers on it.
        upgradeInsecureRequests: null,
      },
    },
    // Google's and Apple's sign-in pop-ups need their opener and the referring origin.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
  });
  app.addHook('onRequest', (request, reply, done) => {
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });

  if (settings.corsOrigins) {
    await app.register(cors, {
      origin: settings.corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'DELETE'],
      maxAge: PREFLIGHT_CACHE_SECONDS,
    });
  }
}
