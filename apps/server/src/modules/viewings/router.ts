import { getInstant } from '../../infrastructure/clock.ts';
import { professionalApi, renterApi } from '../accounts/authorize.ts';
import { bookViewing } from './book-viewing.ts';
import { cancelSlot } from './cancel-slot.ts';
import { cancelViewing } from './cancel-viewing.ts';
import { createSlot } from './create-slot.ts';
import { findOpenSlots } from './slot-queries.ts';

export const router = {
  createSlot: professionalApi.viewings.createSlot.handler(({ context, input }) => createSlot(context, input)),
  cancelSlot: professionalApi.viewings.cancelSlot.handler(({ context, input }) => cancelSlot(context, input.id)),
  listOpenSlots: renterApi.viewings.listOpenSlots.handler(({ context, input }) =>
    findOpenSlots(context.database, input.listingId, getInstant(context.clock)),
  ),
  book: renterApi.viewings.book.handler(({ context, input }) => bookViewing(context, input)),
  cancel: renterApi.viewings.cancel.handler(({ context, input }) => cancelViewing(context, input.id)),
};
