import { randomUUID } from 'node:crypto';
import type { ThreadEvent } from '@rental/domain/conversations';
import { sql } from 'kysely';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import { getInstant, type Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { createMessageChange } from './message-queries.ts';
import { openGeneralConversation, type OpenedConversation } from './open-general-conversation.ts';
import { createConversationChange, type ConversationParties, type ConversationRow } from './queries.ts';

interface NewThreadEvent extends ConversationParties {
  event: ThreadEvent;
  /** The route that the event opens. Both parties use it. */
  path: string;
}

interface EventMessage extends Pick<NewThreadEvent, 'event' | 'path'> {
  id: string;
  conversationId: string;
}

function getThreadKey({ listingId, renterId }: ConversationParties): string {
  return `${listingId}:${renterId}`;
}

/** Returns the conversations that exist, keyed by `getThreadKey`. */
async function lockGeneralConversations(
  transaction: Transaction,
  threads: ConversationParties[],
): Promise<Map<string, OpenedConversation>> {
  const listingIds = threads.map(({ listingId }) => listingId);
  const renterIds = threads.map(({ renterId }) => renterId);
  const { rows } = await sql<ConversationRow>`
    SELECT conversation.*
    FROM unnest(${listingIds}::uuid[], ${renterIds}::uuid[]) AS input (listing_id, renter_id)
    JOIN conversation USING (listing_id, renter_id)
    WHERE NOT is_issue
    FOR NO KEY UPDATE OF conversation
  `.execute(transaction);
  return new Map(rows.map((conversation) => [getThreadKey(conversation), { conversation, changes: [] }]));
}

async function insertEventMessages(transaction: Transaction, messages: EventMessage[], sentAt: string): Promise<void> {
  await sql`
    INSERT INTO message (id, conversation_id, event, event_path, sent_at, sequence)
    SELECT id, "conversationId", event, path, ${sentAt},
      (SELECT coalesce(max(sequence), 0) + 1 FROM message WHERE conversation_id = "conversationId")
    FROM jsonb_to_recordset(${JSON.stringify(messages)}::jsonb)
      AS input (id uuid, "conversationId" uuid, event text, path text)
  `.execute(transaction);
}

/**
 * Adds each event to its general thread, which it creates if needed. It notifies nobody.
 * `events` may name a thread only once, and the caller must hold the listings' locks.
 */
export async function appendThreadEvents(
  transaction: Transaction,
  clock: Clock,
  events: NewThreadEvent[],
): Promise<SyncChange[]> {
  const existingConversations = await lockGeneralConversations(transaction, events);
  const messages: EventMessage[] = [];
  const changes: SyncChange[] = [];
  for (const { event, path, ...parties } of events) {
    const { conversation, changes: readerChanges } =
      existingConversations.get(getThreadKey(parties)) ?? (await openGeneralConversation(transaction, parties));
    const id = randomUUID();
    messages.push({ id, conversationId: conversation.id, event, path });
    changes.push(...readerChanges, createMessageChange(conversation, id), createConversationChange(conversation));
  }
  await insertEventMessages(transaction, messages, getInstant(clock));
  return changes;
}
