import type { ApiInputs } from '@rental/contract';
import { formatListingAddress } from '@rental/domain/listings';
import type { Viewing } from '@rental/domain/viewings';
import { ApiError } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { lockUser } from '../accounts/queries.ts';
import { getReadableListing } from '../listings/queries.ts';
import { announceViewing } from './announce-viewing.ts';
import { findUpcomingViewings, getRenterViewing, insertViewing, reviseViewing } from './queries.ts';
import { changeBookedCount, lockSlot } from './slot-queries.ts';

export function bookViewing(context: UserContext, { id, slotId }: ApiInputs['viewings']['book']): Promise<Viewing> {
  return context.database.transaction().execute(async (transaction) => {
    const { id: renterId, displayName: renterName } = await lockUser(transaction, context.user.id);
    const slot = await lockSlot(transaction, slotId);
    const now = getInstant(context.clock);
    const [currentViewing] = await findUpcomingViewings(transaction, { listingId: slot.listingId, renterId }, now);
    if (currentViewing?.slotId === slotId) {
      return currentViewing;
    }
    // Closing a listing cancels its slots, so this also refuses a listing that is gone.
    if (slot.isCancelled || slot.startsAt <= now || slot.bookedCount >= slot.capacity) {
      throw new ApiError('SLOT_UNAVAILABLE', `Viewing slot ${slotId} is cancelled, has started or is full`);
    }

    const changes = [await changeBookedCount(transaction, slotId, 1)];
    if (currentViewing) {
      await reviseViewing(transaction, currentViewing.id, { slotId });
      changes.push(await changeBookedCount(transaction, currentViewing.slotId, -1));
    } else {
      const listing = await getReadableListing(transaction, slot.listingId, renterId);
      const details = { renterName, listingTitle: listing.title, address: formatListingAddress(listing) };
      await insertViewing(transaction, { ...details, id, slotId, renterId, status: 'booked' });
    }
    const viewing = await getRenterViewing(transaction, currentViewing?.id ?? id, renterId);
    const event = currentViewing ? 'moved' : 'booked';
    changes.push(...(await announceViewing(transaction, context.clock, viewing, { event, recipient: 'owner' })));
    await appendSyncChanges(transaction, changes);
    return viewing;
  });
}
