import type { ApiInputs } from '@rental/contract';
import { requireFound } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { lockOwnerListing } from '../listings/queries.ts';
import { closeApplications } from './close-applications.ts';
import { loadSyncedApplications } from './queries.ts';

/** Skips what is already declined or withdrawn, so that neither a retry nor one withdrawal fails the batch. */
export function declineApplications(
  context: UserContext,
  { listingId, ids }: ApiInputs['applications']['decline'],
): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const listing = await lockOwnerListing(transaction, listingId, context.user.id);
    const ownerApplications = await loadSyncedApplications(transaction, context.user.id, ids);
    for (const id of ids) {
      const application = ownerApplications.find(
        (candidate) => candidate.id === id && candidate.listingId === listingId,
      );
      requireFound(application, 'Application', id);
    }
    const changes = await closeApplications(transaction, context.clock, {
      listing,
      applications: ownerApplications.filter(({ status }) => status !== 'declined' && status !== 'withdrawn'),
      reason: 'not_selected',
    });
    await appendSyncChanges(transaction, changes);
  });
}
