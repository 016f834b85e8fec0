import type { ApiInputs } from '@rental/contract';
import type { Listing } from '@rental/domain/listings';
import { MINUTE_MS } from '@rental/domain/values';
import type { ViewingSlot } from '@rental/domain/viewings';
import { ApiError } from '../../infrastructure/api-error.ts';
import { appendSyncChanges, type SyncChange } from '../../infrastructure/change-log.ts';
import { claimRecordId } from '../../infrastructure/claim-record-id.ts';
import { getInstant, type Clock } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { findOpenApplications } from '../applications/queries.ts';
import { assertListingActive } from '../listings/assert-listing-active.ts';
import { lockOwnerListing } from '../listings/queries.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import type { NewNotification } from '../notifications/queries.ts';
import { findUpcomingViewings } from './queries.ts';
import { convertLocalTime, createSlotChange, findOpenSlots, insertSlot, loadSyncedSlots } from './slot-queries.ts';

/** Notifies the applicants who wait for a decision and have no upcoming viewing of the listing. */
async function notifyApplicants(transaction: Transaction, clock: Clock, { id, title }: Listing): Promise<SyncChange[]> {
  const applications = await findOpenApplications(transaction, { listingIds: [id] });
  const viewings = await findUpcomingViewings(transaction, { listingIds: [id] }, getInstant(clock));
  const bookedRenterIds = new Set(viewings.map(({ renterId }) => renterId));
  const notifications = applications
    .filter(({ status, renterId }) => ['submitted', 'shortlisted'].includes(status) && !bookedRenterIds.has(renterId))
    .map(({ renterId }): NewNotification => ({
      userId: renterId,
      type: 'viewing_offered',
      subject: title,
      path: `/book-viewing/${id}`,
    }));
  return createNotifications(transaction, clock, notifications);
}

export function createSlot(context: UserContext, input: ApiInputs['viewings']['createSlot']): Promise<ViewingSlot> {
  const { date, time, durationMinutes, ...fields } = input;
  return context.database.transaction().execute(async (transaction) => {
    await claimRecordId(transaction, context, input);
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
    const now = getInstant(context.clock);
    if (startsAt <= now) {
      throw new ApiError('SLOT_NOT_IN_FUTURE', `A slot must start in the future, received ${startsAt}`);
    }
    const endsAt = new Date(Date.parse(startsAt) + durationMinutes * MINUTE_MS).toISOString();
    const slot = { ...fields, ownerId: listing.ownerId, startsAt, endsAt, timeZone, bookedCount: 0 };
    // Slots are added several in a row, so only the first one notifies the applicants.
    const isFirstOpenSlot = (await findOpenSlots(transaction, listing.id, now)).length === 0;
    await insertSlot(transaction, slot);
    const notificationChanges = isFirstOpenSlot ? await notifyApplicants(transaction, context.clock, listing) : [];
    await appendSyncChanges(transaction, [createSlotChange(slot), ...notificationChanges]);
    return slot;
  });
}
