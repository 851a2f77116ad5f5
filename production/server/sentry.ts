import { serializeError, type SerializedError } from '@fsf/server/http/logging';
import type { Monitoring } from '@fsf/server/services';
import {
  captureEvent,
  defaultStackParser,
  flush,
  initWithoutDefaultIntegrations,
  type Exception,
} from '@sentry/node';

const FLUSH_TIMEOUT_MS = 2000;

/** Sentry expects a chain of causes to start with the innermost. */
function listExceptions({ type, code, stack, cause }: SerializedError): Exception[] {
  const value = typeof code === 'string' ? code : '[redacted]';
  const exception = { type, value, stacktrace: { frames: defaultStackParser(stack) } };
  return cause ? [...listExceptions(cause), exception] : [exception];
}

/** Sends nothing without a `dsn`. */
export function startSentry(dsn: string | undefined): Required<Monitoring> {
  // The default integrations attach request bodies, query strings and console output.
  initWithoutDefaultIntegrations({ dsn });

  return {
    captureError(error, tags) {
      const values = listExceptions(serializeError(error));
      captureEvent({ level: 'error', tags, exception: { values } });
    },
    async flush() {
      await flush(FLUSH_TIMEOUT_MS);
    },
  };
}
