import { getRandomValues } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SecureStorage } from './secure-storage';

const DATABASE_NAME = 'rental.db';
const ENCRYPTION_KEY_NAME = 'database-key';

export type SqliteValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows. */
  query<Row>(statement: string, parameters?: SqliteValue[]): Promise<Row[]>;
}

async function createEncryptionKey(secureStorage: SecureStorage): Promise<string> {
  // A restored backup can hold the database without its key. Deleting a missing database throws, so open it first.
  await (await openDatabaseAsync(DATABASE_NAME)).closeAsync();
  await deleteDatabaseAsync(DATABASE_NAME);

  const key = Array.from(getRandomValues(new Uint8Array(32)), (byte) => byte.toString(16).padStart(2, '0')).join('');
  await secureStorage.set(ENCRYPTION_KEY_NAME, key);
  return key;
}

export async function openEncryptedDatabase(secureStorage: SecureStorage): Promise<SqliteConnection> {
  const key = (await secureStorage.get(ENCRYPTION_KEY_NAME)) ?? (await createEncryptionKey(secureStorage));
  const database = await openDatabaseAsync(DATABASE_NAME);
  // A raw key skips SQLCipher's slow key derivation.
  await database.execAsync(`PRAGMA key = "x'${key}'"`);
  return { query: (statement, parameters = []) => database.getAllAsync(statement, parameters) };
}
