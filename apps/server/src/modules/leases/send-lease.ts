import type { ApiInputs } from '@rental/contract';
import { getNextApplicationStatus } from '@rental/domain/applications';
import { DEFAULT_LEASE_TEMPLATE, renderLeaseText, type Lease, type OfferFields } from '@rental/domain/leases';
import { formatListingAddress } from '@rental/domain/listings';
import { ApiError } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { calculateSha256 } from '../../infrastructure/hashing.ts';
import { announceEvent } from '../applications/announce-event.ts';
import { createApplicationChange, lockPartyApplication, updateApplication } from '../applications/queries.ts';
import { hasOverlappingTenancy } from '../tenancies/queries.ts';
import { lockVerifiedProfessional } from '../verifications/queries.ts';
import { createLeaseChange, findPartyLease, hasPendingLease, insertLease } from './queries.ts';

async function assertListingAvailable(transaction: Transaction, listingId: string, offer: OfferFields): Promise<void> {
  if (await hasPendingLease(transaction, listingId)) {
    throw new ApiError('LEASE_ALREADY_PENDING', `Listing ${listingId} has a pending lease`);
  }
  if (await hasOverlappingTenancy(transaction, listingId, offer)) {
    const message = `Listing ${listingId} has a tenancy between ${offer.startDate} and ${offer.endDate}`;
    throw new ApiError('TENANCY_OVERLAP', message);
  }
}

export function sendLease(
  context: UserContext,
  { id, applicationId, offer }: ApiInputs['leases']['send'],
): Promise<Lease> {
  return context.database.transaction().execute(async (transaction) => {
    const owner = await lockVerifiedProfessional(transaction, context.user.id);
    const { listing, application } = await lockPartyApplication(transaction, applicationId, owner.id);
    const existingLease = await findPartyLease(transaction, id, owner.id);
    if (existingLease) {
      return existingLease;
    }
    const status = getNextApplicationStatus(application.status, 'offer');
    await assertListingAvailable(transaction, listing.id, offer);

    const now = getInstant(context.clock);
    const { additionalTerms, ...terms } = offer;
    const body = renderLeaseText(DEFAULT_LEASE_TEMPLATE, { listing, application, offer });
    const lease = await insertLease(transaction, {
      ...terms,
      id,
      applicationId,
      listingId: listing.id,
      renterId: application.renterId,
      ownerId: owner.id,
      status: 'sent',
      renterName: application.renterName,
      ownerName: listing.ownerName,
      address: formatListingAddress(listing),
      timeZone: listing.city.timeZone,
      currency: listing.currency,
      fees: JSON.stringify(listing.fees),
      body,
      textHash: calculateSha256(body),
      sentAt: now,
    });
    const viewedAt = application.viewedAt ?? now;
    await updateApplication(transaction, applicationId, { status, viewedAt, offeredAt: now, updatedAt: now });
    const eventChanges = await announceEvent(transaction, context.clock, {
      event: 'lease_sent',
      path: `/leases/${id}`,
      listing,
      renterId: lease.renterId,
      recipient: 'renter',
    });
    await appendSyncChanges(transaction, [
      createLeaseChange(lease),
      createApplicationChange(application),
      ...eventChanges,
    ]);
    return lease;
  });
}
