import type { ApiInputs } from '@rental/contract';
import { requireFound } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { addListingFollower } from '../listings/preview-queries.ts';
import { lockOwnerListing } from '../listings/queries.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { findCandidateRenterId } from './candidate-queries.ts';
import { createInvitationChange, insertInvitation } from './queries.ts';

export function sendInvitation(
  context: UserContext,
  { listingId, summaryId }: ApiInputs['invitations']['send'],
): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const listing = await lockOwnerListing(transaction, listingId, context.user.id);
    const renterId = requireFound(await findCandidateRenterId(transaction, listingId, summaryId), 'Summary', summaryId);
    if (!(await insertInvitation(transaction, { listingId, renterId }, getInstant(context.clock)))) {
      return;
    }
    await appendSyncChanges(transaction, [
      createInvitationChange({ listingId, renterId }),
      await addListingFollower(transaction, listingId, renterId),
      ...(await createNotifications(transaction, context.clock, [
        { userId: renterId, type: 'invitation', subject: listing.title, path: `/listings/${listingId}` },
      ])),
    ]);
  });
}
