import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { closeApplications } from '../applications/close-applications.ts';
import { lockPartyLease } from './queries.ts';
import { voidRenewal } from './void-renewals.ts';

/** The renter declines a first lease by withdrawing its application, which voids the lease. */
export function declineLease(context: UserContext, leaseId: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const { listing, application, lease } = await lockPartyLease(transaction, leaseId, context.user.id);
    if (lease.status === 'void') {
      return;
    }
    if (lease.previousLeaseId) {
      await appendSyncChanges(transaction, await voidRenewal(transaction, context.clock, { listing, lease }, 'owner'));
      return;
    }
    const changes = await closeApplications(transaction, context.clock, [application], 'withdrawn');
    await appendSyncChanges(transaction, changes);
  });
}
