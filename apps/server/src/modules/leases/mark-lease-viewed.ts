import { getLeaseParty } from '@rental/domain/leases';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { createLeaseChange, lockPartyLease, updateLease } from './queries.ts';

export function markLeaseViewed(context: UserContext, leaseId: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const { lease } = await lockPartyLease(transaction, leaseId, context.user.id);
    const party = getLeaseParty(lease, context.user.id);
    if (lease[`${party}ViewedAt`]) {
      return;
    }
    await updateLease(transaction, leaseId, { [`${party}ViewedAt`]: getInstant(context.clock) });
    await appendSyncChanges(transaction, [createLeaseChange(lease)]);
  });
}
