import type { Payment } from '@rental/domain/tenancies';
import { requireFound } from '../../infrastructure/api-error.ts';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';
import { createTenancyChange } from './queries.ts';

export function loadSyncedPayments(database: Database, userId: string, ids: string[]): Promise<Payment[]> {
  return database
    .selectFrom('paymentWithBalance as payment')
    .innerJoin('tenancy', 'tenancy.id', 'payment.tenancyId')
    .selectAll('payment')
    .where('payment.id', 'in', ids)
    .where(({ or }) => or({ renterId: userId, ownerId: userId }))
    .execute();
}

export async function findPartyPayment(
  database: Database,
  paymentId: string,
  userId: string,
): Promise<Payment | undefined> {
  const [payment] = await loadSyncedPayments(database, userId, [paymentId]);
  return payment;
}

export async function getPartyPayment(database: Database, paymentId: string, userId: string): Promise<Payment> {
  return requireFound(await findPartyPayment(database, paymentId, userId), 'Payment', paymentId);
}

export async function insertPayments(transaction: Transaction, payments: Schema['payment'][]): Promise<void> {
  await transaction.insertInto('payment').values(payments).execute();
}

export async function hasLedgerEntry(database: Database, entryId: string): Promise<boolean> {
  const entry = await database.selectFrom('ledgerEntry').select('id').where('id', '=', entryId).executeTakeFirst();
  return entry !== undefined;
}

export async function insertLedgerEntry(transaction: Transaction, entry: Schema['ledgerEntry']): Promise<void> {
  await transaction.insertInto('ledgerEntry').values(entry).execute();
}

/** Includes the tenancy, whose balance and next due date follow from its payments. */
export function createPaymentChanges(tenancy: Schema['tenancy'], payments: { id: string }[]): SyncChange[] {
  const tenancyChange = createTenancyChange(tenancy);
  const { userIds } = tenancyChange;
  return [tenancyChange, ...payments.map(({ id }): SyncChange => ({ collection: 'payments', recordId: id, userIds }))];
}
