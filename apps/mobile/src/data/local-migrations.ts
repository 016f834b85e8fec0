/** One statement each. `PRAGMA user_version` counts how many have run, so only ever append to this list. */
export const localMigrations: string[] = [
  'CREATE TABLE record (collection TEXT NOT NULL, id TEXT NOT NULL, data TEXT NOT NULL, PRIMARY KEY (collection, id))',
  'CREATE TABLE stored_value (key TEXT PRIMARY KEY, data TEXT NOT NULL)',
  'CREATE TABLE outbox (position INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, data TEXT NOT NULL)',
];
