import { getNextApplicationStatus } from '@rental/domain/applications';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { announceEvent } from './announce-event.ts';
import { createApplicationChange, lockPartyApplication, updateApplication } from './queries.ts';

export function shortlistApplication(context: UserContext, applicationId: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const { listing, application } = await lockPartyApplication(transaction, applicationId, context.user.id);
    if (application.status === 'shortlisted') {
      return;
    }
    const now = getInstant(context.clock);
    await updateApplication(transaction, applicationId, {
      status: getNextApplicationStatus(application.status, 'shortlist'),
      viewedAt: application.viewedAt ?? now,
      shortlistedAt: now,
      updatedAt: now,
    });
    const eventChanges = await announceEvent(transaction, context.clock, {
      event: 'application_shortlisted',
      path: `/applications/${applicationId}`,
      listing,
      renterId: application.renterId,
      recipient: 'renter',
    });
    await appendSyncChanges(transaction, [createApplicationChange(application), ...eventChanges]);
  });
}
