import type { ApiInputs } from '@rental/contract';
import { formatListingAddress } from '@rental/domain/listings';
import type { Viewing } from '@rental/domain/viewings';
import { ApiError } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { lockUser } from '../accounts/queries.ts';
import { assertNotSuspended } from '../accounts/suspension.ts';
import { getReadableListing } from '../listings/queries.ts';
import { announceViewings } from './announce-viewings.ts';
import { findUpcomingViewings, getRenterViewing, insertViewing, reviseViewings } from './queries.ts';
import { lockSlot, refreshBookedCounts } from './slot-queries.ts';

export function bookViewing(context: UserContext, { id, slotId }: ApiInputs['viewings']['book']): Promise<Viewing> {
  return context.database.transaction().execute(async (transaction) => {
    const { id: renterId, displayName: renterName } = await lockUser(transaction, context.user.id);
    await assertNotSuspended(transaction, renterId);
    const slot = await lockSlot(transaction, slotId);
    const now = getInstant(context.clock);
    const [currentViewing] = await findUpcomingViewings(transaction, { listingIds: [slot.listingId], renterId }, now);
    if (currentViewing?.slotId === slotId) {
      return currentViewing;
    }
    // Closing a listing cancels its slots, so this also refuses a listing that is gone.
    if (slot.isCancelled || slot.startsAt <= now || slot.bookedCount >= slot.capacity) {
      throw new ApiError('SLOT_UNAVAILABLE', `Viewing slot ${slotId} is cancelled, has started or is full`);
    }

    if (currentViewing) {
      await reviseViewings(transaction, [currentViewing.id], { slotId });
    } else {
      const listing = await getReadableListing(transaction, slot.listingId, renterId);
      const details = { renterName, listingTitle: listing.title, address: formatListingAddress(listing) };
      await insertViewing(transaction, { ...details, id, slotId, renterId, status: 'booked' });
    }
    const viewing = await getRenterViewing(transaction, currentViewing?.id ?? id, renterId);
    const event = currentViewing ? 'moved' : 'booked';
    await appendSyncChanges(transaction, [
      ...(await refreshBookedCounts(transaction, currentViewing ? [slotId, currentViewing.slotId] : [slotId])),
      ...(await announceViewings(transaction, context.clock, [viewing], { event, recipient: 'owner' })),
    ]);
    return viewing;
  });
}
