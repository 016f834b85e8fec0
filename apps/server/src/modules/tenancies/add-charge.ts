import type { ApiInputs } from '@rental/contract';
import { createScheduledCharge, type Payment } from '@rental/domain/tenancies';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { notifyRenter } from './notify-renter.ts';
import { createPaymentChanges, findPartyPayment, getPartyPayment, insertPayments } from './payment-queries.ts';
import { lockPartyTenancy } from './queries.ts';

export function addCharge(context: UserContext, input: ApiInputs['tenancies']['addCharge']): Promise<Payment> {
  const { id, tenancyId, ...fields } = input;
  return context.database.transaction().execute(async (transaction) => {
    const tenancy = await lockPartyTenancy(transaction, tenancyId, context.user.id);
    const existingCharge = await findPartyPayment(transaction, id, context.user.id);
    if (existingCharge) {
      return existingCharge;
    }
    await insertPayments(transaction, [
      { ...createScheduledCharge(fields), id, tenancyId, leaseId: null, currency: tenancy.currency },
    ]);
    const charge = await getPartyPayment(transaction, id, context.user.id);
    await appendSyncChanges(transaction, [
      ...createPaymentChanges(tenancy, [charge]),
      ...(await notifyRenter(transaction, context.clock, tenancy, 'charge_added')),
    ]);
    return charge;
  });
}
