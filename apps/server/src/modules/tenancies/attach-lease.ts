import { randomUUID } from 'node:crypto';
import { createPaymentSchedule } from '@rental/domain/tenancies';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';
import { insertTenancyLease, type LeaseTerms } from './lease-queries.ts';
import { buildUnpaidPayment, upsertPayments } from './payment-queries.ts';
import { reconcileTenancy } from './reconcile-tenancy.ts';

/** Adds what a fully signed lease charges to the tenancy. */
export async function attachLease(
  transaction: Transaction,
  clock: Clock,
  tenancy: Schema['tenancy'],
  lease: LeaseTerms,
): Promise<SyncChange[]> {
  const link = { tenancyId: tenancy.id, leaseId: lease.id };
  await insertTenancyLease(transaction, link);
  const charges = createPaymentSchedule(lease)
    .filter(({ kind }) => kind === 'charge')
    .map((charge) => buildUnpaidPayment({ ...charge, ...link, id: randomUUID(), currency: lease.currency }));
  return [
    ...(await upsertPayments(transaction, tenancy, charges)),
    ...(await reconcileTenancy(transaction, clock, tenancy.id)),
  ];
}
