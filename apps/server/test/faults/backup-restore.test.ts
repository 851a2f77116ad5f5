import { readdir, readFile } from 'node:fs/promises';
import type { SessionResponse } from '@fsf/contract/auth';
import { isRecordKind, RECORD_SCHEMAS } from '@fsf/contract/records';
import type { SyncResponse } from '@fsf/contract/sync';
import { describe, expect, test } from 'vitest';
import { createApiClient } from '../api-client';
import { dumpDatabase, FIXTURE_CREDENTIALS, FIXTURE_DIRECTORY } from '../database-dump';
import { createHomeRow, SPREAD_REQUEST } from '../sample-data';
import { startRestoredServer, startServerForTest, startSuiteServer } from '../suite-server';

const { database, createSeeker } = await startSuiteServer();

describe('the sync epoch', () => {
  test('survives a restart', async () => {
    const restarted = await startServerForTest({ database });

    const [before, after] = await Promise.all([createSeeker(), restarted.createSeeker()]);

    expect((await after.pushRows([])).epoch).toBe((await before.pushRows([])).epoch);
  });

  test('changes with a restore, so that a device resends what the backup lacks', async () => {
    const seeker = await createSeeker();
    const [backedUpHome, laterHome] = [
      createHomeRow('In the backup'),
      createHomeRow('After the backup'),
    ];
    await seeker.pushRows([backedUpHome]);
    const dump = await dumpDatabase(database.url);
    const { epoch, cursor } = await seeker.pushRows([laterHome]);
    const device = createApiClient((await startRestoredServer(dump)).url, seeker.token);

    const { body } = await device.post<SyncResponse>('/sync', {
      deviceId: 'phone',
      epoch,
      cursor,
      changes: [],
    });
    expect(body.epoch).not.toBe(epoch);
    expect(body).toMatchObject({ rows: [], cursor: 0, more: true });
    await device.post('/sync', {
      deviceId: 'phone',
      epoch: body.epoch,
      cursor: 0,
      changes: [{ ...laterHome, edit: 3 }],
    });

    expect(await device.pullRecords('home')).toEqual([backedUpHome, laterHome]);
  });
});

test.each(await readdir(FIXTURE_DIRECTORY))(
  'the database %s still serves its account',
  async (fileName) => {
    const server = await startRestoredServer(
      await readFile(new URL(fileName, FIXTURE_DIRECTORY), 'utf8'),
    );
    const { body: session } = await server.guest.post<SessionResponse>(
      '/auth/sign-in',
      FIXTURE_CREDENTIALS,
    );
    const seeker = createApiClient(server.url, session.token);

    const { rows } = await seeker.pushRows([]);

    expect(rows.length).toBeGreaterThan(15);
    expect(
      rows.filter(
        ({ kind, data }) => !isRecordKind(kind) || !RECORD_SCHEMAS[kind].safeParse(data).success,
      ),
    ).toEqual([]);
    expect((await seeker.requestReading(SPREAD_REQUEST)).body.status).toBe('done');
  },
);
