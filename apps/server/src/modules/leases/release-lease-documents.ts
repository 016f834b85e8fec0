import type { User } from '@rental/domain/accounts';
import { getRoleParty } from '@rental/domain/leases';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { createLeaseChange } from './queries.ts';

/** A step of account deletion. Clears the references that block the deletion of the user's lease PDFs. */
export async function releaseLeaseDocuments(transaction: Transaction, user: User): Promise<SyncChange[]> {
  const party = getRoleParty(user.role);
  const leases = await transaction
    .updateTable('lease')
    .set(`${party}DocumentId`, null)
    .where(`${party}Id`, '=', user.id)
    .returning(['id', 'renterId', 'ownerId'])
    .execute();
  return leases.map(createLeaseChange);
}
