import type { Invitation } from '@rental/domain/invitations';
import { sql } from 'kysely';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';

interface InvitationKey {
  listingId: string;
  renterId: string;
}

/** Returns false if the listing has invited the renter before. */
export async function insertInvitation(
  transaction: Transaction,
  key: InvitationKey,
  createdAt: string,
): Promise<boolean> {
  const invitation = await transaction
    .insertInto('invitation')
    .values({ ...key, isOpen: true, createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  return invitation !== undefined;
}

export async function closeInvitations(
  transaction: Transaction,
  { listingIds, renterId }: { listingIds: string[]; renterId?: string },
): Promise<SyncChange[]> {
  const invitations = await transaction
    .updateTable('invitation')
    .set({ isOpen: false })
    .where('listingId', '=', sql<string>`ANY(${listingIds})`)
    .where(({ and }) => and({ renterId, isOpen: true }))
    .returningAll()
    .execute();
  return invitations.map(createInvitationChange);
}

export function loadSyncedInvitations(database: Database, userId: string, ids: string[]): Promise<Invitation[]> {
  return database
    .selectFrom('invitation')
    .select(['listingId as id', 'createdAt'])
    .where('renterId', '=', userId)
    .where('listingId', 'in', ids)
    .where('isOpen', '=', true)
    .execute();
}

export function createInvitationChange({ listingId, renterId }: InvitationKey): SyncChange {
  return { collection: 'invitations', recordId: listingId, userIds: [renterId] };
}
