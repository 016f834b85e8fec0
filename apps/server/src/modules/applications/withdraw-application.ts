import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { closeApplications } from './close-applications.ts';
import { lockPartyApplication } from './queries.ts';

export function withdrawApplication(context: UserContext, applicationId: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const { application } = await lockPartyApplication(transaction, applicationId, context.user.id);
    if (application.status === 'withdrawn') {
      return;
    }
    const changes = await closeApplications(transaction, context.clock, [application], 'withdrawn');
    await appendSyncChanges(transaction, changes);
  });
}
