import { randomUUID } from 'node:crypto';
import type { ApiInputs } from '@rental/contract';
import type { Listing } from '@rental/domain/listings';
import type { SlotFields, Viewing, ViewingSlot } from '@rental/domain/viewings';
import type { TestUser } from './accounts.ts';

export function buildSlotInput(listing: Listing, overrides?: Partial<SlotFields>): ApiInputs['viewings']['createSlot'] {
  const fields: SlotFields = { date: '2027-01-12', time: '17:30', durationMinutes: 30, capacity: 1, videoUrl: '' };
  return { ...fields, ...overrides, id: randomUUID(), listingId: listing.id };
}

export function createSlot(owner: TestUser, listing: Listing, overrides?: Partial<SlotFields>): Promise<ViewingSlot> {
  return owner.api.viewings.createSlot(buildSlotInput(listing, overrides));
}

export function bookSlot(renter: TestUser, slot: ViewingSlot): Promise<Viewing> {
  return renter.api.viewings.book({ id: randomUUID(), slotId: slot.id });
}
