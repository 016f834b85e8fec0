import { ApiError } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { cancelUpcomingSlots } from './cancellations.ts';
import { lockSlot } from './slot-queries.ts';

export function cancelSlot(context: UserContext, slotId: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const slot = await lockSlot(transaction, slotId);
    if (slot.ownerId !== context.user.id) {
      throw new ApiError('NOT_FOUND', `Viewing slot ${slotId} was not found`);
    }
    const changes = await cancelUpcomingSlots(transaction, context.clock, { listingIds: [slot.listingId], slotId });
    await appendSyncChanges(transaction, changes);
  });
}
