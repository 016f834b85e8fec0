import { ApiError } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { assertMoveOutDate } from './assert-move-out-date.ts';
import { announceTenancyEvent } from './notify-counterpart.ts';
import { createPartyChange, lockPartyTenancyWithListing, updateTenancy } from './queries.ts';

/** Sets the date that the renter asks for, or closes the request if it is null. The rent does not change. */
export function setMoveOutRequest(
  context: UserContext,
  tenancyId: string,
  requestedMoveOutDate: string | null,
): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const tenancy = await lockPartyTenancyWithListing(transaction, tenancyId, context.user.id);
    if (requestedMoveOutDate === tenancy.requestedMoveOutDate) {
      return;
    }
    if (requestedMoveOutDate !== null) {
      if (tenancy.status === 'ended') {
        throw new ApiError('INVALID_STATE', `Tenancy ${tenancyId} has ended`);
      }
      await assertMoveOutDate(transaction, context.clock, tenancy, requestedMoveOutDate);
    }
    await updateTenancy(transaction, tenancyId, { requestedMoveOutDate });
    const event = requestedMoveOutDate === null ? 'move_out_request_closed' : 'move_out_requested';
    await appendSyncChanges(transaction, [
      createPartyChange(tenancy, 'tenancies', tenancyId),
      ...(await announceTenancyEvent(transaction, context, tenancy, event)),
    ]);
  });
}
