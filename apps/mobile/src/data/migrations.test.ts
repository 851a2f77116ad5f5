import { copyFile, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { RECORD_SCHEMAS, type RecordKind } from '@fsf/contract/records';
import { describe, expect, onTestFinished, test } from 'vitest';
import * as z from 'zod';

import { openTestDatabase } from '../../test/test-device';
import { createCacheStore } from './cache-store';
import { createDatabase } from './database';
import { createRecordStore } from './record-store';
import { createSyncRequest } from './sync-store';

const FIXTURE_DIRECTORY = new URL('../../test/fixtures/', import.meta.url);

describe.each(await readdir(FIXTURE_DIRECTORY))('the database %s', (fileName) => {
  async function openCopy() {
    const directory = await mkdtemp(path.join(tmpdir(), 'fsf-sqlite-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    await copyFile(new URL(fileName, FIXTURE_DIRECTORY), path.join(directory, fileName));
    return createDatabase(openTestDatabase(path.join(directory, fileName)));
  }

  test('keeps every record readable', async () => {
    const database = await openCopy();
    const { findRecord } = createRecordStore(database, async () => undefined);

    const rows = await database.query<{ kind: RecordKind; id: string }>(
      'SELECT kind, id FROM records',
    );

    expect(rows.length).toBeGreaterThan(Object.keys(RECORD_SCHEMAS).length);
    expect(await Promise.all(rows.map(({ kind, id }) => findRecord(kind, id)))).not.toContain(null);
  });

  test('keeps its unsent edit', async () => {
    expect(await createSyncRequest(await openCopy())).toMatchObject({
      changes: [{ kind: 'home', data: { name: 'Unsent' } }],
    });
  });

  test('keeps its draft', async () => {
    const cache = await createCacheStore(await openCopy());

    expect(cache.getValue('chatDraft', z.string())).toBe('A question');
  });
});
