import { getConversationPath } from '@rental/domain/conversations';
import { getCounterpartId } from '@rental/domain/leases';
import type { NotificationType } from '@rental/domain/notifications';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { getReadableListing } from '../listings/queries.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import type { ConversationRow } from './queries.ts';

export async function notifyCounterpart(
  transaction: Transaction,
  { clock, user }: UserContext,
  conversation: ConversationRow,
  type: NotificationType,
): Promise<SyncChange[]> {
  const { id, listingId, issueTitle } = conversation;
  const subject = issueTitle ?? (await getReadableListing(transaction, listingId, user.id)).title;
  const userId = getCounterpartId(conversation, user.id);
  return createNotifications(transaction, clock, [{ userId, type, subject, path: getConversationPath(id) }]);
}
