import { canApplyListingEvent } from '@rental/domain/listings';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { closeApplications } from '../applications/close-applications.ts';
import { findOpenApplications } from '../applications/queries.ts';
import { voidPendingRenewals } from '../leases/void-renewals.ts';
import { closeListing } from '../listings/close-listing.ts';
import { findOwnerListingIds, getOwnerListing, getReadableListing, lockListings } from '../listings/queries.ts';
import { closeUserTenancies } from '../tenancies/close-user-tenancies.ts';
import { cancelBooking } from '../viewings/cancellations.ts';
import { findUpcomingViewings } from '../viewings/queries.ts';
import { findInvolvedListingIds } from './erasure-queries.ts';

/** Ends all that the user has under way with others, who are told as if the user had done it step by step. */
export async function closeOpenRecords(transaction: Transaction, context: UserContext): Promise<SyncChange[]> {
  const { clock, user } = context;
  await lockListings(transaction, await findInvolvedListingIds(transaction, user.id));
  const changes: SyncChange[] = [];

  for (const listingId of await findOwnerListingIds(transaction, user.id)) {
    const listing = await getOwnerListing(transaction, listingId, user.id);
    if (canApplyListingEvent(listing.status, 'archive')) {
      changes.push(...(await closeListing(transaction, clock, listing, 'archive')));
    }
  }
  for (const application of await findOpenApplications(transaction, { renterId: user.id })) {
    const listing = await getReadableListing(transaction, application.listingId, user.id);
    changes.push(
      ...(await closeApplications(transaction, clock, { listing, applications: [application], reason: 'withdrawn' })),
    );
  }
  for (const viewing of await findUpcomingViewings(transaction, { renterId: user.id }, getInstant(clock))) {
    changes.push(...(await cancelBooking(transaction, clock, viewing, 'owner')));
  }
  changes.push(...(await voidPendingRenewals(transaction, clock, user.id)));
  return [...changes, ...(await closeUserTenancies(transaction, context))];
}
