import { randomUUID } from 'node:crypto';
import type { ThreadEvent } from '@rental/domain/conversations';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import { getInstant, type Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { insertMessage } from './message-queries.ts';
import { openGeneralConversation } from './open-general-conversation.ts';
import type { ConversationParties } from './queries.ts';

interface ThreadEventInput extends ConversationParties {
  event: ThreadEvent;
  /** The route that the event opens. Both parties use it. */
  path: string;
}

/**
 * Adds an event to the general thread, which it creates if needed. It notifies nobody.
 * The caller must hold the listing's lock.
 */
export async function appendThreadEvent(
  transaction: Transaction,
  clock: Clock,
  { event, path, ...parties }: ThreadEventInput,
): Promise<SyncChange[]> {
  const { conversation, changes } = await openGeneralConversation(transaction, parties);
  const message = { id: randomUUID(), event, eventPath: path, sentAt: getInstant(clock) };
  return [...changes, ...(await insertMessage(transaction, conversation, message))];
}
