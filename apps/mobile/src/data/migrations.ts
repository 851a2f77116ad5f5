/** Applied in order; `PRAGMA user_version` counts those applied. Never edit a released entry. */
export const MIGRATIONS = [
  `
  CREATE TABLE records (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    data TEXT,    -- JSON; NULL is a tombstone
    edit INTEGER, -- set while the row is unsent
    subkind TEXT GENERATED ALWAYS AS (data ->> 'kind') STORED,
    created_at TEXT GENERATED ALWAYS AS (data ->> 'createdAt') STORED,
    PRIMARY KEY (kind, id)
  );
  CREATE INDEX records_by_time ON records (kind, created_at, id) WHERE data IS NOT NULL;
  CREATE INDEX records_by_subkind ON records (kind, subkind, created_at, id) WHERE data IS NOT NULL;
  CREATE INDEX records_outbox ON records (edit) WHERE edit IS NOT NULL;
  CREATE INDEX records_by_cards ON records (kind, data ->> 'cardNumbers')
    WHERE data ->> 'cardNumbers' IS NOT NULL;

  -- One row, for the account that owns this database.
  CREATE TABLE sync_state (
    user_id TEXT NOT NULL,
    device_id TEXT NOT NULL,
    epoch TEXT,
    cursor INTEGER NOT NULL DEFAULT 0,
    last_edit INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE cache (key TEXT PRIMARY KEY, value TEXT NOT NULL);

  CREATE TABLE holidays (
    country TEXT NOT NULL,
    date TEXT NOT NULL,
    name TEXT NOT NULL,
    PRIMARY KEY (country, date, name)
  );
  `,
  // The bundled holidays changed, so each year is loaded again.
  'DELETE FROM holidays',
];
