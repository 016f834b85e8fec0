import type { Payment, Tenancy } from '@rental/domain/tenancies';
import { requireFound } from '../../infrastructure/api-error.ts';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';
import { createPartyChange, lockPartyTenancy } from './queries.ts';

export type PaymentRow = Schema['payment'];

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
export function listPayments(database: Database, tenancyId: string): Promise<PaymentRow[]> {
  return database
    .selectFrom('payment')
    .selectAll()
    .where('tenancyId', '=', tenancyId)
    .orderBy('dueDate')
    .orderBy('id')
    .execute();
}

type NewPayment = Omit<PaymentRow, 'isCancelled' | 'receivedAmount' | 'balance' | 'paidAt'>;

export function buildUnpaidPayment(payment: NewPayment): PaymentRow {
  return { ...payment, isCancelled: false, receivedAmount: 0, balance: payment.amount, paidAt: null };
}

export async function upsertPayments(
  transaction: Transaction,
  tenancy: Schema['tenancy'],
  payments: PaymentRow[],
): Promise<SyncChange[]> {
  if (payments.length === 0) {
    return [];
  }
  await transaction
    .insertInto('payment')
    .values(payments)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        amount: ref('excluded.amount'),
        dueDate: ref('excluded.dueDate'),
        periodEnd: ref('excluded.periodEnd'),
        isCancelled: ref('excluded.isCancelled'),
        receivedAmount: ref('excluded.receivedAmount'),
        balance: ref('excluded.balance'),
        paidAt: ref('excluded.paidAt'),
      })),
    )
    .execute();
  return payments.map(({ id }) => createPartyChange(tenancy, 'payments', id));
}

export async function cancelPayment(transaction: Transaction, paymentId: string): Promise<void> {
  await transaction.updateTable('payment').set({ isCancelled: true }).where('id', '=', paymentId).execute();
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
