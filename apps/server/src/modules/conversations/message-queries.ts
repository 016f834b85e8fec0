import type { Message } from '@rental/domain/conversations';
import type { Document } from '@rental/domain/documents';
import { getCounterpartId } from '@rental/domain/leases';
import { sql, type Insertable } from 'kysely';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';
import { createConversationChange, hasParty, type ConversationRow } from './queries.ts';

export function createMessageChange({ renterId, ownerId }: ConversationRow, messageId: string): SyncChange {
  return { collection: 'messages', recordId: messageId, userIds: [renterId, ownerId] };
}

export function loadSyncedMessages(database: Database, userId: string, ids: string[]): Promise<Message[]> {
  const attachmentDocumentId = sql<string | null>`
    CASE WHEN sender_id = ${userId} THEN sender_document_id ELSE recipient_document_id END
  `;
  // With a join, PostgreSQL reads all of an agency's conversations for each page of messages.
  const isParty = sql<boolean>`(SELECT ${hasParty(userId)} FROM conversation WHERE conversation.id = conversation_id)`;
  return database
    .selectFrom('message')
    .selectAll()
    .select(attachmentDocumentId.as('attachmentDocumentId'))
    .where('id', '=', sql<string>`ANY(${ids})`)
    .where(isParty)
    .execute();
}

export async function findSentMessage(
  database: Database,
  messageId: string,
  conversationId: string,
  senderId: string,
): Promise<Message | undefined> {
  const messages = await loadSyncedMessages(database, senderId, [messageId]);
  return messages.find((message) => message.conversationId === conversationId && message.senderId === senderId);
}

/** Finds the copy of `source` that an earlier message gave `recipientId`, if it still exists. */
export async function findRecipientDocumentId(
  database: Database,
  source: Document,
  recipientId: string,
): Promise<string | undefined> {
  const copy = await database
    .selectFrom('message')
    .innerJoin('document', 'document.id', 'message.recipientDocumentId')
    .select('document.id')
    .where('senderDocumentId', '=', source.id)
    .where('document.ownerId', '=', recipientId)
    // Clients choose ids, so an earlier message can name a deleted document that had the same id.
    .where('sentAt', '>=', source.createdAt)
    .limit(1)
    .executeTakeFirst();
  return copy?.id;
}

/** Adds a message at the end of `conversation`. The caller must hold the conversation's lock. */
export async function insertMessage(
  transaction: Transaction,
  conversation: ConversationRow,
  message: Omit<Insertable<Schema['message']>, 'conversationId' | 'sequence'>,
): Promise<SyncChange[]> {
  const sequence = sql<number>`(
    SELECT coalesce(max(sequence), 0) + 1 FROM message WHERE conversation_id = ${conversation.id}
  )`;
  await transaction
    .insertInto('message')
    .values({ ...message, conversationId: conversation.id, sequence })
    .execute();
  return [createMessageChange(conversation, message.id), createConversationChange(conversation)];
}

/** Marks the messages to `readerId` as read, up to and including `sequence`. */
export async function updateUnreadMessages(
  transaction: Transaction,
  conversation: ConversationRow,
  { readerId, sequence, readAt }: { readerId: string; sequence: number; readAt: string },
): Promise<SyncChange[]> {
  const messages = await transaction
    .updateTable('message')
    .set({ readAt })
    .where('conversationId', '=', conversation.id)
    .where('senderId', '=', getCounterpartId(conversation, readerId))
    .where('sequence', '<=', sequence)
    .where('readAt', 'is', null)
    .returning('id')
    .execute();
  return [...messages.map(({ id }) => createMessageChange(conversation, id)), createConversationChange(conversation)];
}
