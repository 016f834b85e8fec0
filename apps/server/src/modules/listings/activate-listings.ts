import { getNextListingStatus, type ListingStatus } from '@rental/domain/listings';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import { getInstant, type Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { enqueueJobs } from '../../infrastructure/jobs.ts';
import { createAlertsJob } from '../matches/jobs.ts';
import { getListingChanges, updateListings } from './queries.ts';

/** Publishes locked listings that all have `status`. The caller must have locked their verified owner. */
export async function activateListings(
  transaction: Transaction,
  clock: Clock,
  { listingIds, status }: { listingIds: string[]; status: ListingStatus },
): Promise<SyncChange[]> {
  const now = getInstant(clock);
  await updateListings(transaction, listingIds, {
    status: getNextListingStatus(status, 'publish'),
    wasAutoArchived: false,
    publishedAt: now,
    updatedAt: now,
  });
  const alertPayloads = listingIds.map((listingId) => ({ listingId }));
  await enqueueJobs(transaction, createAlertsJob, alertPayloads);
  return getListingChanges(transaction, listingIds);
}
