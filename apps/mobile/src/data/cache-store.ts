import { proxy } from 'valtio';
import type { ZodType } from 'zod';

import type { Database } from './database';

export type CacheStore = Awaited<ReturnType<typeof createCacheStore>>;

/**
 * Small JSON values that stay on this device: cached responses, drafts and preferences.
 * They are held in memory, so reads are synchronous, and written through to SQLite.
 */
export async function createCacheStore(database: Database) {
  const rows = await database.query<{ key: string; value: string }>('SELECT key, value FROM cache');
  const state = proxy<{ jsonByKey: Partial<Record<string, string>> }>({
    jsonByKey: Object.fromEntries(rows.map((row) => [row.key, row.value])),
  });

  return {
    state,

    getValue: <Value>(key: string, schema: ZodType<Value>) =>
      parseCachedValue(state.jsonByKey[key], schema),

    setValue: async (key: string, value: unknown) => {
      const json = JSON.stringify(value);
      if (state.jsonByKey[key] === json) return;
      state.jsonByKey[key] = json;
      await database.query('REPLACE INTO cache (key, value) VALUES (?, ?)', [key, json]);
    },

    deleteValue: async (key: string) => {
      state.jsonByKey[key] = undefined;
      await database.query('DELETE FROM cache WHERE key = ?', [key]);
    },

    deleteAllValues: async () => {
      state.jsonByKey = {};
      await database.query('DELETE FROM cache');
    },
  };
}

/** A value that no longer matches `schema` counts as absent. */
export function parseCachedValue<Value>(json: string | null | undefined, schema: ZodType<Value>) {
  return json ? schema.safeParse(JSON.parse(json)).data : undefined;
}
