import { readdir, writeFile } from 'node:fs/promises';
import { getItemAt } from '@fsf/metaphysics';
import { dumpDatabase, FIXTURE_CREDENTIALS, FIXTURE_DIRECTORY } from './database-dump';
import { createFixedEngine } from './engines';
import { populateAccount } from './populate-account';
import { startTestServer } from './test-server';

// Saves a dump of the current format under the name of the latest migration.
const server = await startTestServer({ engine: createFixedEngine() });
try {
  const seeker = await server.createSeeker(FIXTURE_CREDENTIALS);
  await populateAccount(seeker, 'Mei 林 🌿');
  await seeker.buyProduct('spread.career');

  const fileNames = await readdir(server.services.settings.migrationsDirectory);
  const latestMigration = getItemAt(
    fileNames
      .filter((name) => name.endsWith('.sql'))
      .sort()
      .reverse(),
    0,
  );
  await writeFile(
    new URL(latestMigration, FIXTURE_DIRECTORY),
    await dumpDatabase(server.database.url),
  );
} finally {
  await server.close();
}
