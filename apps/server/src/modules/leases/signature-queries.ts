import type { SavedSignature } from '@rental/domain/leases';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';

export function loadSyncedSavedSignatures(
  database: Database,
  userId: string,
  ids: string[],
): Promise<SavedSignature[]> {
  return database.selectFrom('savedSignature').selectAll().where('id', '=', userId).where('id', 'in', ids).execute();
}

export function findSavedSignature(database: Database, userId: string): Promise<SavedSignature | undefined> {
  return database.selectFrom('savedSignature').selectAll().where('id', '=', userId).executeTakeFirst();
}

export async function upsertSavedSignature(transaction: Transaction, signature: SavedSignature): Promise<SyncChange> {
  await transaction
    .insertInto('savedSignature')
    .values(signature)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(signature))
    .execute();
  return { collection: 'savedSignatures', recordId: signature.id, userIds: [signature.id] };
}

export async function insertLeaseSignature(
  transaction: Transaction,
  signature: Schema['leaseSignature'],
): Promise<void> {
  await transaction.insertInto('leaseSignature').values(signature).execute();
}

/** Returns the renter's signature first. */
export function listLeaseSignatures(database: Database, leaseId: string): Promise<Schema['leaseSignature'][]> {
  return database
    .selectFrom('leaseSignature')
    .selectAll()
    .where('leaseId', '=', leaseId)
    .orderBy('party', 'desc')
    .execute();
}
