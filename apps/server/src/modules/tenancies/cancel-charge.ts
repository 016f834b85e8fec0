import { ApiError } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { notifyTenancyCounterpart } from './notify-counterpart.ts';
import { cancelPayment, lockPartyPayment } from './payment-queries.ts';
import { createPartyChange } from './queries.ts';
import { reconcileTenancy } from './reconcile-tenancy.ts';

/** What was already received for the charge becomes credit. */
export function cancelCharge(context: UserContext, paymentId: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const { tenancy, payment } = await lockPartyPayment(transaction, paymentId, context.user.id);
    if (payment.kind !== 'charge') {
      throw new ApiError('INVALID_STATE', `kind must be charge, received ${payment.kind}`);
    }
    if (payment.isCancelled) {
      return;
    }
    await cancelPayment(transaction, paymentId);
    const path = `/payments/${paymentId}`;
    await appendSyncChanges(transaction, [
      createPartyChange(tenancy, 'payments', paymentId),
      ...(await reconcileTenancy(transaction, context.clock, tenancy.id)),
      ...(await notifyTenancyCounterpart(transaction, context, tenancy, { type: 'charge_cancelled', path })),
    ]);
  });
}
