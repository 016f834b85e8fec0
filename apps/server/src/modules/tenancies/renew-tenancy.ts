import { canRenewTenancy, isValidRenewalStart } from '@rental/domain/tenancies';
import { ApiError } from '../../infrastructure/api-error.ts';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';
import { attachLease } from './attach-lease.ts';
import { clearDeductions } from './deposit-queries.ts';
import { getLeaseTerms, type LeaseTerms } from './lease-queries.ts';
import { hasOverlappingTenancy } from './overlap-queries.ts';
import { lockLeaseTenancy, updateTenancy } from './queries.ts';

interface Renewal {
  previousLeaseId: string;
  startDate: string;
  endDate: string | null;
}

/**
 * Locks and returns the tenancy of `previousLeaseId`, and throws unless the renewal can follow that lease. The caller
 * holds the listing's lock and has checked access to the lease.
 */
export async function lockRenewableTenancy(transaction: Transaction, renewal: Renewal): Promise<Schema['tenancy']> {
  const { previousLeaseId, startDate } = renewal;
  const tenancy = await lockLeaseTenancy(transaction, previousLeaseId);
  if (!tenancy || !canRenewTenancy(tenancy)) {
    throw new ApiError('TENANCY_NOT_RENEWABLE', `Lease ${previousLeaseId} is not the latest of a renewable tenancy`);
  }
  if (!isValidRenewalStart(await getLeaseTerms(transaction, previousLeaseId), startDate)) {
    throw new ApiError('RENEWAL_START_INVALID', `startDate ${startDate} does not continue lease ${previousLeaseId}`);
  }
  if (await hasOverlappingTenancy(transaction, tenancy.listingId, renewal, tenancy.id)) {
    throw new ApiError('TENANCY_OVERLAP', `Listing ${tenancy.listingId} has another tenancy during the renewal`);
  }
  return tenancy;
}

/** Moves the tenancy to a fully signed renewal. The earlier schedule ends on the day before the renewal starts. */
export async function renewTenancy(
  transaction: Transaction,
  clock: Clock,
  lease: LeaseTerms & Renewal,
): Promise<SyncChange[]> {
  const tenancy = await lockRenewableTenancy(transaction, lease);
  await updateTenancy(transaction, tenancy.id, { leaseId: lease.id, requestedMoveOutDate: null });
  // The owner may have proposed deductions after the earlier lease ran out.
  return [...(await clearDeductions(transaction, tenancy)), ...(await attachLease(transaction, clock, tenancy, lease))];
}
