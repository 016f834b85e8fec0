import { PENDING_LEASE_STATUSES, type Lease } from '@rental/domain/leases';
import type { Tenancy } from '@rental/domain/tenancies';
import { useRecords } from '../../data/use-records';

/** Returns the tenancy's first lease and its renewals that are not void, by start date. */
export function useTenancyLeases({ listingId, renterId, startDate }: Tenancy): Lease[] {
  const leases =
    useRecords('leases', {
      where: { listingId, renterId, status: [...PENDING_LEASE_STATUSES, 'fully_signed'] },
      orderBy: 'startDate',
    }) ?? [];
  // The same renter can have had another tenancy of the listing.
  const firstLease = leases.find((lease) => lease.startDate === startDate && lease.previousLeaseId === null);
  return leases.filter(({ applicationId }) => applicationId === firstLease?.applicationId);
}
