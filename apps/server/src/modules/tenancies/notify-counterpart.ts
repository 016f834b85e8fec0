import type { ThreadEvent } from '@rental/domain/conversations';
import { getCounterpartId } from '@rental/domain/leases';
import type { Notification, NotificationType } from '@rental/domain/notifications';
import type { Tenancy } from '@rental/domain/tenancies';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { appendThreadEvents } from '../conversations/append-thread-events.ts';
import { createNotifications } from '../notifications/create-notifications.ts';

export function notifyTenancyCounterpart(
  transaction: Transaction,
  { clock, user }: UserContext,
  tenancy: Tenancy,
  notification: Pick<Notification, 'type' | 'path'>,
): Promise<SyncChange[]> {
  const userId = getCounterpartId(tenancy, user.id);
  return createNotifications(transaction, clock, [{ ...notification, userId, subject: tenancy.address }]);
}

/** Also adds the event to the parties' thread. The caller must hold the listing's lock. */
export async function announceTenancyEvent(
  transaction: Transaction,
  context: UserContext,
  tenancy: Tenancy,
  event: ThreadEvent & NotificationType,
): Promise<SyncChange[]> {
  const { id, listingId, renterId, ownerId } = tenancy;
  const path = `/tenancies/${id}`;
  return [
    ...(await appendThreadEvents(transaction, context.clock, [{ event, path, listingId, renterId, ownerId }])),
    ...(await notifyTenancyCounterpart(transaction, context, tenancy, { type: event, path })),
  ];
}
