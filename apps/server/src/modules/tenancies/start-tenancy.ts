import { randomUUID } from 'node:crypto';
import type { Lease } from '@rental/domain/leases';
import { createPaymentSchedule } from '@rental/domain/tenancies';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { createPaymentChanges, insertPayments } from './payment-queries.ts';
import { insertTenancy } from './queries.ts';

/** Creates the tenancy of a fully signed lease, with the schedule that both parties saw. */
export async function startTenancy(transaction: Transaction, lease: Lease): Promise<SyncChange[]> {
  const { id: leaseId, listingId, renterId, ownerId, startDate, endDate, currency } = lease;
  const tenancy = await insertTenancy(transaction, {
    id: randomUUID(),
    leaseId,
    listingId,
    renterId,
    ownerId,
    status: 'active',
    startDate,
    endDate,
  });
  const payments = createPaymentSchedule(lease).map((scheduledPayment) => ({
    ...scheduledPayment,
    id: randomUUID(),
    tenancyId: tenancy.id,
    leaseId,
    currency,
  }));
  await insertPayments(transaction, payments);
  return createPaymentChanges(tenancy, payments);
}
