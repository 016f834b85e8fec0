import type { Conversation } from '@rental/domain/conversations';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import { requireFound } from '../../infrastructure/api-error.ts';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';
import { selectIsVerified } from '../accounts/queries.ts';

export type ConversationParties = Pick<Conversation, 'listingId' | 'renterId' | 'ownerId'>;
export type ConversationRow = ConversationParties & Pick<Conversation, 'id' | 'issueTitle' | 'issueStatus'>;

export function hasParty(userId: string): RawBuilder<boolean> {
  return sql`(conversation.renter_id = ${userId} OR conversation.owner_id = ${userId})`;
}

export async function loadSyncedConversations(
  database: Database,
  userId: string,
  ids: string[],
): Promise<Conversation[]> {
  const { rows } = await sql<Conversation>`
    SELECT
      conversation.*,
      CASE WHEN renter.id = ${userId} THEN owner.display_name ELSE renter.display_name END AS counterpart_name,
      CASE
        WHEN renter.deleted_at IS NOT NULL OR owner.deleted_at IS NOT NULL THEN 'account_deleted'
        WHEN NOT ${selectIsVerified('owner.id')} THEN 'owner_unverified'
      END AS read_only_reason,
      last_message.id AS last_message_id,
      last_message.sent_at AS last_message_at,
      unread.count AS unread_count,
      unread.count > 0 AS is_unread
    FROM conversation
    JOIN "user" AS renter ON renter.id = renter_id
    JOIN "user" AS owner ON owner.id = owner_id
    CROSS JOIN LATERAL (
      SELECT id, sent_at FROM message WHERE conversation_id = conversation.id ORDER BY sequence DESC LIMIT 1
    ) AS last_message
    CROSS JOIN LATERAL (
      SELECT count(*) FROM message WHERE conversation_id = conversation.id AND read_at IS NULL AND sender_id <> ${userId}
    ) AS unread
    WHERE conversation.id = ANY(${ids}) AND ${hasParty(userId)}
  `.execute(database);
  return rows;
}

export async function lockConversation(
  transaction: Transaction,
  conversationId: string,
  userId: string,
): Promise<ConversationRow> {
  const conversation = await transaction
    .selectFrom('conversation')
    .selectAll()
    .where('id', '=', conversationId)
    .where(hasParty(userId))
    .forNoKeyUpdate()
    .executeTakeFirst();
  return requireFound(conversation, 'Conversation', conversationId);
}

export function findGeneralConversation(
  database: Database,
  listingId: string,
  renterId: string,
): Promise<ConversationRow | undefined> {
  return database
    .selectFrom('conversation')
    .selectAll()
    .where(({ and }) => and({ listingId, renterId, isIssue: false }))
    .executeTakeFirst();
}

export function insertConversation(
  transaction: Transaction,
  conversation: Insertable<Schema['conversation']>,
): Promise<ConversationRow> {
  return transaction.insertInto('conversation').values(conversation).returningAll().executeTakeFirstOrThrow();
}

export function createConversationChange({ id, renterId, ownerId }: ConversationRow): SyncChange {
  return { collection: 'conversations', recordId: id, userIds: [renterId, ownerId] };
}

/** Call it when the user's name or verification changes, or the account is deleted. */
export async function getUserConversationChanges(database: Database, userId: string): Promise<SyncChange[]> {
  const conversations = await database.selectFrom('conversation').selectAll().where(hasParty(userId)).execute();
  return conversations.map(createConversationChange);
}
