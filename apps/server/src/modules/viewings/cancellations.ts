import type { Viewing } from '@rental/domain/viewings';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import { getInstant, type Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { announceViewing } from './announce-viewing.ts';
import { findUpcomingViewings, reviseViewing } from './queries.ts';
import { changeBookedCount, createSlotChange, markSlotsCancelled } from './slot-queries.ts';

/** The caller must hold the listing's lock. `recipient` is the party that is told. */
export async function cancelBooking(
  transaction: Transaction,
  clock: Clock,
  viewing: Viewing,
  recipient: 'renter' | 'owner',
): Promise<SyncChange[]> {
  await reviseViewing(transaction, viewing.id, { status: 'cancelled' });
  return [
    await changeBookedCount(transaction, viewing.slotId, -1),
    ...(await announceViewing(transaction, clock, viewing, { event: 'cancelled', recipient })),
  ];
}

/** Cancels one upcoming slot, or all of a listing's, with their bookings. The caller must hold the listing's lock. */
export async function cancelUpcomingSlots(
  transaction: Transaction,
  clock: Clock,
  filter: { id: string } | { listingId: string },
): Promise<SyncChange[]> {
  const now = getInstant(clock);
  const slots = await markSlotsCancelled(transaction, filter, now);
  const changes = slots.map(createSlotChange);
  for (const slot of slots) {
    for (const viewing of await findUpcomingViewings(transaction, { slotId: slot.id }, now)) {
      changes.push(...(await cancelBooking(transaction, clock, viewing, 'renter')));
    }
  }
  return changes;
}
