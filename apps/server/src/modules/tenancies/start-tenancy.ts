import { randomUUID } from 'node:crypto';
import type { Tenancy } from '@rental/domain/tenancies';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { attachLease } from './attach-lease.ts';
import { insertDeposit } from './deposit-queries.ts';
import type { LeaseTerms } from './lease-queries.ts';
import { createPartyChange, insertTenancy } from './queries.ts';

/** Creates the tenancy of a fully signed lease, with the schedule that both parties saw. */
export async function startTenancy(
  transaction: Transaction,
  clock: Clock,
  lease: LeaseTerms & Pick<Tenancy, 'listingId' | 'renterId' | 'ownerId'>,
): Promise<SyncChange[]> {
  const { id: leaseId, listingId, renterId, ownerId, startDate, endDate } = lease;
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
  await insertDeposit(transaction, tenancy.id, lease.deposit);
  return [
    createPartyChange(tenancy, 'deposits', tenancy.id),
    ...(await attachLease(transaction, clock, tenancy, lease)),
  ];
}
