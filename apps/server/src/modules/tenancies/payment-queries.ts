import type { Payment } from '@rental/domain/tenancies';
import { sql } from 'kysely';
import { requireFound } from '../../infrastructure/api-error.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';

export function loadSyncedPayments(database: Database, userId: string, ids: string[]): Promise<Payment[]> {
  return database
    .selectFrom('payment')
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

/** Returns the tenancy's payments by due date. */
export function listPayments(database: Database, tenancyId: string): Promise<Schema['payment'][]> {
  return database
    .selectFrom('payment')
    .selectAll()
    .where('tenancyId', '=', tenancyId)
    .orderBy('dueDate')
    .orderBy('id')
    .execute();
}

type NewPayment = Omit<Schema['payment'], 'isCancelled' | 'receivedAmount' | 'balance' | 'paidAt'>;

export async function insertPayment(transaction: Transaction, payment: NewPayment): Promise<void> {
  await transaction
    .insertInto('payment')
    .values({ ...payment, isCancelled: false, receivedAmount: 0, balance: payment.amount })
    .execute();
}

export async function updatePayment(
  transaction: Transaction,
  paymentId: string,
  columns: Partial<Schema['payment']>,
): Promise<void> {
  await transaction.updateTable('payment').set(columns).where('id', '=', paymentId).execute();
}

/** Returns the sum of the ledger entries by payment id. */
export async function sumLedgerEntries(database: Database, tenancyId: string): Promise<Map<string, number>> {
  const rows = await database
    .selectFrom('ledgerEntry')
    .innerJoin('payment', 'payment.id', 'ledgerEntry.paymentId')
    .select(['paymentId', sql<number>`sum(ledger_entry.amount)::bigint`.as('amount')])
    .where('payment.tenancyId', '=', tenancyId)
    .groupBy('paymentId')
    .execute();
  return new Map(rows.map(({ paymentId, amount }) => [paymentId, amount]));
}

export async function hasLedgerEntry(database: Database, entryId: string): Promise<boolean> {
  const entry = await database.selectFrom('ledgerEntry').select('id').where('id', '=', entryId).executeTakeFirst();
  return entry !== undefined;
}

export async function insertLedgerEntry(transaction: Transaction, entry: Schema['ledgerEntry']): Promise<void> {
  await transaction.insertInto('ledgerEntry').values(entry).execute();
}
