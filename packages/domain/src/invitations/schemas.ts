import { CalendarDate, Id, Instant, type } from '../values/index.ts';

/** All that a professional learns of a matching renter. `id` differs for each listing and is not the user's id. */
export const RenterSummary = type({
  id: Id,
  moveIn: CalendarDate,
  occupants: 'number.integer | null',
  pets: 'boolean',
  isReadyToApply: 'boolean',
  isInvited: 'boolean',
});
export type RenterSummary = typeof RenterSummary.infer;

/** An open invitation, as the renter sees it. `id` is the listing's id. */
export const Invitation = type({ id: Id, createdAt: Instant });
export type Invitation = typeof Invitation.infer;
