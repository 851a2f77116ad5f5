import { readdir } from 'node:fs/promises';
import type { TestServer } from './test-server';

/** Walks every table and the image directory, and names those in which one of `texts` occurs. */
export async function findStoredTraces(
  { db, imageDirectory }: Pick<TestServer, 'db' | 'imageDirectory'>,
  texts: string[],
): Promise<string[]> {
  const hasText = (content: string) => texts.some((text) => content.includes(text));
  const { rows: tables } = await db.$client.query<{ name: string }>(
    'select relid::regclass::text as name from pg_stat_user_tables order by 1',
  );
  const traces: string[] = [];
  for (const { name } of tables) {
    const { rows } = await db.$client.query(`select * from ${name}`);
    if (hasText(JSON.stringify(rows))) traces.push(name);
  }
  return [...traces, ...(await readdir(imageDirectory, { recursive: true })).filter(hasText)];
}
