import type { ErrorCode } from '@rental/contract';
import type { Message, ThreadAddress } from '@rental/domain/conversations';
import { getCalendarDate } from '@rental/domain/values';
import { useState } from 'react';
import type { OutboxMessage } from '../../../data/outbox-table';
import { queryRecords } from '../../../data/records';
import { useLocalQuery } from '../../../data/use-records';
import { useServices } from '../../../data/use-runtime';
import { useUser } from '../../../data/use-user';
import type { SqliteConnection } from '../../../device/sqlite';
import { findConversation, useUnsentMessages } from '../thread-address';

const PAGE_SIZE = 50;

/** Holds only primitives, so that a shallow comparison tells whether its row must render again. */
export interface ThreadMessage extends Pick<Message, 'id' | 'text' | 'attachmentDocumentId' | 'sentAt'> {
  status: 'received' | 'waiting' | 'refused' | 'sent' | 'read';
  errorCode?: ErrorCode | null;
  event?: Message['event'];
  eventPath?: Message['eventPath'];
}

export interface ThreadItem extends ThreadMessage {
  isFirstOfDay: boolean;
}

interface ThreadItems {
  /** Oldest first, with the unsent messages last. Undefined while they load. */
  items: ThreadItem[] | undefined;
  lastSequence: number | undefined;
  loadOlder(): void;
}

async function readLatestMessages(
  database: SqliteConnection,
  thread: ThreadAddress,
  limit: number,
): Promise<Message[]> {
  const conversation = await findConversation(database, thread);
  if (!conversation) {
    return [];
  }
  const where = { conversationId: conversation.id };
  const messages = await queryRecords(database, 'messages', { where, orderBy: 'sequence', direction: 'desc', limit });
  return messages.reverse();
}

function convertSyncedMessage(message: Message, userId: string): ThreadMessage {
  const { id, text, attachmentDocumentId, sentAt, event, eventPath } = message;
  const ownStatus = message.readAt ? 'read' : 'sent';
  const status = message.senderId === userId ? ownStatus : 'received';
  return { id, text, attachmentDocumentId, sentAt, event, eventPath, status };
}

function convertUnsentMessage({ id, text, attachmentDocumentId, queuedAt, errorCode }: OutboxMessage): ThreadMessage {
  return { id, text, attachmentDocumentId, sentAt: queuedAt, errorCode, status: errorCode ? 'refused' : 'waiting' };
}

function markDayStarts(messages: ThreadMessage[], timeZone: string): ThreadItem[] {
  const days = messages.map(({ sentAt }) => getCalendarDate(new Date(sentAt), timeZone));
  return messages.map((message, index) => ({ ...message, isFirstOfDay: days[index] !== days[index - 1] }));
}

export function useThreadItems(thread: ThreadAddress): ThreadItems {
  const user = useUser();
  const { timeZone } = useServices().locale;
  const [limit, setLimit] = useState(PAGE_SIZE);
  const unsentMessages = useUnsentMessages(thread);
  const syncedMessages = useLocalQuery('messages', ['thread', thread, limit], (database) =>
    readLatestMessages(database, thread, limit),
  );

  // A message is in both lists from its arrival through sync until the outbox removes it.
  const syncedIds = new Set(syncedMessages?.map(({ id }) => id));
  const messages = syncedMessages && [
    ...syncedMessages.map((message) => convertSyncedMessage(message, user.id)),
    ...unsentMessages.filter(({ id }) => !syncedIds.has(id)).map(convertUnsentMessage),
  ];
  return {
    items: messages && markDayStarts(messages, timeZone),
    lastSequence: syncedMessages?.at(-1)?.sequence,
    loadOlder: () => setLimit(syncedIds.size + PAGE_SIZE),
  };
}
