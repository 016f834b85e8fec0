import type { Application } from '../applications/index.ts';
import { formatListingAddress, type Listing } from '../listings/index.ts';
import type { Lease } from './schemas.ts';

/** The parts of a lease that the owner does not enter. */
export type LeaseFacts = Pick<
  Lease,
  'previousLeaseId' | 'renterName' | 'ownerName' | 'address' | 'timeZone' | 'currency' | 'fees' | 'occupants'
>;

export function getApplicationFacts(listing: Listing, application: Application): LeaseFacts {
  return {
    previousLeaseId: null,
    renterName: application.renterName,
    ownerName: listing.ownerName,
    address: formatListingAddress(listing),
    timeZone: listing.city.timeZone,
    currency: listing.currency,
    fees: listing.fees,
    occupants: application.profileSnapshot?.occupants ?? null,
  };
}

/** A renewal keeps the monthly fees of `previousLease` and does not repeat its one-time fees. */
export function getRenewalFacts(previousLease: Lease): LeaseFacts {
  const { id, renterName, ownerName, address, timeZone, currency, occupants } = previousLease;
  const fees = previousLease.fees.filter((fee) => fee.frequency === 'monthly');
  return { previousLeaseId: id, renterName, ownerName, address, timeZone, currency, fees, occupants };
}
