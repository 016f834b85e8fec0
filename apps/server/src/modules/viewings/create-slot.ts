import type { ApiInputs } from '@rental/contract';
import { MINUTE_MS } from '@rental/domain/values';
import type { ViewingSlot } from '@rental/domain/viewings';
import { ApiError } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { assertListingActive } from '../listings/assert-listing-active.ts';
import { lockOwnerListing } from '../listings/queries.ts';
import { convertLocalTime, createSlotChange, insertSlot, loadSyncedSlots } from './slot-queries.ts';

export function createSlot(context: UserContext, input: ApiInputs['viewings']['createSlot']): Promise<ViewingSlot> {
  const { date, time, durationMinutes, ...fields } = input;
  return context.database.transaction().execute(async (transaction) => {
    const listing = await lockOwnerListing(transaction, fields.listingId, context.user.id);
    const [existingSlot] = await loadSyncedSlots(transaction, listing.ownerId, [fields.id]);
    if (existingSlot) {
      return existingSlot;
    }
    assertListingActive(listing);

    const { timeZone } = listing.city;
    const startsAt = await convertLocalTime(transaction, `${date} ${time}`, timeZone);
    if (!startsAt) {
      throw new ApiError('SLOT_TIME_SKIPPED', `${date} ${time} does not exist in ${timeZone}`);
    }
    if (startsAt <= getInstant(context.clock)) {
      throw new ApiError('SLOT_NOT_IN_FUTURE', `A slot must start in the future, received ${startsAt}`);
    }
    const endsAt = new Date(Date.parse(startsAt) + durationMinutes * MINUTE_MS).toISOString();
    const slot = { ...fields, ownerId: listing.ownerId, startsAt, endsAt, timeZone, bookedCount: 0 };
    await insertSlot(transaction, slot);
    await appendSyncChanges(transaction, [createSlotChange(slot)]);
    return slot;
  });
}
