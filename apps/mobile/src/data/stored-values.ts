import type { SqliteConnection } from '../device/sqlite';

/** Reads one JSON value of the signed-in account, such as the sync cursor or a cached response. */
export async function readStoredValue<Value>(database: SqliteConnection, key: string): Promise<Value | null> {
  const [row] = await database.query<{ data: string }>('SELECT data FROM stored_value WHERE key = ?', [key]);
  return row ? JSON.parse(row.data) : null;
}

export async function writeStoredValue(database: SqliteConnection, key: string, value: unknown): Promise<void> {
  await database.query('INSERT OR REPLACE INTO stored_value VALUES (?, ?)', [key, JSON.stringify(value)]);
}

/** Keeps only the `maxCount` most recently written values whose key starts with `keyPrefix`. */
export async function trimStoredValues(database: SqliteConnection, keyPrefix: string, maxCount: number): Promise<void> {
  const olderRows = 'SELECT rowid FROM stored_value WHERE key GLOB ? ORDER BY rowid DESC LIMIT -1 OFFSET ?';
  await database.query(`DELETE FROM stored_value WHERE rowid IN (${olderRows})`, [`${keyPrefix}*`, maxCount]);
}
