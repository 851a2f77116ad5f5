import { randomBytes, randomUUID } from 'node:crypto';
import { SYNC_LIMITS } from '@fsf/contract/limits';
import type { SyncRequest, SyncResponse } from '@fsf/contract/sync';
import { describe, expect, test } from 'vitest';
import { createDeviceRows } from '../../test/populate-account';
import { CREATED_AT, createHomeRow, createProfileRow } from '../../test/sample-data';
import { startSuiteServer } from '../../test/suite-server';
import type { TestSeeker } from '../../test/test-server';
import { runAccountTransaction } from '../db/account-transaction';
import { writeRecords } from './record-store';

const { db, createSeeker } = await startSuiteServer();

/** The default cursor follows the profile, which is every test seeker's first record. */
async function runSync(seeker: TestSeeker, request: Partial<SyncRequest> = {}) {
  const { body } = await seeker.post<SyncResponse>('/sync', {
    deviceId: 'phone',
    cursor: 1,
    changes: [],
    ...request,
  });
  return body;
}

describe('pulling', () => {
  test('a change reaches the account’s other devices and no other account', async () => {
    const [owner, otherSeeker] = await Promise.all([createSeeker(), createSeeker()]);
    const home = createHomeRow('Flat 🏡');

    await owner.pushRows([home]);

    expect((await runSync(owner)).rows).toEqual([home]);
    expect((await runSync(otherSeeker)).rows).toEqual([]);
  });

  test('a cursor skips no row while other devices write concurrently', async () => {
    const seeker = await createSeeker();
    const homes = Array.from({ length: 30 }, (_, index) => createHomeRow(`Home ${index}`));
    const pulledIds: string[] = [];
    let cursor = 1;

    for (const push of homes.map((home) => seeker.pushRows([home]))) {
      await push;
      const page = await runSync(seeker, { cursor });
      pulledIds.push(...page.rows.map((row) => row.id));
      cursor = page.cursor;
    }

    expect(pulledIds.sort()).toEqual(homes.map((home) => home.id).sort());
  });

  test('a first pull may have a null epoch and any text as its device id', async () => {
    const request = { deviceId: 'Mei’s phone: 1', epoch: null, cursor: 0 };

    expect((await runSync(await createSeeker(), request)).rows).toMatchObject([
      { kind: 'profile' },
    ]);
  });

  test('long readings come in pages that a slow connection can load', async () => {
    const seeker = await createSeeker();
    const readings = Array.from({ length: 400 }, () => {
      const sections = [{ key: 'advice', title: '', text: randomBytes(3750).toString('base64') }];
      const data = { kind: 'chat_summary', status: 'done', sections, createdAt: CREATED_AT };
      return { kind: 'reading', id: randomUUID(), data };
    });
    await runAccountTransaction(db, seeker.userId, (tx) =>
      writeRecords(tx, seeker.userId, readings),
    );

    expect(JSON.stringify(await runSync(seeker)).length).toBeLessThan(600_000);
    expect(await seeker.pullRecords('reading')).toHaveLength(400);
  });

  test('the first page of a long pull has the profile and the progress', async () => {
    const seeker = await createSeeker();
    const homes = Array.from({ length: 600 }, () => createHomeRow('Flat'));
    await runAccountTransaction(db, seeker.userId, (tx) => writeRecords(tx, seeker.userId, homes));
    const profile = createProfileRow({ displayName: 'Edited last' });
    await seeker.pushRows([profile]);

    const page = await runSync(seeker, { cursor: 0 });

    expect(page).toMatchObject({ more: true, cursor: 501, latestCursor: 602 });
    expect(page.rows).toContainEqual(profile);
    expect(await seeker.pullRecords('home')).toHaveLength(600);
  });
});

