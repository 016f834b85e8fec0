import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { createApplicationChange, lockPartyApplication, updateApplication } from './queries.ts';

export function markApplicationViewed(context: UserContext, applicationId: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const { application } = await lockPartyApplication(transaction, applicationId, context.user.id);
    if (application.viewedAt || application.closedAt) {
      return;
    }
    const now = getInstant(context.clock);
    await updateApplication(transaction, applicationId, { viewedAt: now, updatedAt: now });
    await appendSyncChanges(transaction, [createApplicationChange(application)]);
  });
}
