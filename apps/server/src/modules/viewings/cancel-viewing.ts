import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { lockListings } from '../listings/queries.ts';
import { cancelBooking } from './cancellations.ts';
import { getRenterViewing } from './queries.ts';

export function cancelViewing(context: UserContext, viewingId: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const { listingId } = await getRenterViewing(transaction, viewingId, context.user.id);
    await lockListings(transaction, [listingId]);
    const viewing = await getRenterViewing(transaction, viewingId, context.user.id);
    if (viewing.status === 'booked') {
      await appendSyncChanges(transaction, await cancelBooking(transaction, context.clock, viewing, 'owner'));
    }
  });
}
