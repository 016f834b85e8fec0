import type { Application } from '@rental/domain/applications';
import {
  getDefaultTemplate,
  MAX_LEASE_TEXT_LENGTH,
  renderLeaseText,
  type Lease,
  type LeaseFacts,
  type OfferFields,
} from '@rental/domain/leases';
import type { Listing } from '@rental/domain/listings';
import { ApiError } from '../../infrastructure/api-error.ts';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import { getInstant, type Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { calculateSha256 } from '../../infrastructure/hashing.ts';
import { announceEvent } from '../applications/announce-event.ts';
import { createLeaseChange, hasPendingLease, insertLease } from './queries.ts';
import { getOwnerTemplate } from './template-queries.ts';

interface NewLease {
  id: string;
  listing: Listing;
  application: Application;
  terms: LeaseFacts & OfferFields;
}

/** Freezes the text of a first lease or a renewal, and tells the renter. The caller holds the listing's lock. */
export async function createLease(
  transaction: Transaction,
  clock: Clock,
  { id, listing, application, terms: { defaultTemplateLanguage, ...terms } }: NewLease,
): Promise<{ lease: Lease; changes: SyncChange[] }> {
  if (await hasPendingLease(transaction, listing.id)) {
    throw new ApiError('LEASE_ALREADY_PENDING', `Listing ${listing.id} has a pending lease`);
  }
  const template = terms.templateId
    ? await getOwnerTemplate(transaction, terms.templateId, listing.ownerId)
    : getDefaultTemplate(terms, defaultTemplateLanguage);
  const body = renderLeaseText(template, terms);
  if (body.length > MAX_LEASE_TEXT_LENGTH) {
    const message = `A lease text may have at most ${MAX_LEASE_TEXT_LENGTH} characters, received ${body.length}`;
    throw new ApiError('LEASE_TEXT_TOO_LONG', message);
  }

  const lease = await insertLease(transaction, {
    ...terms,
    id,
    applicationId: application.id,
    listingId: listing.id,
    renterId: application.renterId,
    ownerId: listing.ownerId,
    status: 'sent',
    fees: JSON.stringify(terms.fees),
    locale: template.locale,
    body,
    textHash: calculateSha256(body),
    sentAt: getInstant(clock),
  });
  const eventChanges = await announceEvent(transaction, clock, {
    event: 'lease_sent',
    path: `/leases/${id}`,
    listing,
    renterId: lease.renterId,
    recipient: 'renter',
  });
  return { lease, changes: [createLeaseChange(lease), ...eventChanges] };
}
