import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { runStatement } from '@fsf/dev-server/database';
import { createTestDatabase, type TestDatabase } from './test-database';

/** Dumps of released database formats, which every later version must open. Never edit one. */
export const FIXTURE_DIRECTORY = new URL('./fixtures/', import.meta.url);
export const FIXTURE_CREDENTIALS = { email: 'fixture@example.com', password: 'fixture password' };

export async function dumpDatabase(databaseUrl: string): Promise<string> {
  const options = ['--inserts', '--no-owner', '--no-privileges', '--exclude-schema=sandbox'];
  const { stdout } = await promisify(execFile)('pg_dump', [...options, databaseUrl]);
  // Drops comments, blank lines and psql's own commands, which leaves plain SQL.
  return stdout
    .replace(/^(--.*|\\(un)?restrict .*)\n/gm, '')
    .replace(/;\n\n+/g, ';\n')
    .trimStart();
}

export async function restoreDatabase(dump: string): Promise<TestDatabase> {
  const database = await createTestDatabase();
  await runStatement(database.url, dump);
  return database;
}
