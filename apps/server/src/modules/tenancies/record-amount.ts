import type { ApiInputs } from '@rental/contract';
import type { Payment, Tenancy } from '@rental/domain/tenancies';
import { getCalendarDate } from '@rental/domain/values';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { claimRecordId } from '../../infrastructure/claim-record-id.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { appendLedgerEntries } from './append-ledger-entries.ts';
import { hasLedgerEntry } from './ledger-queries.ts';
import { notifyTenancyCounterpart } from './notify-counterpart.ts';
import { getPartyPayment, lockPartyPayment } from './payment-queries.ts';

type ReceivedEntry = ApiInputs['tenancies']['recordAmount'];

async function appendEntryOnce(
  transaction: Transaction,
  context: UserContext,
  tenancy: Tenancy,
  entry: ReceivedEntry,
): Promise<void> {
  if (await hasLedgerEntry(transaction, entry.id)) {
    return;
  }
  const path = `/payments/${entry.paymentId}`;
  await appendSyncChanges(transaction, [
    ...(await appendLedgerEntries(transaction, context.clock, tenancy, [{ ...entry, kind: 'received' }])),
    ...(await notifyTenancyCounterpart(transaction, context, tenancy, { type: 'payment_received', path })),
  ]);
}

/** Records any amount for the payment. What exceeds its balance becomes credit. */
export function recordAmount(context: UserContext, entry: ReceivedEntry): Promise<Payment> {
  return context.database.transaction().execute(async (transaction) => {
    await claimRecordId(transaction, context, entry);
    const { tenancy } = await lockPartyPayment(transaction, entry.paymentId, context.user.id);
    await appendEntryOnce(transaction, context, tenancy, entry);
    return getPartyPayment(transaction, entry.paymentId, context.user.id);
  });
}

/** Records the payment's whole balance as received today. */
export function markPaymentReceived(
  context: UserContext,
  input: ApiInputs['tenancies']['markReceived'],
): Promise<Payment> {
  return context.database.transaction().execute(async (transaction) => {
    const { tenancy, payment } = await lockPartyPayment(transaction, input.paymentId, context.user.id);
    if (payment.balance <= 0) {
      return payment;
    }
    const receivedDate = getCalendarDate(context.clock.now(), tenancy.timeZone);
    await appendEntryOnce(transaction, context, tenancy, { ...input, amount: payment.balance, receivedDate, note: '' });
    return getPartyPayment(transaction, payment.id, context.user.id);
  });
}
