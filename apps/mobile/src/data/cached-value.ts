import { useMemo } from 'react';
import { useSnapshot } from 'valtio';
import type { ZodType } from 'zod';

import { parseCachedValue } from './cache-store';
import { useClient } from './client-context';

/** The value that `cache.setValue` stored under `key`. `schema` must be a stable reference. */
export function useCachedValue<Value>(key: string, schema: ZodType<Value>): Value | undefined {
  const json = useSnapshot(useClient().cache.state, { sync: true }).jsonByKey[key];
  return useMemo(() => parseCachedValue(json, schema), [json, schema]);
}
