import type { Tenancy } from '@rental/domain/tenancies';
import type { Insertable } from 'kysely';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import { getInstant, type Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';
import { assertDateReached } from './assert-date-reached.ts';
import { insertLedgerEntry } from './ledger-queries.ts';
import { createPartyChange } from './queries.ts';
import { reconcileTenancy } from './reconcile-tenancy.ts';

/** Appends the entries and recalculates the balances. The caller must hold the tenancy's lock. */
export async function appendLedgerEntries(
  transaction: Transaction,
  clock: Clock,
  tenancy: Tenancy,
  entries: Omit<Insertable<Schema['ledgerEntry']>, 'recordedAt'>[],
): Promise<SyncChange[]> {
  for (const entry of entries) {
    assertDateReached(clock, tenancy, entry.receivedDate);
    await insertLedgerEntry(transaction, { ...entry, recordedAt: getInstant(clock) });
  }
  return [
    ...entries.map(({ id }) => createPartyChange(tenancy, 'ledgerEntries', id)),
    ...(await reconcileTenancy(transaction, clock, tenancy.id)),
  ];
}
