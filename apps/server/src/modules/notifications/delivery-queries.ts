import type { User } from '@rental/domain/accounts';
import { getNotificationCategory } from '@rental/domain/notifications';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';

export type Delivery = Schema['notification'] & Pick<User, 'email' | 'language'> & { pushTokens: string[] };

/** Finds those of the notifications that are still unread, and whose recipient has their category on. */
export async function findDeliveries(database: Database, notificationIds: string[]): Promise<Delivery[]> {
  const pushTokens = sql<string[]>`ARRAY(
    SELECT token FROM push_token JOIN session ON session.id = session_id WHERE session.user_id = notification.user_id
  )`;
  const rows = await database
    .selectFrom('notification')
    .innerJoin('user', 'user.id', 'notification.userId')
    .leftJoin('notificationSettings', 'notificationSettings.userId', 'notification.userId')
    .selectAll('notification')
    .select(['email', 'language', 'disabledCategories', pushTokens.as('pushTokens')])
    .where('notification.id', '=', sql<string>`ANY(${notificationIds})`)
    .where('readAt', 'is', null)
    .where('deletedAt', 'is', null)
    .where('suspendedAt', 'is', null)
    .execute();
  return rows.filter(({ type, disabledCategories }) => !disabledCategories?.includes(getNotificationCategory(type)));
}

/** A token that another session registered moves to this one, since a phone has one signed-in user. */
export async function upsertPushToken(database: Database, token: string, sessionId: string): Promise<void> {
  await database
    .insertInto('pushToken')
    .values({ token, sessionId })
    .onConflict((conflict) => conflict.column('token').doUpdateSet({ sessionId }))
    .execute();
}

export async function deleteSessionPushToken(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('pushToken').where('sessionId', '=', sessionId).execute();
}

export async function deletePushToken(database: Database, token: string): Promise<void> {
  await database.deleteFrom('pushToken').where('token', '=', token).execute();
}

/** Returns false if the row exists already. */
export async function insertEmailedThread(database: Database, userId: string, path: string): Promise<boolean> {
  const row = await database
    .insertInto('emailedThread')
    .values({ userId, path })
    .onConflict((conflict) => conflict.doNothing())
    .returning('path')
    .executeTakeFirst();
  return row !== undefined;
}

export async function deleteEmailedThread(database: Database, userId: string, path: string): Promise<void> {
  await database.deleteFrom('emailedThread').where('userId', '=', userId).where('path', '=', path).execute();
}
