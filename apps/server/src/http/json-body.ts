import type { FastifyInstance } from 'fastify';
import { ApiError } from './api-error';

const MAX_DEPTH = 16;
const MAX_CHILD_COUNT = 1000;

/** zod visits every element before it checks a length, so oversized structures are refused first. */
function isWithinStructureLimits(value: unknown, depth = 0): boolean {
  if (typeof value !== 'object' || value === null) return true;
  const children: unknown[] = Array.isArray(value) ? value : Object.values(value);
  return (
    depth < MAX_DEPTH &&
    children.length <= MAX_CHILD_COUNT &&
    children.every((child) => isWithinStructureLimits(child, depth + 1))
  );
}

export function registerJsonBodyParser(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      // Many clients send this content type with no body, on DELETE for instance.
      if (text === '') return done(null, undefined);
      void parseJson(request, text, (error, body: unknown) => {
        if (error) done(new ApiError('invalid_request', 'That request isn’t valid JSON.'));
        else if (isWithinStructureLimits(body)) done(null, body);
        else done(new ApiError('payload_too_large'));
      });
    },
  );
}
