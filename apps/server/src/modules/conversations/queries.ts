import type { Conversation, IssueStatus, ThreadAddress } from '@rental/domain/conversations';
import type { Parties } from '@rental/domain/leases';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import { ApiError, requireFound } from '../../infrastructure/api-error.ts';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';
import { selectIsVerified } from '../accounts/queries.ts';

export type ConversationParties = Parties & Pick<Conversation, 'listingId'>;
export type ConversationRow = ConversationParties & Pick<Conversation, 'id' | 'issueTitle' | 'issueStatus'>;

const readOnlyReason = sql<Conversation['readOnlyReason']>`CASE
  WHEN EXISTS (SELECT FROM "user" WHERE "user".id IN (renter_id, owner_id) AND deleted_at IS NOT NULL)
    THEN 'account_deleted'
  WHEN NOT ${selectIsVerified('conversation.ownerId')} THEN 'owner_unverified'
END`;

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
      counterpart.display_name AS counterpart_name,
      ${readOnlyReason} AS read_only_reason,
      last_message.id AS last_message_id,
      last_message.sent_at AS last_message_at,
      unread.count AS unread_count,
      unread.count > 0 AS is_unread
    FROM conversation
    JOIN "user" AS counterpart ON counterpart.id = CASE WHEN renter_id = ${userId} THEN owner_id ELSE renter_id END
    CROSS JOIN LATERAL (
      SELECT id, sent_at FROM message WHERE conversation_id = conversation.id ORDER BY sequence DESC LIMIT 1
    ) AS last_message
    CROSS JOIN LATERAL (
      SELECT count(*) FROM message
      WHERE conversation_id = conversation.id AND sender_id = counterpart.id AND read_at IS NULL
    ) AS unread
    WHERE conversation.id = ANY(${ids}) AND ${hasParty(userId)}
  `.execute(database);
  return rows;
}

export async function getConversation(
  database: Database,
  conversationId: string,
  userId: string,
): Promise<Conversation> {
  const [conversation] = await loadSyncedConversations(database, userId, [conversationId]);
  return requireFound(conversation, 'Conversation', conversationId);
}

export function findConversation(
  database: Database,
  { listingId, renterId, issueId }: ThreadAddress,
  userId: string,
): Promise<ConversationRow | undefined> {
  return database
    .selectFrom('conversation')
    .selectAll()
    .where(({ and }) => and({ listingId, renterId, isIssue: issueId !== null, id: issueId ?? undefined }))
    .where(hasParty(userId))
    .executeTakeFirst();
}

/** Finds the parties if the renter rents, or once rented, the listing. */
export function findTenancyParties(
  database: Database,
  listingId: string,
  renterId: string,
): Promise<ConversationParties | undefined> {
  return database
    .selectFrom('tenancy')
    .select(['listingId', 'renterId', 'ownerId'])
    .where(({ and }) => and({ listingId, renterId }))
    .executeTakeFirst();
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

export async function assertWritable(database: Database, conversationId: string): Promise<void> {
  const { reason } = await database
    .selectFrom('conversation')
    .select(readOnlyReason.as('reason'))
    .where('id', '=', conversationId)
    .executeTakeFirstOrThrow();
  if (reason) {
    throw new ApiError('THREAD_READ_ONLY', `Conversation ${conversationId} is read-only: ${reason}`);
  }
}

export function insertConversation(
  transaction: Transaction,
  conversation: Insertable<Schema['conversation']>,
): Promise<ConversationRow> {
  return transaction.insertInto('conversation').values(conversation).returningAll().executeTakeFirstOrThrow();
}

export async function updateIssueStatus(transaction: Transaction, id: string, issueStatus: IssueStatus): Promise<void> {
  await transaction.updateTable('conversation').set({ issueStatus }).where('id', '=', id).execute();
}

export function createConversationChange({ id, renterId, ownerId }: ConversationRow): SyncChange {
  return { collection: 'conversations', recordId: id, userIds: [renterId, ownerId] };
}

/** Call it when the user's name or verification changes, or the account is deleted. */
export async function getUserConversationChanges(database: Database, userId: string): Promise<SyncChange[]> {
  const conversations = await database.selectFrom('conversation').selectAll().where(hasParty(userId)).execute();
  return conversations.map(createConversationChange);
}
