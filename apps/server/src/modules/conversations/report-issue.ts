import type { ApiInputs } from '@rental/contract';
import type { Conversation } from '@rental/domain/conversations';
import { requireFound } from '../../infrastructure/api-error.ts';
import { appendSyncChanges, type SyncChange } from '../../infrastructure/change-log.ts';
import { claimRecordId } from '../../infrastructure/claim-record-id.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { deriveId } from '../../infrastructure/derive-id.ts';
import { consumeRateLimit } from '../../infrastructure/rate-limit.ts';
import { lockPartiesForShare } from '../accounts/queries.ts';
import { lockListings } from '../listings/queries.ts';
import { appendMessage } from './append-message.ts';
import { MESSAGE_LIMIT } from './message-limit.ts';
import { notifyCounterpart } from './notify-counterpart.ts';
import {
  assertWritable,
  findConversation,
  findTenancyParties,
  getConversation,
  insertConversation,
} from './queries.ts';

/** Opens a thread for the issue. Its description, or else its title, and each photo become the first messages. */
export async function reportIssue(
  context: UserContext,
  input: ApiInputs['conversations']['reportIssue'],
): Promise<Conversation> {
  const { id, listingId, title, description, isUrgent, documentIds } = input;
  const renterId = context.user.id;
  await consumeRateLimit(context, MESSAGE_LIMIT, renterId);
  return context.database.transaction().execute(async (transaction) => {
    await claimRecordId(transaction, context, input);
    const parties = requireFound(await findTenancyParties(transaction, listingId, renterId), 'Listing', listingId);
    await lockPartiesForShare(transaction, parties);
    await lockListings(transaction, [listingId]);
    if (await findConversation(transaction, { listingId, renterId, issueId: id }, renterId)) {
      return getConversation(transaction, id, renterId);
    }
    const issue = await insertConversation(transaction, {
      ...parties,
      id,
      issueTitle: title,
      issueStatus: 'open',
      isUrgent,
    });
    await assertWritable(transaction, id);

    const contents = [
      { text: description || title, attachmentDocumentId: null },
      ...documentIds.map((attachmentDocumentId) => ({ text: '', attachmentDocumentId })),
    ];
    const changes: SyncChange[] = [];
    for (const [index, content] of contents.entries()) {
      // The message's id decides the key of its photo's copy.
      const message = { ...content, id: deriveId(context, 'issue-message', id, index) };
      changes.push(...(await appendMessage(transaction, context, issue, message)));
    }
    const notificationType = isUrgent ? 'urgent_issue_reported' : 'issue_reported';
    changes.push(...(await notifyCounterpart(transaction, context, issue, notificationType)));
    const conversation = await getConversation(transaction, id, renterId);
    await appendSyncChanges(transaction, changes);
    return conversation;
  });
}
