import type { LeaseParty } from '@rental/domain/leases';
import type { Viewing } from '@rental/domain/viewings';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import { getInstant, type Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { announceViewings } from './announce-viewings.ts';
import { findUpcomingViewings, reviseViewings } from './queries.ts';
import { createSlotChange, markSlotsCancelled, refreshBookedCounts, type SlotFilter } from './slot-queries.ts';

/** The caller must hold the listings' locks. `recipient` is the party that is notified. */
export async function cancelViewings(
  transaction: Transaction,
  clock: Clock,
  viewings: Viewing[],
  recipient: LeaseParty,
): Promise<SyncChange[]> {
  if (viewings.length === 0) {
    return [];
  }
  const viewingIds = viewings.map(({ id }) => id);
  const slotIds = viewings.map(({ slotId }) => slotId);
  await reviseViewings(transaction, viewingIds, { status: 'cancelled' });
  return [
    ...(await refreshBookedCounts(transaction, slotIds)),
    ...(await announceViewings(transaction, clock, viewings, { event: 'cancelled', recipient })),
  ];
}

/** Cancels the upcoming slots of locked listings, or only the one with `slotId`, and their viewings. */
export async function cancelUpcomingSlots(
  transaction: Transaction,
  clock: Clock,
  filter: SlotFilter,
): Promise<SyncChange[]> {
  const now = getInstant(clock);
  const slots = await markSlotsCancelled(transaction, filter, now);
  const viewings = await findUpcomingViewings(transaction, filter, now);
  return [...slots.map(createSlotChange), ...(await cancelViewings(transaction, clock, viewings, 'renter'))];
}
