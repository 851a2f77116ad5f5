import type { FastifyInstance } from 'fastify';

const IDLE_CHECK_INTERVAL_MS = 100;

/**
 * Makes `app.close()` wait for running handlers. Fastify waits only for open connections, but a
 * reading whose client has left must still be saved.
 */
export function registerRequestDrain(app: FastifyInstance): void {
  const runningHandlers = new Set<Promise<unknown>>();
  let idleCheck: NodeJS.Timeout | undefined;

  app.addHook('onRoute', (route) => {
    const { handler } = route;
    route.handler = function trackHandler(request, reply) {
      const result = handler.call(this, request, reply);
      if (result instanceof Promise) {
        const untrackHandler = () => runningHandlers.delete(result);
        runningHandlers.add(result);
        result.then(untrackHandler, untrackHandler);
      }
      return result;
    };
  });
  app.addHook('preClose', (done) => {
    // A keep-alive connection that is busy at this moment would stay open after its response.
    idleCheck = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    done();
  });
  app.addHook('onClose', async () => {
    clearInterval(idleCheck);
    await Promise.allSettled(runningHandlers);
  });
}
