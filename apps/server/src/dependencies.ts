import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Database } from './db/database';
import type { GuardedEngine } from './readings/guarded-engine';
import type { Services } from './services';

/** A Fastify instance whose routes take their types from zod schemas. */
export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** What `createServer` hands to the features. Each function picks the members that it uses. */
export interface Dependencies extends Omit<Services, 'engine'> {
  db: Database;
  engine: GuardedEngine;
}
