import type { Payment, Tenancy } from '@rental/domain/tenancies';
import { requireFound } from '../../infrastructure/api-error.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';
import { lockPartyTenancy } from './queries.ts';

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

/** Locks the payment's tenancy. */
export async function lockPartyPayment(
  transaction: Transaction,
  paymentId: string,
  userId: string,
): Promise<{ tenancy: Tenancy; payment: Payment }> {
  const { tenancyId } = await getPartyPayment(transaction, paymentId, userId);
  const tenancy = await lockPartyTenancy(transaction, tenancyId, userId);
  return { tenancy, payment: await getPartyPayment(transaction, paymentId, userId) };
}
