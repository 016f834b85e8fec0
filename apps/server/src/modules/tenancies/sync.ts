import { loadSyncedDeposits } from './deposit-queries.ts';
import { loadSyncedLedgerEntries } from './ledger-queries.ts';
import { loadSyncedPayments } from './payment-queries.ts';
import { loadSyncedTenancies } from './queries.ts';
import { loadSyncedReceipts } from './receipt-queries.ts';

export const loaders = {
  tenancies: loadSyncedTenancies,
  payments: loadSyncedPayments,
  ledgerEntries: loadSyncedLedgerEntries,
  receipts: loadSyncedReceipts,
  deposits: loadSyncedDeposits,
};
