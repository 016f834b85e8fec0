import { canApplyLeaseEvent, getOtherLeaseParty, type LeaseParty } from '@rental/domain/leases';
import { ApiError } from '../../infrastructure/api-error.ts';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import { getInstant, type Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { announceEvent } from '../applications/announce-event.ts';
import { listPendingRenewals, lockPartyLease, voidPendingLeases, type LockedLease } from './queries.ts';

/** Voids a renewal and tells `recipient`. The application, the listing and the tenancy stay as they are. */
export async function voidRenewal(
  transaction: Transaction,
  clock: Clock,
  { listing, lease }: Pick<LockedLease, 'listing' | 'lease'>,
  recipient: LeaseParty,
): Promise<SyncChange[]> {
  const { id, status, applicationId, renterId } = lease;
  if (!canApplyLeaseEvent(status, 'void')) {
    throw new ApiError('INVALID_STATE', `Lease ${id} with status ${status} cannot be voided`);
  }
  const path = `/leases/${id}`;
  return [
    ...(await voidPendingLeases(transaction, [applicationId], getInstant(clock))),
    ...(await announceEvent(transaction, clock, { event: 'lease_voided', path, listing, renterId, recipient })),
  ];
}

/**
 * Voids the pending renewals to which `userId` is a party, and tells the other parties. The caller holds the locks of
 * the user and of the listings of the user's tenancies.
 */
export async function voidPendingRenewals(
  transaction: Transaction,
  clock: Clock,
  userId: string,
): Promise<SyncChange[]> {
  const changes: SyncChange[] = [];
  for (const { id } of await listPendingRenewals(transaction, userId)) {
    const { listing, lease } = await lockPartyLease(transaction, id, userId);
    const recipient = getOtherLeaseParty(lease, userId);
    changes.push(...(await voidRenewal(transaction, clock, { listing, lease }, recipient)));
  }
  return changes;
}
