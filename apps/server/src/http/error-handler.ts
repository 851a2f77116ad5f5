import type { ErrorCode, ErrorResponse } from '@fsf/contract/errors';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import type { Monitoring } from '../services';
import { ApiError } from './api-error';

const FOREIGN_KEY_VIOLATION = '23503';
/** SQLSTATE classes: connection, rollback, resources, unavailable object, operator intervention. */
const TRANSIENT_SQLSTATE = /^(08|40|53|55|57)/;
/** pg reports a lost or unavailable connection as a plain `Error`. */
const CONNECTION_FAILURE = /ECONN|EPIPE|ETIMEDOUT|connect|Query read timeout/i;

function classifyError(error: FastifyError): ErrorCode {
  if (error.statusCode === 404) return 'not_found';
  if (error.statusCode === 413) return 'payload_too_large';
  if (error.statusCode === 415) return 'unsupported_media_type';
  if (error.statusCode !== undefined && error.statusCode < 500) return 'invalid_request';

  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (cause instanceof pg.DatabaseError) {
    // Every foreign key refers to `accounts`.
    if (cause.code === FOREIGN_KEY_VIOLATION) return 'account_deleted';
    return TRANSIENT_SQLSTATE.test(cause.code ?? '') ? 'service_unavailable' : 'internal_error';
  }
  return CONNECTION_FAILURE.test(String(cause)) ? 'service_unavailable' : 'internal_error';
}

export function sendError(reply: FastifyReply, { statusCode, code, message }: ApiError): void {
  void reply
    .code(statusCode)
    .type('application/json')
    .send({ code, message } satisfies ErrorResponse);
}

export function createErrorHandler(monitoring: Monitoring) {
  return (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
    const isExpected = error instanceof ApiError;
    const apiError = isExpected ? error : new ApiError(classifyError(error));
    const fault = isExpected ? error.cause : error;
    if (apiError.statusCode >= 500 && fault !== undefined) {
      monitoring.captureError(fault, { route: request.routeOptions.url ?? 'unknown' });
    }
    sendError(reply, apiError);
  };
}