describe('conflicts', () => {
  test('the last change to arrive wins', async () => {
    const seeker = await createSeeker();
    const id = randomUUID();

    await runSync(seeker, { changes: [{ ...createHomeRow('First', id), edit: 9 }] });
    await runSync(seeker, {
      deviceId: 'tablet',
      changes: [{ ...createHomeRow('Second', id), edit: 1 }],
    });

    expect(await seeker.pullRecords('home')).toEqual([createHomeRow('Second', id)]);
  });

  test('a replayed edit is ignored, and the stored row is sent again', async () => {
    const seeker = await createSeeker();
    const change = { ...createHomeRow('Old'), edit: 1 };
    const renamed = createHomeRow('New', change.id);
    await runSync(seeker, { changes: [change] });
    const { cursor } = await seeker.pushRows([renamed]);

    expect((await runSync(seeker, { cursor, changes: [change] })).rows).toEqual([renamed]);
  });

  test('a deleted UUID stays deleted, and its tombstone is sent again', async () => {
    const seeker = await createSeeker();
    const home = createHomeRow('Flat');
    const tombstone = { ...home, data: null };
    const { cursor } = await seeker.pushRows([home, tombstone]);

    expect((await runSync(seeker, { cursor, changes: [{ ...home, edit: 1 }] })).rows).toEqual([
      tombstone,
    ]);
  });

  test.each(['before', 'after'])(
    'a plan and a task that arrive %s the deletion of their home are deleted with it',
    async (order) => {
      const seeker = await createSeeker();
      const rows = createDeviceRows('Flat').filter(({ data }) => 'homeId' in data);
      const pushes = [rows, [{ kind: 'home', id: rows[0].data.homeId, data: null }]];

      for (const push of order === 'before' ? pushes : pushes.reverse())
        await seeker.pushRows(push);

      expect((await runSync(seeker)).rows.map(({ data }) => data)).toEqual([null, null, null]);
    },
  );

  test('a deleted derived id can be written again', async () => {
    const seeker = await createSeeker();
    const settings = {
      kind: 'luckySettings',
      id: 'luckySettings',
      data: { poolMax: 59, picks: 6, createdAt: CREATED_AT },
    };
    await seeker.pushRows([{ ...settings, data: null }]);

    await seeker.pushRows([settings]);

    expect(await seeker.pullRecords('luckySettings')).toEqual([settings]);
  });
});

describe('rejections', () => {
  const thisYear = new Date().getFullYear();
  const createRow = (kind: string, data: object) => ({
    kind,
    id: randomUUID(),
    data: { ...data, createdAt: CREATED_AT },
  });

  test.each([
    ['an empty name', createHomeRow(' '), 'Give this home a name'],
    ['an overlong name', createHomeRow('🏡'.repeat(31)), '30 characters'],
    ['NUL', createHomeRow('a\0b'), 'character that can’t be saved'],
    ['a lone surrogate', createHomeRow('a\ud83cb'), 'character that can’t be saved'],
    ['an id of the wrong form', createHomeRow('Flat', 'profile'), 'can’t be saved'],
    ['an unknown kind', createRow('constructor', {}), 'can’t be saved'],
    [
      'an account holder under 18',
      createProfileRow({ birthDate: `${thisYear - 16}-01-01` }),
      '18 or over',
    ],
    [
      'a future birth date',
      createRow('person', { name: 'Bo', birthDate: `${thisYear + 2}-01-01` }),
      'future',
    ],
    [
      'a master’s reply',
      createRow('chatMessage', { role: 'master', status: 'sent', text: 'Hi' }),
      'can’t be saved',
    ],
    [
      'an engine-made reading',
      createRow('reading', { kind: 'chat_summary', status: 'done', sections: [] }),
      'can’t be saved',
    ],
  ])(
    'a row with %s is rejected while the rest are saved',
    async (_problem, invalidRow, expectedMessage) => {
      const seeker = await createSeeker();
      const home = createHomeRow('🏡'.repeat(30));

      const { rejected, rows } = await seeker.pushRows([invalidRow, home]);

      expect(rejected).toMatchObject([{ kind: invalidRow.kind, id: invalidRow.id, edit: 1 }]);
      expect(rejected[0]?.message).toContain(expectedMessage);
      expect(rows).toContainEqual(home);
      expect(rows).not.toContainEqual(invalidRow);
    },
  );

  test('a plan with NUL in a resident’s id is rejected alone', async () => {
    const seeker = await createSeeker();
    const plan = createDeviceRows('Flat').find(({ kind }) => kind === 'floorPlan');

    const response = await seeker.pushRows([
      { ...plan, data: { ...plan.data, residentIds: ['a\0'] } },
    ]);

    expect(response).toMatchObject({ rejected: [{ kind: 'floorPlan' }] });
  });

  test('the stored version of a rejected row is sent again', async () => {
    const seeker = await createSeeker({ displayName: 'Mei' });

    const { rows } = await runSync(seeker, {
      changes: [{ ...createProfileRow({ displayName: '' }), edit: 1 }],
    });

    expect(rows).toMatchObject([{ kind: 'profile', data: { displayName: 'Mei' } }]);
  });

  test('a full account refuses new rows and still accepts edits', async () => {
    const seeker = await createSeeker();
    const cursor = SYNC_LIMITS.recordsPerAccount;
    await db.$client.query(
      `with account as (update accounts set last_seq = $2::int where id = $1)
       insert into records select $1, 'home', seq, null, seq from generate_series(2, $2::int) seq`,
      [seeker.userId, cursor],
    );
    const changes = [
      { ...createHomeRow('Flat'), edit: 1 },
      { ...createProfileRow({ displayName: 'Lin' }), edit: 2 },
    ];

    expect(await runSync(seeker, { cursor, changes })).toMatchObject({
      rejected: [{ kind: 'home', message: 'This account has reached its limit of saved items.' }],
      rows: [{ data: { displayName: 'Lin' } }],
    });
  });
});
