import type { Message, NewMessage, ThreadAddress } from '@rental/domain/conversations';
import { ApiError, requireFound } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { consumeRateLimit } from '../../infrastructure/rate-limit.ts';
import { lockPartiesForShare } from '../accounts/queries.ts';
import { getReadableListing, lockReadableListing } from '../listings/queries.ts';
import { appendMessage } from './append-message.ts';
import { MESSAGE_LIMIT } from './message-limit.ts';
import { findSentMessage } from './message-queries.ts';
import { notifyCounterpart } from './notify-counterpart.ts';
import { openGeneralConversation, type OpenedConversation } from './open-general-conversation.ts';
import { assertWritable, findConversation, lockConversation } from './queries.ts';

/** Locks the addressed conversation. Only a renter can start one, and only the general one. */
async function openConversation(
  transaction: Transaction,
  { user }: UserContext,
  { listingId, renterId, issueId }: ThreadAddress,
): Promise<OpenedConversation> {
  const conversation = await findConversation(transaction, { listingId, renterId, issueId }, user.id);
  if (conversation) {
    await lockPartiesForShare(transaction, conversation);
    return { conversation: await lockConversation(transaction, conversation.id, user.id), changes: [] };
  }
  if (issueId || user.role !== 'renter' || user.id !== renterId) {
    throw new ApiError('NOT_FOUND', `The conversation of renter ${renterId} on listing ${listingId} was not found`);
  }
  const { ownerId } = await getReadableListing(transaction, listingId, renterId);
  await lockPartiesForShare(transaction, { renterId, ownerId });
  await lockReadableListing(transaction, listingId, renterId);
  return openGeneralConversation(transaction, { listingId, renterId, ownerId });
}

export async function sendMessage(context: UserContext, input: NewMessage): Promise<Message> {
  await consumeRateLimit(context, MESSAGE_LIMIT, context.user.id);
  return context.database.transaction().execute(async (transaction) => {
    const { conversation, changes } = await openConversation(transaction, context, input.thread);
    // A retry must succeed even if the thread has become read-only since the first attempt.
    const sentMessage = await findSentMessage(transaction, input.id, conversation.id, context.user.id);
    if (sentMessage) {
      return sentMessage;
    }
    await assertWritable(transaction, conversation.id);

    changes.push(
      ...(await appendMessage(transaction, context, conversation, input)),
      ...(await notifyCounterpart(transaction, context, conversation, 'message')),
    );
    const message = await findSentMessage(transaction, input.id, conversation.id, context.user.id);
    await appendSyncChanges(transaction, changes);
    return requireFound(message, 'Message', input.id);
  });
}
