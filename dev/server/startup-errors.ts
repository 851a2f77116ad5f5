import { SettingsError } from '@fsf/production-server/environment';
import pg from 'pg';

/** One sentence that says what to do about a common start-up failure, or undefined for others. */
export function describeStartupError(error: unknown, databaseUrl: string): string | undefined {
  if (!(error instanceof Error)) return undefined;
  if (error instanceof SettingsError) return error.message;

  const { host } = new URL(databaseUrl);
  if (error instanceof pg.DatabaseError || error.message.startsWith('SASL')) {
    return `PostgreSQL at ${host} refused (${error.message}): set DATABASE_URL to postgres://user:password@${host}/feng_shui_fortune, with a user who may create databases.`;
  }
  const code = 'code' in error ? String(error.code) : '';
  if (code === 'EADDRINUSE' && 'port' in error) {
    return `Port ${String(error.port)} is taken: stop the program that uses it, or set PORT to another.`;
  }
  if (
    /^(ECONNREFUSED|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH)$/.test(code) ||
    error.message === 'timeout expired'
  ) {
    return `PostgreSQL does not answer at ${host}: start it, or set DATABASE_URL to a running server.`;
  }
  return undefined;
}
