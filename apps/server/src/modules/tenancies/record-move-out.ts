import type { ApiInputs } from '@rental/contract';
import type { Tenancy } from '@rental/domain/tenancies';
import { ApiError } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { announceEvents, type Announcement } from '../applications/announce-event.ts';
import { getPartyLease, voidPendingLeases } from '../leases/queries.ts';
import { assertMoveOutDate } from './assert-move-out-date.ts';
import { clearDeductions } from './deposit-queries.ts';
import { announceTenancyEvent } from './notify-counterpart.ts';
import { hasOverlappingPendingLease, hasOverlappingTenancy } from './overlap-queries.ts';
import { lockPartyTenancyWithListing, updateTenancy } from './queries.ts';
import { reconcileTenancy } from './reconcile-tenancy.ts';

/** After an earlier move-out date, the owner may have offered or let the home to the next renter. */
async function assertNoOverlap(transaction: Transaction, tenancy: Tenancy): Promise<void> {
  const { id, listingId, endDate } = tenancy;
  if (
    (await hasOverlappingTenancy(transaction, listingId, tenancy, id)) ||
    (await hasOverlappingPendingLease(transaction, listingId, tenancy))
  ) {
    throw new ApiError('TENANCY_OVERLAP', `With endDate ${endDate}, tenancy ${id} overlaps the next lease`);
  }
}

function buildVoidAnnouncement({ listingId, ownerId, renterId, address }: Tenancy, leaseId: string): Announcement {
  const listing = { id: listingId, ownerId, title: address };
  return { event: 'lease_voided', path: `/leases/${leaseId}`, listing, renterId, recipient: 'renter' };
}

export function recordMoveOut(
  context: UserContext,
  { id, moveOutDate }: ApiInputs['tenancies']['recordMoveOut'],
): Promise<void> {
  const { clock, user } = context;
  return context.database.transaction().execute(async (transaction) => {
    const tenancy = await lockPartyTenancyWithListing(transaction, id, user.id);
    if (moveOutDate === tenancy.moveOutDate && tenancy.requestedMoveOutDate === null) {
      return;
    }
    if (moveOutDate !== null) {
      await assertMoveOutDate(transaction, clock, tenancy, moveOutDate);
    }
    const lease = await getPartyLease(transaction, tenancy.leaseId, user.id);
    // The only lease of this application that can be pending is a renewal.
    const renewalChanges = await voidPendingLeases(transaction, [lease.applicationId], getInstant(clock));
    const endDate = moveOutDate ?? lease.endDate;
    await assertNoOverlap(transaction, { ...tenancy, endDate });
    await updateTenancy(transaction, id, { moveOutDate, endDate, requestedMoveOutDate: null });
    const depositChanges = moveOutDate === null ? await clearDeductions(transaction, tenancy) : [];
    const announcements = renewalChanges.map(({ recordId }) => buildVoidAnnouncement(tenancy, recordId));
    const event = moveOutDate === null ? 'move_out_cancelled' : 'move_out_recorded';
    await appendSyncChanges(transaction, [
      ...renewalChanges,
      ...depositChanges,
      ...(await reconcileTenancy(transaction, clock, id)),
      ...(await announceEvents(transaction, clock, announcements)),
      ...(await announceTenancyEvent(transaction, context, tenancy, event)),
    ]);
  });
}
