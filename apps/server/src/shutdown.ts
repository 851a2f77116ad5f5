import { GENERATION_TIMEOUT_MS } from '@fsf/contract/limits';
import type { FastifyInstance } from 'fastify';
import { runWithTimeout } from './timeout';

const SHUTDOWN_TIMEOUT_MS = GENERATION_TIMEOUT_MS + 10_000;

/** On SIGINT or SIGTERM, stops accepting requests, finishes those in flight, and exits. */
export function closeOnSignals(app: FastifyInstance): void {
  let isClosing = false;
  function closeServer(signal: NodeJS.Signals) {
    // npm and terminals both forward a signal, so it often arrives twice.
    if (isClosing) return;
    isClosing = true;
    app.log.info({ signal }, 'shutting down');
    runWithTimeout(SHUTDOWN_TIMEOUT_MS, () => app.close()).then(
      () => process.exit(0),
      (error: unknown) => {
        app.log.error({ err: error }, 'shutdown failed');
        process.exit(1);
      },
    );
  }
  process.on('SIGINT', closeServer);
  process.on('SIGTERM', closeServer);
}
