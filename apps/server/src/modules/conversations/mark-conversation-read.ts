import type { ApiInputs } from '@rental/contract';
import { getConversationPath } from '@rental/domain/conversations';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { deleteEmailedThread } from '../notifications/delivery-queries.ts';
import { updateUnreadNotifications } from '../notifications/queries.ts';
import { updateUnreadMessages } from './message-queries.ts';
import { getConversation, lockConversation } from './queries.ts';

export function markConversationRead(
  { database, clock, user }: UserContext,
  { id, sequence }: ApiInputs['conversations']['markRead'],
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const conversation = await lockConversation(transaction, id, user.id);
    const readAt = getInstant(clock);
    const changes = await updateUnreadMessages(transaction, conversation, { readerId: user.id, sequence, readAt });

    const { isUnread } = await getConversation(transaction, id, user.id);
    if (!isUnread) {
      const path = getConversationPath(id);
      changes.push(...(await updateUnreadNotifications(transaction, { userId: user.id, path }, readAt)));
      await deleteEmailedThread(transaction, user.id, path);
    }
    await appendSyncChanges(transaction, changes);
  });
}
