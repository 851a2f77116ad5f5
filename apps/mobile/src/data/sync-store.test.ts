import { expect, test } from 'vitest';

import { createHomeRow } from '../../../server/test/sample-data';
import { openTestDatabase } from '../../test/test-device';
import { createDatabase } from './database';
import { createRecordStore } from './record-store';
import { setOwner, writeServerRows } from './sync-store';

test('a row from the server does not overwrite an unsent edit', async () => {
  const database = await createDatabase(openTestDatabase());
  const records = createRecordStore(database, async () => undefined);
  const { id, data } = createHomeRow('Unsent');
  await setOwner(database, 'user');
  await records.saveRecord('home', id, data);

  await database.runTransaction((transaction) =>
    writeServerRows(transaction, [createHomeRow('From the server', id)]),
  );

  expect(await records.findRecord('home', id)).toMatchObject({ name: 'Unsent' });
});
