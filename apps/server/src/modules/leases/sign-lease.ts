import type { ApiInputs } from '@rental/contract';
import { getNextApplicationStatus } from '@rental/domain/applications';
import { getLeaseParty, getNextLeaseStatus, type Lease } from '@rental/domain/leases';
import { appendSyncChanges, type SyncChange } from '../../infrastructure/change-log.ts';
import { getInstant, type Clock } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { enqueueJob } from '../../infrastructure/jobs.ts';
import { lockUser } from '../accounts/queries.ts';
import { announceEvent } from '../applications/announce-event.ts';
import { createApplicationChange, updateApplication } from '../applications/queries.ts';
import { closeListings } from '../listings/close-listings.ts';
import { pauseSearch } from '../matches/queries.ts';
import { renewTenancy } from '../tenancies/renew-tenancy.ts';
import { startTenancy } from '../tenancies/start-tenancy.ts';
import { createLeaseChange, getPartyLease, lockPartyLease, updateLease, type LockedLease } from './queries.ts';
import { recordSignature } from './record-signature.ts';
import { storeLeasePdfJob } from './store-lease-pdf-job.ts';

async function activateLease(
  transaction: Transaction,
  clock: Clock,
  { listing, application, lease }: LockedLease,
): Promise<SyncChange[]> {
  const { previousLeaseId } = lease;
  if (previousLeaseId) {
    return renewTenancy(transaction, clock, { ...lease, previousLeaseId });
  }
  const now = getInstant(clock);
  const status = getNextApplicationStatus(application.status, 'lease');
  // This comes first, because `closeListings` declines every application that is still open.
  await updateApplication(transaction, application.id, { status, closedAt: now, updatedAt: now });
  await pauseSearch(transaction, lease.renterId);
  return [
    createApplicationChange(application),
    ...(await startTenancy(transaction, clock, lease)),
    ...(await closeListings(transaction, clock, [listing], 'let')),
  ];
}

/** The owner needs no verification check here: a revocation voids the owner's pending leases. */
export function signLease(context: UserContext, { id, ...fields }: ApiInputs['leases']['sign']): Promise<Lease> {
  return context.database.transaction().execute(async (transaction) => {
    const signer = await lockUser(transaction, context.user.id);
    const { listing, application, lease } = await lockPartyLease(transaction, id, signer.id);
    const party = getLeaseParty(lease, signer.id);
    if (lease[`${party}SignedAt`]) {
      return lease;
    }

    const status = getNextLeaseStatus(lease.status, `${party}Sign`);
    const isFullySigned = status === 'fully_signed';
    const changes = [createLeaseChange(lease), await recordSignature(transaction, context, { signer, lease, fields })];
    await updateLease(transaction, id, { status });
    if (isFullySigned) {
      changes.push(...(await activateLease(transaction, context.clock, { listing, application, lease })));
      await enqueueJob(transaction, storeLeasePdfJob, { leaseId: id, ownerId: lease.ownerId });
    }
    const eventChanges = await announceEvent(transaction, context.clock, {
      event: isFullySigned ? 'lease_fully_signed' : 'lease_signed_by_renter',
      path: `/leases/${id}`,
      listing,
      renterId: lease.renterId,
      recipient: isFullySigned ? 'renter' : 'owner',
    });
    const signedLease = await getPartyLease(transaction, id, signer.id);
    await appendSyncChanges(transaction, [...changes, ...eventChanges]);
    return signedLease;
  });
}
