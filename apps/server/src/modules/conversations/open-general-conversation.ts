import { randomUUID } from 'node:crypto';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { addListingReader } from '../listings/queries.ts';
import {
  findConversation,
  insertConversation,
  lockConversation,
  type ConversationParties,
  type ConversationRow,
} from './queries.ts';

export interface OpenedConversation {
  conversation: ConversationRow;
  changes: SyncChange[];
}

/** Locks the general conversation, or creates it if there is none. The caller must hold the listing's lock. */
export async function openGeneralConversation(
  transaction: Transaction,
  { listingId, renterId, ownerId }: ConversationParties,
): Promise<OpenedConversation> {
  const existingConversation = await findConversation(transaction, { listingId, renterId, issueId: null }, renterId);
  if (existingConversation) {
    return { conversation: await lockConversation(transaction, existingConversation.id, renterId), changes: [] };
  }
  return {
    conversation: await insertConversation(transaction, { id: randomUUID(), listingId, renterId, ownerId }),
    changes: [await addListingReader(transaction, listingId, renterId)],
  };
}
