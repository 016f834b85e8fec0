import { requireFound } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { loadSyncedNotifications, updateUnreadNotifications } from './queries.ts';

export function markNotificationRead({ database, clock, user }: UserContext, id: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const [notification] = await loadSyncedNotifications(transaction, user.id, [id]);
    requireFound(notification, 'Notification', id);
    const changes = await updateUnreadNotifications(transaction, { userId: user.id, id }, getInstant(clock));
    await appendSyncChanges(transaction, changes);
  });
}

export function markAllNotificationsRead({ database, clock, user }: UserContext): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const changes = await updateUnreadNotifications(transaction, { userId: user.id }, getInstant(clock));
    await appendSyncChanges(transaction, changes);
  });
}
