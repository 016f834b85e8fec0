import { ApiError } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { lockListings } from '../listings/queries.ts';
import { cancelViewings } from './cancellations.ts';
import { getRenterViewing } from './queries.ts';

export function cancelViewing(context: UserContext, viewingId: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const { listingId } = await getRenterViewing(transaction, viewingId, context.user.id);
    await lockListings(transaction, [listingId]);
    const viewing = await getRenterViewing(transaction, viewingId, context.user.id);
    if (viewing.endsAt <= getInstant(context.clock)) {
      throw new ApiError('INVALID_STATE', `Viewing ${viewingId} ended at ${viewing.endsAt}`);
    }
    if (viewing.status === 'booked') {
      await appendSyncChanges(transaction, await cancelViewings(transaction, context.clock, [viewing], 'owner'));
    }
  });
}
