import { getNextApplicationStatus } from '@rental/domain/applications';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { announceEvent } from '../applications/announce-event.ts';
import { createApplicationChange, updateApplication } from '../applications/queries.ts';
import { lockPartyLease, voidPendingLeases } from './queries.ts';
import { voidRenewal } from './void-renewals.ts';

/** The owner cancels a pending lease. The application of a first lease returns to the shortlist. */
export function voidLease(context: UserContext, leaseId: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const { listing, application, lease } = await lockPartyLease(transaction, leaseId, context.user.id);
    if (lease.status === 'void') {
      return;
    }
    if (lease.previousLeaseId) {
      await appendSyncChanges(transaction, await voidRenewal(transaction, context.clock, { listing, lease }, 'renter'));
      return;
    }
    const now = getInstant(context.clock);
    await updateApplication(transaction, application.id, {
      status: getNextApplicationStatus(application.status, 'retractOffer'),
      shortlistedAt: application.shortlistedAt ?? now,
      offeredAt: null,
      updatedAt: now,
    });
    const leaseChanges = await voidPendingLeases(transaction, [application.id], now);
    const eventChanges = await announceEvent(transaction, context.clock, {
      event: 'lease_voided',
      path: `/leases/${leaseId}`,
      listing,
      renterId: lease.renterId,
      recipient: 'renter',
    });
    await appendSyncChanges(transaction, [createApplicationChange(application), ...leaseChanges, ...eventChanges]);
  });
}
