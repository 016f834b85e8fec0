import { Id, type } from '@rental/domain/values';
import { OpenSlot, SlotFields, Viewing, ViewingSlot } from '@rental/domain/viewings';
import { ById, defineRoute, NoContent } from './define-route.ts';

export const routes = {
  createSlot: defineRoute('POST', '/listings/{listingId}/viewing-slots')
    .input(SlotFields.merge({ id: Id, listingId: Id }))
    .output(ViewingSlot),
  cancelSlot: defineRoute('POST', '/viewing-slots/{id}/cancel').input(ById).output(NoContent),
  listOpenSlots: defineRoute('GET', '/listings/{listingId}/viewing-slots')
    .input(type({ listingId: Id }))
    .output(OpenSlot.array()),
  /** Moves the renter's upcoming viewing of that listing, if there is one. */
  book: defineRoute('POST', '/viewings')
    .input(type({ id: Id, slotId: Id }))
    .output(Viewing),
  cancel: defineRoute('POST', '/viewings/{id}/cancel').input(ById).output(NoContent),
};

export const collections = { viewingSlots: ViewingSlot, viewings: Viewing };

export const errorStatuses = { SLOT_NOT_IN_FUTURE: 422, SLOT_TIME_SKIPPED: 422, SLOT_UNAVAILABLE: 409 };
