import { readdir, readFile } from 'node:fs/promises';
import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type pg from 'pg';
import { createJobLogger, type Logger } from '../logger.ts';
import { createDatabase } from './connection.ts';

const MIGRATIONS_DIRECTORY = new URL('../../../migrations/', import.meta.url);

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    const statements = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8');
    migrations[fileName] = {
      async up(database) {
        await sql.raw(statements).execute(database);
      },
    };
  }
  return migrations;
}

export async function migrateDatabase(pool: pg.Pool, logger: Logger): Promise<void> {
  const { error } = await new Migrator({ db: createDatabase(pool), provider: { getMigrations } }).migrateToLatest();
  if (error) {
    throw new Error('Database migration failed', { cause: error });
  }
  await runJobQueueMigrations({ pgPool: pool, logger: createJobLogger(logger) });
}
