import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 20_000;
const MIGRATION_LOCK_ID = 0x667366;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** The pool or a transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export function connectDatabase(url: string, poolSize = 10): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases the account lock of a process that froze inside a transaction.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });
  // An `error` event without a listener ends the process. The pool discards a dropped connection,
  // and a query that was using it rejects by itself.
  const ignoreConnectionError = () => undefined;
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return drizzle({ client: pool, casing: 'snake_case' });
}

const clientDatabases = new WeakMap<pg.PoolClient, NodePgDatabase>();

/** Use this and not `db.transaction`, which never returns its connection if `BEGIN` fails. */
export async function runTransaction<Result>(
  db: Database,
  callback: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  const clientDatabase = clientDatabases.get(client) ?? drizzle({ client, casing: 'snake_case' });
  clientDatabases.set(client, clientDatabase);
  try {
    const result = await clientDatabase.transaction(callback);
    client.release();
    return result;
  } catch (error) {
    // After a failed statement the connection may be broken or still busy, so it is discarded.
    client.release(error instanceof DrizzleQueryError);
    throw error;
  }
}

/** Holds an advisory lock, so processes that start together migrate one at a time. */
export async function migrateDatabase(url: string, migrationsDirectory: string): Promise<void> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle({ client }), { migrationsFolder: migrationsDirectory });
  } finally {
    await client.end();
  }
}

/** For a statement that always returns a row, such as an upsert with `returning`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected one row, but the statement returned none');
  return row;
}
