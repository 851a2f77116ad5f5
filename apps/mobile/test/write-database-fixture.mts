import { fileURLToPath } from 'node:url';

import type { SyncResponse } from '@fsf/contract/sync';

import { createFixedEngine } from '../../server/test/engines';
import { populateAccount } from '../../server/test/populate-account';
import { createHomeRow } from '../../server/test/sample-data';
import { startTestServer } from '../../server/test/test-server';
import { createCacheStore } from '../src/data/cache-store';
import { createDatabase } from '../src/data/database';
import { MIGRATIONS } from '../src/data/migrations';
import { createRecordStore } from '../src/data/record-store';
import { applySyncResponse, createSyncRequest, setOwner } from '../src/data/sync-store';
import { openTestDatabase } from './test-device';

// Saves a database of the current format, with every kind of record, an unsent edit and a draft.
const fixtureUrl = new URL(`./fixtures/version-${MIGRATIONS.length}.sqlite`, import.meta.url);
const server = await startTestServer({ engine: createFixedEngine() });
try {
  const seeker = await server.createSeeker();
  await populateAccount(seeker, 'Mei 林 🌿');

  const database = await createDatabase(openTestDatabase());
  await setOwner(database, seeker.userId);
  const request = await createSyncRequest(database);
  const { body: response } = await seeker.post<SyncResponse>('/sync', request);
  await applySyncResponse(database, request, response);

  const { kind, id, data } = createHomeRow('Unsent');
  await createRecordStore(database, async () => undefined).saveRecord(kind, id, data);
  await (await createCacheStore(database)).setValue('chatDraft', 'A question');

  // This fails if the file exists, so a released fixture is never replaced.
  await database.query('VACUUM INTO ?', [fileURLToPath(fixtureUrl)]);
} finally {
  await server.close();
}
