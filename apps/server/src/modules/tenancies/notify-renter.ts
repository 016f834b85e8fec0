import type { NotificationType } from '@rental/domain/notifications';
import type { Tenancy } from '@rental/domain/tenancies';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { createNotifications } from '../notifications/create-notifications.ts';

export function notifyRenter(
  transaction: Transaction,
  clock: Clock,
  { id, renterId, address }: Tenancy,
  type: NotificationType,
): Promise<SyncChange[]> {
  const notification = { userId: renterId, type, subject: address, path: `/tenancies/${id}` };
  return createNotifications(transaction, clock, [notification]);
}
