import type { ApiInputs } from '@rental/contract';
import { createScheduledCharge, type Payment } from '@rental/domain/tenancies';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { claimRecordId } from '../../infrastructure/claim-record-id.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { notifyTenancyCounterpart } from './notify-counterpart.ts';
import { buildUnpaidPayment, findPartyPayment, getPartyPayment, upsertPayments } from './payment-queries.ts';
import { lockPartyTenancy } from './queries.ts';
import { reconcileTenancy } from './reconcile-tenancy.ts';

export function addCharge(context: UserContext, input: ApiInputs['tenancies']['addCharge']): Promise<Payment> {
  const { id, tenancyId, ...fields } = input;
  return context.database.transaction().execute(async (transaction) => {
    await claimRecordId(transaction, context, input);
    const tenancy = await lockPartyTenancy(transaction, tenancyId, context.user.id);
    const existingCharge = await findPartyPayment(transaction, id, context.user.id);
    if (existingCharge) {
      return existingCharge;
    }
    const charge = buildUnpaidPayment({
      ...createScheduledCharge(fields),
      id,
      tenancyId,
      leaseId: null,
      currency: tenancy.currency,
    });
    await appendSyncChanges(transaction, [
      ...(await upsertPayments(transaction, tenancy, [charge])),
      ...(await reconcileTenancy(transaction, context.clock, tenancyId)),
      ...(await notifyTenancyCounterpart(transaction, context, tenancy, {
        type: 'charge_added',
        path: `/payments/${id}`,
      })),
    ]);
    return getPartyPayment(transaction, id, context.user.id);
  });
}
