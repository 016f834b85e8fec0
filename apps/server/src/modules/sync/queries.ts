import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';

export function getSyncState(database: Database, userId: string): Promise<{ epoch: string; latestVersion: number }> {
  const latestVersion = sql<number>`coalesce((SELECT version FROM sync_counter WHERE user_id = ${userId}), 0)`;
  return database
    .selectFrom('syncEpoch')
    .select(['epoch', latestVersion.as('latestVersion')])
    .executeTakeFirstOrThrow();
}

export function findChangesAfter(
  database: Database,
  userId: string,
  version: number,
  limit: number,
): Promise<Schema['syncChange'][]> {
  return database
    .selectFrom('syncChange')
    .selectAll()
    .where('userId', '=', userId)
    .where('version', '>', version)
    .orderBy('version')
    .limit(limit)
    .execute();
}
