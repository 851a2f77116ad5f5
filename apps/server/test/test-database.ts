import { randomBytes } from 'node:crypto';
import { getDatabaseUrl, replaceDatabaseName, runStatement } from '@fsf/dev-server/database';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty throw-away database on the server of `DATABASE_URL`. `createServer` migrates it. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `fsf_test_${randomBytes(6).toString('hex')}`;
  const maintenanceUrl = replaceDatabaseName(getDatabaseUrl(), 'postgres');
  await runStatement(maintenanceUrl, `create database ${name}`);
  return {
    url: replaceDatabaseName(maintenanceUrl, name),
    drop: () => runStatement(maintenanceUrl, `drop database ${name} with (force)`),
  };
}
