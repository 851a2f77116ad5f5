import { writeFile } from 'node:fs/promises';
import { buildCalendarTable, buildListingTable } from './almanac-tables';

async function writeTable(name: string, table: object): Promise<void> {
  const outputUrl = new URL(`../src/almanac/${name}.generated.json`, import.meta.url);
  await writeFile(outputUrl, `${JSON.stringify(table)}\n`);
}

await writeTable('calendar', buildCalendarTable());
await writeTable('listings', buildListingTable());
