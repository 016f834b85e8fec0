import type { SqliteConnection } from '../device/sqlite';
import { localMigrations } from './local-migrations';

export interface LocalDatabase extends SqliteConnection {
  runTransaction<Result>(action: (transaction: SqliteConnection) => Promise<Result>): Promise<Result>;
}

async function migrateLocalDatabase(transaction: SqliteConnection): Promise<void> {
  const [row] = await transaction.query<{ user_version: number }>('PRAGMA user_version');
  for (const statement of localMigrations.slice(row?.user_version)) {
    await transaction.query(statement);
  }
  await transaction.query(`PRAGMA user_version = ${localMigrations.length}`);
}

/** Runs one operation at a time. SQLCipher's key belongs to one connection, so transactions cannot use a second. */
export async function openLocalDatabase(connection: SqliteConnection): Promise<LocalDatabase> {
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  const database: LocalDatabase = {
    query: (statement, parameters) => enqueueOperation(() => connection.query(statement, parameters)),
    runTransaction: (action) =>
      enqueueOperation(async () => {
        await connection.query('BEGIN');
        try {
          const result = await action(connection);
          await connection.query('COMMIT');
          return result;
        } catch (error) {
          await connection.query('ROLLBACK');
          throw error;
        }
      }),
  };
  await database.runTransaction(migrateLocalDatabase);
  return database;
}
