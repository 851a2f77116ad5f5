import { userInfo } from 'node:os';
import pg from 'pg';

const INVALID_CATALOG_NAME = '3D000';
const DUPLICATE_DATABASE = '42P04';
const UNIQUE_VIOLATION = '23505';

function hasSqlState(error: unknown, ...codes: string[]): boolean {
  return error instanceof pg.DatabaseError && codes.includes(error.code ?? '');
}

/** `DATABASE_URL`, or a database on this machine that belongs to the current user. */
export function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres://127.0.0.1:5432/feng_shui_fortune');
  // pg takes the default role from `USER`, which can be unset.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

export async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!hasSqlState(error, INVALID_CATALOG_NAME)) throw error;
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `create database ${pg.escapeIdentifier(name)}`,
    ).catch((creationError: unknown) => {
      // Another server may have started at the same moment.
      if (!hasSqlState(creationError, DUPLICATE_DATABASE, UNIQUE_VIOLATION)) throw creationError;
    });
  }
}
