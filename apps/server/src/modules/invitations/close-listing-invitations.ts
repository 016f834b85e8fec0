import { sql } from 'kysely';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { createInvitationChange } from './queries.ts';

export async function closeListingInvitations(transaction: Transaction, listingIds: string[]): Promise<SyncChange[]> {
  const invitations = await transaction
    .updateTable('invitation')
    .set({ isOpen: false })
    .where('listingId', '=', sql<string>`ANY(${listingIds})`)
    .where('isOpen', '=', true)
    .returningAll()
    .execute();
  return invitations.map(createInvitationChange);
}
