import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { closeInvitations } from './queries.ts';

export function dismissInvitation(context: UserContext, listingId: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const changes = await closeInvitations(transaction, { listingIds: [listingId], renterId: context.user.id });
    await appendSyncChanges(transaction, changes);
  });
}
