import type { Message } from '@rental/domain/conversations';
import { sql, type Insertable } from 'kysely';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';
import { createConversationChange, hasParty, type ConversationRow } from './queries.ts';

function createMessageChange({ renterId, ownerId }: ConversationRow, messageId: string): SyncChange {
  return { collection: 'messages', recordId: messageId, userIds: [renterId, ownerId] };
}

export function loadSyncedMessages(database: Database, userId: string, ids: string[]): Promise<Message[]> {
  const attachmentDocumentId = sql<string | null>`
    CASE WHEN sender_id = ${userId} THEN sender_document_id ELSE recipient_document_id END
  `;
  return database
    .selectFrom('message')
    .innerJoin('conversation', 'conversation.id', 'message.conversationId')
    .selectAll('message')
    .select(attachmentDocumentId.as('attachmentDocumentId'))
    .where('message.id', 'in', ids)
    .where(hasParty(userId))
    .execute();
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
