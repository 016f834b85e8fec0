import type { Receipt } from '@rental/domain/tenancies';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';

export function loadSyncedReceipts(database: Database, userId: string, ids: string[]): Promise<Receipt[]> {
  const documentId = sql<string>`CASE renter_id WHEN ${userId} THEN renter_document_id ELSE owner_document_id END`;
  return database
    .selectFrom('receipt')
    .innerJoin('payment', 'payment.id', 'receipt.paymentId')
    .innerJoin('tenancy', 'tenancy.id', 'payment.tenancyId')
    .select(['receipt.id', 'paymentId', 'name', 'createdAt', documentId.as('documentId')])
    .where('receipt.id', 'in', ids)
    .where(({ or }) => or({ renterId: userId, ownerId: userId }))
    .execute();
}

export function listReceipts(database: Database, paymentId: string): Promise<Schema['receipt'][]> {
  return database.selectFrom('receipt').selectAll().where('paymentId', '=', paymentId).execute();
}

export async function insertReceipt(transaction: Transaction, receipt: Schema['receipt']): Promise<void> {
  await transaction.insertInto('receipt').values(receipt).execute();
}
