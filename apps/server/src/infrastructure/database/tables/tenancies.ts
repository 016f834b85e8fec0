import type { Deposit, LedgerEntry, Payment, Receipt, Tenancy } from '@rental/domain/tenancies';
import type { JSONColumnType } from 'kysely';

export interface Tables {
  tenancy: Pick<
    Tenancy,
    | 'id'
    | 'leaseId'
    | 'listingId'
    | 'renterId'
    | 'ownerId'
    | 'status'
    | 'startDate'
    | 'endDate'
    | 'moveOutDate'
    | 'requestedMoveOutDate'
    | 'closedDate'
  >;
  tenancyLease: { tenancyId: string; leaseId: string };
  payment: Payment & { leaseId: string | null };
  paymentReminder: { paymentId: string; type: 'payment_due_soon' | 'payment_overdue' };
  receipt: Omit<Receipt, 'documentId'> & { renterDocumentId: string; ownerDocumentId: string };
  deposit: Omit<Deposit, 'deductions'> & { deductions: JSONColumnType<Deposit['deductions']> };
  ledgerEntry: Omit<LedgerEntry, 'tenancyId' | 'isReversed'> & { reversedEntryId: string | null };
}
