import { setTimeout } from 'node:timers/promises';
import type { SyncResponse } from '@fsf/contract/sync';
import { getCyclicItem } from '@fsf/metaphysics';
import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { drawChair } from '../../../../packages/vision/test/drawn-room';
import { images } from '../../src/db/schema';
import { createApiClient } from '../api-client';
import { expireLeases } from '../generation-faults';
import {
  CHAT_REQUEST,
  createHomeRow,
  createKeyHeader,
  getDateAtUtcOffset,
  SPREAD_REQUEST,
} from '../sample-data';
import { startServerProcess } from '../server-process';
import { findStoredTraces } from '../stored-traces';
import { POLLING, startServerForTest, startSuiteServer } from '../suite-server';
import type { TestSeeker } from '../test-server';

const server = await startSuiteServer();
const { db, createSeeker } = server;
const [firstProcess, secondProcess] = await Promise.all([
  startServerProcess(server),
  startServerProcess(server),
]);
afterAll(() =>
  Promise.all([firstProcess.sendSignal('SIGKILL'), secondProcess.sendSignal('SIGKILL')]),
);

const countEngineCalls = () => firstProcess.calls.length + secondProcess.calls.length;

describe('two processes on one database', () => {
  /** Sends 50 requests at once, alternating between the processes, and counts their statuses. */
  async function sendConcurrentRequests(
    { token }: TestSeeker,
    path: string,
    body: object,
    getHeaders?: (index: number) => Record<string, string>,
  ) {
    const responses = await Promise.all(
      Array.from({ length: 50 }, (_, index) =>
        createApiClient((index % 2 ? firstProcess : secondProcess).url, token).post(
          path,
          body,
          getHeaders?.(index),
        ),
      ),
    );
    const statusCounts: Record<number, number> = {};
    for (const { status } of responses) statusCounts[status] = (statusCounts[status] ?? 0) + 1;
    return statusCounts;
  }

  test('grant exactly 5 of 50 simultaneous messages', async () => {
    expect(await sendConcurrentRequests(await createSeeker(), '/chat', CHAT_REQUEST)).toEqual({
      200: 5,
      402: 45,
    });
  });

  test.each([
    ['/chat', CHAT_REQUEST],
    ['/reading', SPREAD_REQUEST],
  ])('make one engine call for 50 copies of one key on %s', async (path, body) => {
    const seeker = await createSeeker();
    await seeker.buyProduct('subscription');
    const headers = createKeyHeader();
    const callCountBefore = countEngineCalls();

    await sendConcurrentRequests(seeker, path, body, () => headers);

    expect(countEngineCalls() - callCountBefore).toBe(1);
  });

  test('grant each current Local-Date its own allowance, and other dates none', async () => {
    const utcOffsets = [-12, 14, -72, 72, 240];

    const statusCounts = await sendConcurrentRequests(
      await createSeeker(),
      '/chat',
      CHAT_REQUEST,
      (index) => ({
        'local-date': getDateAtUtcOffset(getCyclicItem(utcOffsets, index)),
      }),
    );

    expect(statusCounts).toEqual({ 200: 10, 402: 10, 400: 30 });
  });
});

