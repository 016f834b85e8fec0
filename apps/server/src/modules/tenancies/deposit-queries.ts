import type { Deposit, Tenancy } from '@rental/domain/tenancies';
import type { Updateable } from 'kysely';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';
import { createPartyChange, lockPartyTenancy } from './queries.ts';

export function loadSyncedDeposits(database: Database, userId: string, ids: string[]): Promise<Deposit[]> {
  return database
    .selectFrom('deposit')
    .innerJoin('tenancy', 'tenancy.id', 'deposit.id')
    .selectAll('deposit')
    .where('deposit.id', 'in', ids)
    .where(({ or }) => or({ renterId: userId, ownerId: userId }))
    .execute();
}

export function getDeposit(database: Database, tenancyId: string): Promise<Deposit> {
  return database.selectFrom('deposit').selectAll().where('id', '=', tenancyId).executeTakeFirstOrThrow();
}

/** Locks the deposit's tenancy. */
export async function lockPartyDeposit(
  transaction: Transaction,
  tenancyId: string,
  userId: string,
): Promise<{ tenancy: Tenancy; deposit: Deposit }> {
  const tenancy = await lockPartyTenancy(transaction, tenancyId, userId);
  return { tenancy, deposit: await getDeposit(transaction, tenancyId) };
}

export async function insertDeposit(transaction: Transaction, tenancyId: string, amount: number): Promise<void> {
  await transaction
    .insertInto('deposit')
    .values({ id: tenancyId, status: 'due', amount, heldAmount: 0, deductions: '[]', arrearsDeduction: 0, revision: 0 })
    .execute();
}

export async function updateDeposit(
  transaction: Transaction,
  tenancy: Tenancy,
  columns: Updateable<Schema['deposit']>,
): Promise<SyncChange> {
  await transaction.updateTable('deposit').set(columns).where('id', '=', tenancy.id).execute();
  return createPartyChange(tenancy, 'deposits', tenancy.id);
}

/** Removes the proposed deductions, unless the deposit has been returned. */
export async function clearDeductions(transaction: Transaction, tenancy: Schema['tenancy']): Promise<SyncChange[]> {
  const deposits = await transaction
    .updateTable('deposit')
    .set({ deductions: '[]', arrearsDeduction: 0, response: null, disputeReason: null })
    .where('id', '=', tenancy.id)
    .where('status', '=', 'held')
    .where('response', 'is not', null)
    .returning('id')
    .execute();
  return deposits.map(({ id }) => createPartyChange(tenancy, 'deposits', id));
}
