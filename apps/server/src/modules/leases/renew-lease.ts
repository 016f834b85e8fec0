import type { ApiInputs } from '@rental/contract';
import { getRenewalFacts, type Lease } from '@rental/domain/leases';
import { ApiError } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { claimRecordId } from '../../infrastructure/claim-record-id.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { lockRenewableTenancy } from '../tenancies/renew-tenancy.ts';
import { lockVerifiedProfessional } from '../verifications/queries.ts';
import { createLease } from './create-lease.ts';
import { findPartyLease, lockPartyLease } from './queries.ts';

/** Sends a renewal. The tenancy changes only once both parties have signed it. */
export function renewLease(context: UserContext, input: ApiInputs['leases']['renew']): Promise<Lease> {
  const { id, previousLeaseId, offer } = input;
  return context.database.transaction().execute(async (transaction) => {
    await claimRecordId(transaction, context, input);
    const owner = await lockVerifiedProfessional(transaction, context.user.id);
    const { listing, application, lease: previousLease } = await lockPartyLease(transaction, previousLeaseId, owner.id);
    const existingLease = await findPartyLease(transaction, id, owner.id);
    if (existingLease) {
      return existingLease;
    }
    if (offer.deposit !== previousLease.deposit) {
      throw new ApiError('BAD_REQUEST', `offer.deposit must stay ${previousLease.deposit}, received ${offer.deposit}`);
    }
    await lockRenewableTenancy(transaction, { ...offer, previousLeaseId });

    const terms = { ...offer, ...getRenewalFacts(previousLease) };
    const { lease, changes } = await createLease(transaction, context.clock, { id, listing, application, terms });
    await appendSyncChanges(transaction, changes);
    return lease;
  });
}
