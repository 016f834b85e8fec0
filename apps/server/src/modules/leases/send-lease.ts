import type { ApiInputs } from '@rental/contract';
import { getNextApplicationStatus } from '@rental/domain/applications';
import { getApplicationFacts, type Lease } from '@rental/domain/leases';
import { ApiError } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { claimRecordId } from '../../infrastructure/claim-record-id.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { createApplicationChange, lockPartyApplication, updateApplication } from '../applications/queries.ts';
import { hasOverlappingTenancy } from '../tenancies/overlap-queries.ts';
import { lockVerifiedProfessional } from '../verifications/queries.ts';
import { createLease } from './create-lease.ts';
import { findPartyLease } from './queries.ts';

export function sendLease(context: UserContext, input: ApiInputs['leases']['send']): Promise<Lease> {
  const { id, applicationId, offer } = input;
  return context.database.transaction().execute(async (transaction) => {
    await claimRecordId(transaction, context, input);
    const owner = await lockVerifiedProfessional(transaction, context.user.id);
    const { listing, application } = await lockPartyApplication(transaction, applicationId, owner.id);
    const existingLease = await findPartyLease(transaction, id, owner.id);
    if (existingLease) {
      return existingLease;
    }
    const status = getNextApplicationStatus(application.status, 'offer');
    if (await hasOverlappingTenancy(transaction, listing.id, offer)) {
      const message = `Listing ${listing.id} has a tenancy between startDate ${offer.startDate} and endDate ${offer.endDate}`;
      throw new ApiError('TENANCY_OVERLAP', message);
    }

    const terms = { ...offer, ...getApplicationFacts(listing, application) };
    const { lease, changes } = await createLease(transaction, context.clock, { id, listing, application, terms });
    const { sentAt } = lease;
    const viewedAt = application.viewedAt ?? sentAt;
    await updateApplication(transaction, applicationId, { status, viewedAt, offeredAt: sentAt, updatedAt: sentAt });
    await appendSyncChanges(transaction, [...changes, createApplicationChange(application)]);
    return lease;
  });
}
