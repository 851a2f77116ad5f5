import type { FastifyBaseLogger, FastifyInstance, FastifyServerOptions } from 'fastify';
import type { Monitoring, ServerSettings } from '../services';

export type SerializedError = {
  type: string;
  message: string;
  stack: string;
  code?: unknown;
  cause?: SerializedError;
};

/** Omits the message: those of database and AI errors quote parameters and prompts. */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const headerLineCount = error.message.split('\n').length;
  const frames = (error.stack ?? '')
    .split('\n')
    .slice(headerLineCount)
    .filter((line) => line.startsWith('    at '));
  return {
    type: error.name,
    message: '',
    stack: frames.join('\n'),
    ...('code' in error && { code: error.code }),
    ...(error.cause !== undefined && { cause: serializeError(error.cause) }),
  };
}

export function createLoggerOptions(log: ServerSettings['log']): FastifyServerOptions['logger'] {
  return log ? { ...log, serializers: { err: serializeError } } : false;
}

/** Logs the route's pattern, because a URL can hold a seeker's text. */
export function registerRequestLog(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'request',
    );
    done();
  });
}

export function createLoggingMonitoring(
  monitoring: Monitoring,
  log: FastifyBaseLogger,
): Monitoring {
  return {
    captureError(error, tags) {
      log.error({ err: error, ...tags }, 'error');
      monitoring.captureError(error, tags);
    },
  };
}
