import type { ApiInputs } from '@rental/contract';
import type { Payment } from '@rental/domain/tenancies';
import { getCalendarDate } from '@rental/domain/values';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { notifyRenter } from './notify-renter.ts';
import { getPartyPayment, hasLedgerEntry, insertLedgerEntry } from './payment-queries.ts';
import { lockPartyTenancy } from './queries.ts';
import { reconcileTenancy } from './reconcile-tenancy.ts';

/** Records the payment's whole balance as received today. */
export function markPaymentReceived(
  context: UserContext,
  { id, paymentId }: ApiInputs['tenancies']['markReceived'],
): Promise<Payment> {
  const { clock, user } = context;
  return context.database.transaction().execute(async (transaction) => {
    const { tenancyId } = await getPartyPayment(transaction, paymentId, user.id);
    const tenancy = await lockPartyTenancy(transaction, tenancyId, user.id);
    const payment = await getPartyPayment(transaction, paymentId, user.id);
    if (payment.balance <= 0 || (await hasLedgerEntry(transaction, id))) {
      return payment;
    }
    await insertLedgerEntry(transaction, {
      id,
      paymentId,
      amount: payment.balance,
      receivedDate: getCalendarDate(clock.now(), tenancy.timeZone),
      recordedAt: getInstant(clock),
    });
    await appendSyncChanges(transaction, [
      ...(await reconcileTenancy(transaction, clock, tenancyId)),
      ...(await notifyRenter(transaction, clock, tenancy, 'payment_received')),
    ]);
    return getPartyPayment(transaction, paymentId, user.id);
  });
}
