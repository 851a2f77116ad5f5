import { fileURLToPath } from 'node:url';
import type { ServerSettings } from '@fsf/server/services';

/** Journeys and load tests send everything from one address. */
const UNLIMITED = 1e9;

export function createDevSettings(databaseUrl: string): ServerSettings {
  return {
    databaseUrl,
    migrationsDirectory: fileURLToPath(new URL('../../apps/server/migrations', import.meta.url)),
    secret: 'development-only',
    rateLimits: { requestsPerMinute: UNLIMITED, authRequestsPerHour: UNLIMITED },
    corsOrigins: true,
  };
}
