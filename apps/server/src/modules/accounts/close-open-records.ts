import type { SyncChange } from '../../infrastructure/change-log.ts';
import { getInstant, type Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { closeApplications } from '../applications/close-applications.ts';
import { findOpenApplications } from '../applications/queries.ts';
import { voidPendingRenewals } from '../leases/void-renewals.ts';
import { closeListings } from '../listings/close-listings.ts';
import { findOwnerListings, findRelatedListingIds, lockListings } from '../listings/queries.ts';
import { cancelViewings } from '../viewings/cancellations.ts';
import { findUpcomingViewings } from '../viewings/queries.ts';

/**
 * A step of revoking, suspending and deleting a user, whose lock the caller must hold. Archives active listings,
 * withdraws applications, cancels viewings and voids pending leases. The other parties are notified.
 */
export async function closeOpenRecords(transaction: Transaction, clock: Clock, userId: string): Promise<SyncChange[]> {
  const listingIds = await findRelatedListingIds(transaction, userId);
  await lockListings(transaction, listingIds);
  const listings = await findOwnerListings(transaction, userId, 'active');
  const applications = await findOpenApplications(transaction, { listingIds, renterId: userId });
  const viewings = await findUpcomingViewings(transaction, { listingIds, renterId: userId }, getInstant(clock));
  return [
    ...(await closeListings(transaction, clock, listings, 'archive', { wasAutoArchived: true })),
    ...(await closeApplications(transaction, clock, applications, 'withdrawn')),
    ...(await cancelViewings(transaction, clock, viewings, 'owner')),
    ...(await voidPendingRenewals(transaction, clock, userId)),
  ];
}
