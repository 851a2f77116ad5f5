import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import type { RateLimits, ServerSettings } from '../services';
import { ApiError } from './api-error';

// The limits per address allow for a mobile carrier that puts many seekers behind one.
const DEFAULT_RATE_LIMITS: RateLimits = {
  requestsPerMinute: 1200,
  authRequestsPerHour: 200,
  failedSignInsPerHour: 10,
  codesPerHour: 5,
};

export function getRateLimit(settings: ServerSettings, name: keyof RateLimits): number {
  return settings.rateLimits?.[name] ?? DEFAULT_RATE_LIMITS[name];
}

/** Counts in memory: a shared counter would add a database write to every request. */
export async function registerRequestRateLimit(
  app: FastifyInstance,
  settings: ServerSettings,
): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    max: getRateLimit(settings, 'requestsPerMinute'),
    timeWindow: 60_000,
    errorResponseBuilder: () => new ApiError('rate_limited'),
  });
  // The plugin's global mode adds a route-level hook, which would run after authentication.
  app.addHook('onRequest', app.rateLimit());
}
