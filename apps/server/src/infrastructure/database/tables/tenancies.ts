import type { Payment, Tenancy } from '@rental/domain/tenancies';

export interface Tables {
  tenancy: Pick<Tenancy, 'id' | 'leaseId' | 'listingId' | 'renterId' | 'ownerId' | 'status' | 'startDate' | 'endDate'>;
  payment: Omit<Payment, 'balance' | 'paidAt'> & { leaseId: string | null };
  ledgerEntry: { id: string; paymentId: string; amount: number; receivedDate: string; recordedAt: string };
  /** A view. */
  paymentWithBalance: Payment;
}
