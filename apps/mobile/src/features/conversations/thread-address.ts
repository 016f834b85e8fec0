import type { Conversation, ThreadAddress } from '@rental/domain/conversations';
import type { OutboxMessage } from '../../data/outbox-table';
import { findRecord, queryRecords } from '../../data/records';
import { useOutboxMessages } from '../../data/use-outbox-messages';
import { useLocalQuery } from '../../data/use-records';
import type { SqliteConnection } from '../../device/sqlite';

export function getThreadAddress({ id, listingId, renterId, isIssue }: Conversation): ThreadAddress {
  return { listingId, renterId, issueId: isIssue ? id : null };
}

export function getThreadKey({ listingId, renterId, issueId }: ThreadAddress): string {
  return issueId ?? `${listingId}:${renterId}`;
}

export async function findConversation(
  database: SqliteConnection,
  { listingId, renterId, issueId }: ThreadAddress,
): Promise<Conversation | null> {
  if (issueId) {
    return findRecord(database, 'conversations', issueId);
  }
  const where = { listingId, renterId, isIssue: false };
  const [conversation] = await queryRecords(database, 'conversations', { where });
  return conversation ?? null;
}

/** Returns null for a thread that the server does not have yet. */
export function useConversation(thread: ThreadAddress): Conversation | null | undefined {
  return useLocalQuery('conversations', ['address', thread], (database) => findConversation(database, thread));
}

export function useUnsentMessages(thread: ThreadAddress): OutboxMessage[] {
  return useOutboxMessages().filter((message) => getThreadKey(message.thread) === getThreadKey(thread));
}
