import { randomUUID } from 'node:crypto';
import type { ApiInputs } from '@rental/contract';
import type { Conversation } from '@rental/domain/conversations';
import { ApiError } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { consumeRateLimit } from '../../infrastructure/rate-limit.ts';
import { lockPartiesForShare } from '../accounts/queries.ts';
import { MESSAGE_LIMIT } from './message-limit.ts';
import { insertMessage } from './message-queries.ts';
import { notifyCounterpart } from './notify-counterpart.ts';
import { assertWritable, getConversation, lockConversation, updateIssueStatus } from './queries.ts';

export async function setIssueStatus(
  context: UserContext,
  { id, status }: ApiInputs['conversations']['setIssueStatus'],
): Promise<Conversation> {
  const { database, clock, user } = context;
  await consumeRateLimit(context, MESSAGE_LIMIT, user.id);
  return database.transaction().execute(async (transaction) => {
    await lockPartiesForShare(transaction, await getConversation(transaction, id, user.id));
    const conversation = await lockConversation(transaction, id, user.id);
    if (conversation.issueStatus === null) {
      throw new ApiError('NOT_FOUND', `Issue ${id} was not found`);
    }
    if (conversation.issueStatus === status) {
      return getConversation(transaction, id, user.id);
    }
    await assertWritable(transaction, id);

    await updateIssueStatus(transaction, id, status);
    const event = status === 'resolved' ? 'issue_resolved' : 'issue_reopened';
    const changes = [
      ...(await insertMessage(transaction, conversation, { id: randomUUID(), event, sentAt: getInstant(clock) })),
      ...(await notifyCounterpart(transaction, context, conversation, event)),
    ];
    const issue = await getConversation(transaction, id, user.id);
    await appendSyncChanges(transaction, changes);
    return issue;
  });
}
