import type { CollectionName } from '@rental/contract';
import { sql } from 'kysely';
import type { Transaction } from './database/connection.ts';

export const CHANGE_CHANNEL = 'sync_change';

export interface SyncChange {
  collection: CollectionName;
  recordId: string;
  /** Everyone who could read the record before the write or can read it afterwards. */
  userIds: string[];
}

/**
 * Records changes for their readers and notifies the readers' sockets on commit.
 * Call it once per transaction, as the last statement: it locks each reader's counter until commit,
 * which makes version order equal commit order.
 */
export async function appendSyncChanges(transaction: Transaction, changes: SyncChange[]): Promise<void> {
  const rows = changes.flatMap(({ collection, recordId, userIds }) =>
    userIds.map((userId) => ({ user_id: userId, collection, record_id: recordId })),
  );
  await sql`
    WITH change AS (
      SELECT DISTINCT * FROM jsonb_to_recordset(${JSON.stringify(rows)}::jsonb)
        AS change (user_id uuid, collection text, record_id uuid)
    ), counter AS (
      -- Lock counters in user_id order to prevent deadlocks.
      INSERT INTO sync_counter (user_id, version)
      SELECT user_id, count(*) FROM change GROUP BY user_id ORDER BY user_id
      ON CONFLICT (user_id) DO UPDATE SET version = sync_counter.version + excluded.version
      RETURNING user_id, version
    ), appended_change AS (
      INSERT INTO sync_change (user_id, collection, record_id, version)
      SELECT user_id, collection, record_id, counter.version + 1 - row_number() OVER (PARTITION BY user_id)
      FROM change JOIN counter USING (user_id)
      ON CONFLICT (user_id, collection, record_id) DO UPDATE SET version = excluded.version
    )
    SELECT pg_notify(${CHANGE_CHANNEL}, user_id::text) FROM counter
  `.execute(transaction);
}
