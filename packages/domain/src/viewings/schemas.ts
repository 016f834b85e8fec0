import { CalendarDate, Id, Instant, type } from '../values/index.ts';

export const VIEWING_DURATIONS = [15, 30, 60] as const;

// Only HTTPS, because the renter's phone opens it. Empty for a viewing in person.
const VideoUrl = type.string.pipe(
  (text) => text.trim(),
  type(/^(?:https:\/\/[!-~]{4,500})?$/i).describe('an HTTPS URL'),
);

/** `date` and `time` are what clocks at the property show. */
export const SlotFields = type({
  date: CalendarDate,
  time: type(/^(?:[01]\d|2[0-3]):[0-5]\d$/).describe('a time as HH:MM'),
  durationMinutes: type.enumerated(...VIEWING_DURATIONS),
  capacity: '1 <= number.integer <= 50',
  videoUrl: VideoUrl,
});
export type SlotFields = typeof SlotFields.infer;

const ViewingTime = type({ startsAt: Instant, endsAt: Instant, timeZone: 'string' });
export type ViewingTime = typeof ViewingTime.infer;

/** A slot as its owner sees it. */
export const ViewingSlot = ViewingTime.merge({
  id: Id,
  listingId: Id,
  ownerId: Id,
  capacity: 'number.integer',
  bookedCount: 'number.integer',
  videoUrl: 'string',
});
export type ViewingSlot = typeof ViewingSlot.infer;

/** A slot as a renter sees it before booking. */
export const OpenSlot = ViewingTime.merge({ id: Id, isVideo: 'boolean' });
export type OpenSlot = typeof OpenSlot.infer;

/** One renter's booking of a slot. The names and the address are those at the time of booking. */
export const Viewing = ViewingTime.merge({
  id: Id,
  slotId: Id,
  listingId: Id,
  renterId: Id,
  ownerId: Id,
  status: "'booked' | 'cancelled'",
  renterName: 'string',
  listingTitle: 'string',
  address: 'string',
  videoUrl: 'string',
});
export type Viewing = typeof Viewing.infer;
