import type { LedgerEntry } from '@rental/domain/tenancies';
import { sql, type Insertable } from 'kysely';
import { requireFound } from '../../infrastructure/api-error.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';

const isReversed = sql<boolean>`EXISTS (
  SELECT FROM ledger_entry AS reversal WHERE reversal.reversed_entry_id = ledger_entry.id
)`.as('isReversed');

export function loadSyncedLedgerEntries(database: Database, userId: string, ids: string[]): Promise<LedgerEntry[]> {
  return database
    .selectFrom('ledgerEntry')
    .innerJoin('payment', 'payment.id', 'ledgerEntry.paymentId')
    .innerJoin('tenancy', 'tenancy.id', 'payment.tenancyId')
    .selectAll('ledgerEntry')
    .select(['tenancyId', isReversed])
    .where('ledgerEntry.id', 'in', ids)
    .where(({ or }) => or({ renterId: userId, ownerId: userId }))
    .execute();
}

export async function getPartyLedgerEntry(database: Database, entryId: string, userId: string): Promise<LedgerEntry> {
  const [entry] = await loadSyncedLedgerEntries(database, userId, [entryId]);
  return requireFound(entry, 'Ledger entry', entryId);
}

/** Returns the tenancy's entries in the order in which they were recorded. */
export function listLedgerEntries(database: Database, tenancyId: string): Promise<LedgerEntry[]> {
  return database
    .selectFrom('ledgerEntry')
    .innerJoin('payment', 'payment.id', 'ledgerEntry.paymentId')
    .selectAll('ledgerEntry')
    .select(['tenancyId', isReversed])
    .where('tenancyId', '=', tenancyId)
    .orderBy('recordedAt')
    .execute();
}

/** Returns the sum of the ledger entries by payment id. */
export async function sumLedgerEntries(database: Database, tenancyId: string): Promise<Map<string, number>> {
  const rows = await database
    .selectFrom('ledgerEntry')
    .innerJoin('payment', 'payment.id', 'ledgerEntry.paymentId')
    .select(['paymentId', sql<number>`sum(ledger_entry.amount)::bigint`.as('amount')])
    .where('tenancyId', '=', tenancyId)
    .groupBy('paymentId')
    .execute();
  return new Map(rows.map(({ paymentId, amount }) => [paymentId, amount]));
}

export async function hasLedgerEntry(database: Database, entryId: string): Promise<boolean> {
  const entry = await database.selectFrom('ledgerEntry').select('id').where('id', '=', entryId).executeTakeFirst();
  return entry !== undefined;
}

export async function insertLedgerEntry(
  transaction: Transaction,
  entry: Insertable<Schema['ledgerEntry']>,
): Promise<void> {
  await transaction.insertInto('ledgerEntry').values(entry).execute();
}
