import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 100;

/** Lookups made in one turn of the event loop share one call of `loadRows`. Nothing is cached. */
export function createBatchLoader<Key, Row>(
  loadRows: (keys: readonly Key[]) => Promise<Row[]>,
  isMatch: (row: Row, key: Key) => boolean,
): DataLoader<Key, Row | undefined> {
  return new DataLoader(
    async (keys) => {
      const rows = await loadRows(keys);
      return keys.map((key) => rows.find((row) => isMatch(row, key)));
    },
    {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: (runBatch) => setImmediate(runBatch),
    },
  );
}
