import type { User } from '@rental/domain/accounts';
import type { Application } from '@rental/domain/applications';
import type { Listing } from '@rental/domain/listings';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { assertListingActive } from '../listings/assert-listing-active.ts';
import { findOpenApplications, findPartyApplication, insertApplication } from './queries.ts';

interface NewApplication {
  id: string;
  renter: User;
  listing: Listing;
  moveIn: string;
  now: string;
}

/**
 * Returns the renter's open application for the locked listing, or the one that an earlier request with this `id`
 * created. Otherwise it inserts an empty draft.
 */
export async function findOrStartApplication(
  transaction: Transaction,
  { id, renter, listing, moveIn, now }: NewApplication,
): Promise<Application> {
  const [openApplication] = await findOpenApplications(transaction, { listingIds: [listing.id], renterId: renter.id });
  const existingApplication = openApplication ?? (await findPartyApplication(transaction, id, renter.id));
  if (existingApplication?.listingId === listing.id) {
    return existingApplication;
  }
  assertListingActive(listing);
  return insertApplication(transaction, {
    id,
    listingId: listing.id,
    renterId: renter.id,
    ownerId: listing.ownerId,
    status: 'draft',
    renterName: renter.displayName,
    moveIn,
    documents: '[]',
    createdAt: now,
    updatedAt: now,
  });
}
