import { setTimeout } from 'node:timers/promises';
import { replaceDatabaseName, runStatement } from '@fsf/dev-server/database';
import { expect, test, vi } from 'vitest';
import { connectDatabase, migrateDatabase, runTransaction } from '../../src/db/database';
import type { ApiResponse } from '../api-client';
import { createFixedEngine } from '../engines';
import { expireLeases } from '../generation-faults';
import { CHAT_REQUEST, createHomeRow, createKeyHeader } from '../sample-data';
import { POLLING, startSuiteServer } from '../suite-server';
import { createTestDatabase } from '../test-database';

const { db, database, guest, services, createSeeker } = await startSuiteServer({
  engine: createFixedEngine(),
});
const databaseName = new URL(database.url).pathname.slice(1);

const runAdminStatement = (statement: string) =>
  runStatement(replaceDatabaseName(database.url, 'postgres'), statement);
const dropConnections = () =>
  runAdminStatement(
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${databaseName}'`,
  );

test('connections dropped under load lose no edit and charge no message twice', async () => {
  const seekers = await Promise.all(Array.from({ length: 8 }, () => createSeeker()));
  const errorCodes = new Set<string>();

  async function retryRequest(userId: string, sendRequest: () => Promise<ApiResponse>) {
    for (
      let response = await sendRequest();
      response.status !== 200;
      response = await sendRequest()
    ) {
      errorCodes.add(response.body.code);
      expect(response.body.code).toBe('service_unavailable');
      await vi.waitFor(() => expireLeases(db, userId), POLLING);
    }
  }

  const clients = seekers.map(async ({ userId, post }) => {
    for (let edit = 1; edit <= 4; edit += 1) {
      const headers = createKeyHeader();
      const syncRequest = {
        deviceId: 'phone',
        cursor: 0,
        changes: [{ ...createHomeRow('Flat'), edit }],
      };
      await retryRequest(userId, () => post('/sync', syncRequest));
      await retryRequest(userId, () => post('/chat', CHAT_REQUEST, headers));
    }
  });
  async function dropConnectionsRepeatedly() {
    for (let round = 0; round < 15; round += 1) await setTimeout(40).then(dropConnections);
  }
  await Promise.all([...clients, dropConnectionsRepeatedly()]);

  expect([...errorCodes]).toEqual(['service_unavailable']);
  await expect.poll(async () => (await guest.get('/health')).status, POLLING).toBe(200);
  for (const seeker of seekers) {
    expect(await seeker.pullRecords('home')).toHaveLength(4);
    expect(await seeker.pullRecords('chatMessage')).toHaveLength(8);
    expect((await seeker.getEntitlements()).freeRemaining.chat).toBe(1);
  }
});

test('a transaction whose BEGIN fails frees its slot in the pool', async () => {
  const singleConnection = connectDatabase(database.url, 1);
  singleConnection.$client.once('acquire', (client) => void client.end());

  await expect(runTransaction(singleConnection, () => Promise.resolve())).rejects.toThrow('begin');

  expect(singleConnection.$client.totalCount).toBe(0);
});

test('the health check follows an outage of the database', async () => {
  const getHealthStatus = async () => (await guest.get('/health')).status;

  await runAdminStatement(`alter database ${databaseName} allow_connections false`);
  await dropConnections();
  await expect.poll(getHealthStatus, POLLING).toBe(503);

  await runAdminStatement(`alter database ${databaseName} allow_connections true`);
  await expect.poll(getHealthStatus, POLLING).toBe(200);
});

test('migrations that start together all succeed', async ({ onTestFinished }) => {
  const emptyDatabase = await createTestDatabase();
  onTestFinished(() => emptyDatabase.drop());

  const migrations = [1, 2, 3].map(() =>
    migrateDatabase(emptyDatabase.url, services.settings.migrationsDirectory),
  );

  await expect(Promise.all(migrations)).resolves.toHaveLength(3);
});
