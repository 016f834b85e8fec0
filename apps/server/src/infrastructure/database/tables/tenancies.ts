import type { Payment, Tenancy } from '@rental/domain/tenancies';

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
  ledgerEntry: { id: string; paymentId: string; amount: number; receivedDate: string; recordedAt: string };
}
