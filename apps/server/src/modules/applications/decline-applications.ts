import type { ApiInputs } from '@rental/contract';
import { isUnsuccessfulStatus } from '@rental/domain/applications';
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
    await lockOwnerListing(transaction, listingId, context.user.id);
    const applications = await loadSyncedApplications(transaction, context.user.id, ids);
    const listingApplications = applications.filter((application) => application.listingId === listingId);
    for (const id of ids) {
      const application = listingApplications.find((candidate) => candidate.id === id);
      requireFound(application, 'Application', id);
    }
    const remainingApplications = applications.filter(({ status }) => !isUnsuccessfulStatus(status));
    const changes = await closeApplications(transaction, context.clock, remainingApplications, 'not_selected');
    await appendSyncChanges(transaction, changes);
  });
}
