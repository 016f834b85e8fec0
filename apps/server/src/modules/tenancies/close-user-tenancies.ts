import { getCounterpartId } from '@rental/domain/leases';
import { getCalendarDate } from '@rental/domain/values';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import type { NewNotification } from '../notifications/queries.ts';
import { getPartyTenancy, lockUnclosedTenancies, updateTenancy } from './queries.ts';
import { reconcileTenancy } from './reconcile-tenancy.ts';

/**
 * A step of account deletion. Ends the signed-in user's tenancies in the app: their reminders stop, and rent for
 * periods that have not begun is cancelled. The other party keeps the payments, the ledger and the deposit.
 */
export async function closeUserTenancies(transaction: Transaction, context: UserContext): Promise<SyncChange[]> {
  const { clock, user } = context;
  const changes: SyncChange[] = [];
  const notifications: NewNotification[] = [];
  for (const { id } of await lockUnclosedTenancies(transaction, user.id)) {
    const tenancy = await getPartyTenancy(transaction, id, user.id);
    const closedDate = getCalendarDate(clock.now(), tenancy.timeZone);
    await updateTenancy(transaction, id, { closedDate, requestedMoveOutDate: null });
    changes.push(...(await reconcileTenancy(transaction, clock, id)));
    if (tenancy.status === 'active') {
      const userId = getCounterpartId(tenancy, user.id);
      notifications.push({ userId, type: 'tenancy_closed', subject: tenancy.address, path: `/tenancies/${id}` });
    }
  }
  return [...changes, ...(await createNotifications(transaction, clock, notifications))];
}
