import { expect, test } from 'vitest';

import { openTestDatabase } from '../../test/test-device';
import { createDatabase } from './database';
import { loadHolidays } from './holiday-store';
import { MIGRATIONS } from './migrations';

const createEmptyDatabase = () => createDatabase(openTestDatabase());

test('reads the bundled file on first use', async () => {
  const holidays = await loadHolidays(await createEmptyDatabase(), 'GB', 2027);

  expect(holidays).toContainEqual({ date: '2027-12-25', name: 'Christmas Day', country: 'GB' });
});

test.each([
  ['country', 'AQ', 2027],
  ['year', 'GB', 2060],
])('is empty for a missing %s', async (_description, country, year) => {
  expect(await loadHolidays(await createEmptyDatabase(), country, year)).toEqual([]);
});

test('reads from the table after the first use', async () => {
  const database = await createEmptyDatabase();
  await loadHolidays(database, 'GB', 2027);
  await database.query("UPDATE holidays SET name = 'Stored' WHERE date = '2027-01-01'");

  const [firstHoliday] = await loadHolidays(database, 'GB', 2027);

  expect(firstHoliday.name).toBe('Stored');
});

test('reloads a year that the first database version stored', async () => {
  const connection = openTestDatabase();
  await connection.execAsync(`${MIGRATIONS[0]} PRAGMA user_version = 1`);
  await connection.execAsync("INSERT INTO holidays VALUES ('SG', '2027-05-01', 'Labour Day')");

  const holidays = await loadHolidays(await createDatabase(connection), 'SG', 2027);

  expect(holidays).toContainEqual({ date: '2027-05-20', name: 'Vesak Day', country: 'SG' });
});