describe('a process killed with SIGKILL', async () => {
  const [chattingSeeker, reader, uploader, editor, deletingSeeker] = await Promise.all([
    createSeeker(),
    createSeeker(),
    createSeeker(),
    createSeeker(),
    createSeeker(),
  ]);
  const headers = createKeyHeader();
  const home = createHomeRow('Flat');
  const syncRequest = { deviceId: 'phone', cursor: 1, changes: [{ ...home, edit: 1 }] };

  /** A server runs its maintenance when it starts. */
  const startReplacement = () =>
    startServerForTest({ database: server.database, imageStore: server.services.imageStore });

  beforeAll(async () => {
    await reader.buyProduct('spread.career');
    await deletingSeeker.buyProduct('subscription');
    await deletingSeeker.uploadImage(await drawChair());
    const connectClient = ({ token }: TestSeeker) => createApiClient(firstProcess.url, token);
    // An uncommitted device row stops the sync between writing its records and committing.
    const lockHolder = await db.$client.connect();
    await lockHolder.query('begin');
    await lockHolder.query("insert into devices values ($1, 'phone', 0)", [editor.userId]);
    firstProcess.pauseCalls();

    const requests = Promise.allSettled([
      connectClient(chattingSeeker).post('/chat', CHAT_REQUEST),
      connectClient(reader).requestReading(SPREAD_REQUEST, headers),
      connectClient(uploader).uploadImage(await drawChair()),
      connectClient(editor).post('/sync', syncRequest),
      connectClient(deletingSeeker).request('DELETE', '/account'),
    ]);
    await vi.waitUntil(async () => {
      const { rowCount } = await db.$client.query(
        "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
      );
      return rowCount === 1 && firstProcess.calls.length === 4;
    }, POLLING);

    await firstProcess.sendSignal('SIGKILL');
    lockHolder.release(true);
    await requests;
    expect(
      await findStoredTraces(server, [`${uploader.userId}/`, `${deletingSeeker.userId}/`]),
    ).toHaveLength(2);
  });

  test('during a message costs the seeker nothing', async () => {
    await expireLeases(db, chattingSeeker.userId);

    expect((await chattingSeeker.getEntitlements()).freeRemaining.chat).toBe(5);
  });

  test('during a reading leaves it to be retried under its key', async () => {
    expect(await reader.pullRecords('reading')).toMatchObject([{ data: { status: 'pending' } }]);
    await expireLeases(db, reader.userId);

    await reader.requestReading(SPREAD_REQUEST, headers);

    expect(await reader.pullRecords('reading')).toMatchObject([{ data: { status: 'done' } }]);
  });

  test('during an upload leaves no file after a day', async () => {
    await db
      .update(images)
      .set({ expiresAt: sql`${images.expiresAt} - interval '25 hours'` })
      .where(eq(images.userId, uploader.userId));
    await startReplacement();

    await expect.poll(() => findStoredTraces(server, [`${uploader.userId}/`]), POLLING).toEqual([]);
  });

  test('during a deletion leaves it for another process to finish', async () => {
    await startReplacement();

    await expect.poll(() => findStoredTraces(server, [deletingSeeker.userId]), POLLING).toEqual([]);
  });

  test('during a sync commits none of it, and the retry is applied', async () => {
    expect(await editor.pullRecords('home')).toEqual([]);

    const { body } = await editor.post<SyncResponse>('/sync', syncRequest);

    expect(body.rows).toEqual([home]);
  });
});

test('on SIGTERM a process finishes its readings, even one whose client has left', async () => {
  const [waiting, disconnected] = await Promise.all([createSeeker(), createSeeker()]);
  await disconnected.buyProduct('spread.career');
  const connection = new AbortController();
  secondProcess.pauseCalls();
  const response = createApiClient(secondProcess.url, waiting.token).post('/chat', CHAT_REQUEST);
  await vi.waitUntil(() => secondProcess.calls.length === 1, POLLING);
  const abandoned = createApiClient(
    secondProcess.url,
    disconnected.token,
    connection.signal,
  ).requestReading(SPREAD_REQUEST);
  await vi.waitUntil(() => secondProcess.calls.length === 2, POLLING);
  connection.abort();
  await expect(abandoned).rejects.toThrow('aborted');

  const exitCode = secondProcess.sendSignal('SIGTERM');
  await vi.waitFor(
    () => expect(fetch(`${secondProcess.url}/config`)).rejects.toThrow('fetch failed'),
    POLLING,
  );
  secondProcess.resumeOldestCall();
  expect((await response).status).toBe(200);
  // Long enough for a process that waited only for its connections to exit.
  await setTimeout(500);
  secondProcess.resumeOldestCall();

  expect(await exitCode).toBe(0);
  expect(await disconnected.pullRecords('reading')).toMatchObject([{ data: { status: 'done' } }]);
});
