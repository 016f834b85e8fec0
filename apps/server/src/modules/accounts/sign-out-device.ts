import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { createUserChange } from './queries.ts';
import { deleteSession } from './sessions.ts';

export function signOutDevice(context: UserContext, sessionId: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    await deleteSession(transaction, sessionId, context.user.id);
    // The change makes a connected device pull. It is then refused, and erases its local data.
    await appendSyncChanges(transaction, [createUserChange(context.user.id)]);
  });
}
