import type { Notification, NotificationCategory, NotificationSettings } from '@rental/domain/notifications';
import { sql } from 'kysely';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';

export type NewNotification = Pick<Schema['notification'], 'userId' | 'type' | 'subject' | 'path'>;
type NotificationKey = Pick<Schema['notification'], 'id' | 'userId'>;

function createNotificationChange({ id, userId }: NotificationKey): SyncChange {
  return { collection: 'notifications', recordId: id, userIds: [userId] };
}

export function loadSyncedNotifications(database: Database, userId: string, ids: string[]): Promise<Notification[]> {
  return database.selectFrom('notification').selectAll().where('userId', '=', userId).where('id', 'in', ids).execute();
}

/** Skips deleted accounts. A `message` notification replaces the earlier one of its thread. */
export async function upsertNotifications(
  transaction: Transaction,
  notifications: NewNotification[],
  createdAt: string,
): Promise<SyncChange[]> {
  const { rows } = await sql<NotificationKey>`
    INSERT INTO notification (id, user_id, type, subject, path, created_at)
    SELECT gen_random_uuid(), "userId", type, subject, path, ${createdAt}
    FROM jsonb_to_recordset(${JSON.stringify(notifications)}::jsonb)
      AS input ("userId" uuid, type text, subject text, path text)
    WHERE (SELECT deleted_at IS NULL FROM "user" WHERE id = "userId")
    ON CONFLICT (user_id, path) WHERE type = 'message'
    DO UPDATE SET subject = excluded.subject, created_at = excluded.created_at, read_at = NULL
    RETURNING id, user_id
  `.execute(transaction);
  return rows.map(createNotificationChange);
}

export async function updateUnreadNotifications(
  transaction: Transaction,
  filter: { userId: string; id?: string; path?: string },
  readAt: string,
): Promise<SyncChange[]> {
  // Lock the rows in id order to prevent deadlocks.
  const ids = transaction
    .selectFrom('notification')
    .select('id')
    .where(({ and }) => and(filter))
    .where('readAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate();
  const rows = await transaction
    .updateTable('notification')
    .set({ readAt })
    .where('id', 'in', ids)
    .returning(['id', 'userId'])
    .execute();
  return rows.map(createNotificationChange);
}

export async function deleteNotificationsBefore(
  transaction: Transaction,
  instant: string,
  limit: number,
): Promise<SyncChange[]> {
  const ids = transaction.selectFrom('notification').select('id').where('createdAt', '<', instant).limit(limit);
  const rows = await transaction
    .deleteFrom('notification')
    .where('id', 'in', ids.forUpdate().skipLocked())
    .returning(['id', 'userId'])
    .execute();
  return rows.map(createNotificationChange);
}

export function loadSyncedSettings(database: Database, userId: string, ids: string[]): Promise<NotificationSettings[]> {
  return database
    .selectFrom('notificationSettings')
    .select(['userId as id', 'disabledCategories'])
    .where('userId', '=', userId)
    .where('userId', 'in', ids)
    .execute();
}

export async function upsertSettings(
  transaction: Transaction,
  userId: string,
  disabledCategories: NotificationCategory[],
): Promise<SyncChange> {
  await transaction
    .insertInto('notificationSettings')
    .values({ userId, disabledCategories })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ disabledCategories }))
    .execute();
  return { collection: 'notificationSettings', recordId: userId, userIds: [userId] };
}
