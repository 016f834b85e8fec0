import { randomUUID } from 'node:crypto';
import type { ApiInputs } from '@rental/contract';
import { allocateAmount } from '@rental/domain/tenancies';
import { ApiError } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { claimRecordId } from '../../infrastructure/claim-record-id.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { appendLedgerEntries } from './append-ledger-entries.ts';
import { hasLedgerEntry } from './ledger-queries.ts';
import { notifyTenancyCounterpart } from './notify-counterpart.ts';
import { listPayments } from './payment-queries.ts';
import { lockPartyTenancy } from './queries.ts';

/** Records that the owner paid credit back, as one entry for each overpaid payment. The first entry has `id`. */
export function recordRefund(context: UserContext, input: ApiInputs['tenancies']['recordRefund']): Promise<void> {
  const { id, tenancyId, amount, ...fields } = input;
  return context.database.transaction().execute(async (transaction) => {
    await claimRecordId(transaction, context, input);
    const tenancy = await lockPartyTenancy(transaction, tenancyId, context.user.id);
    if (await hasLedgerEntry(transaction, id)) {
      return;
    }
    const credit = Math.max(-tenancy.balance, 0);
    if (amount > credit) {
      throw new ApiError('REFUND_EXCEEDS_CREDIT', `amount must be at most ${credit}, received ${amount}`);
    }
    const overpaidPayments = (await listPayments(transaction, tenancyId)).filter(({ balance }) => balance < 0);
    const entries = allocateAmount(amount, overpaidPayments).map((allocation, index) => ({
      ...fields,
      id: index === 0 ? id : randomUUID(),
      kind: 'refund' as const,
      paymentId: allocation.paymentId,
      amount: -allocation.amount,
    }));
    const path = `/tenancies/${tenancyId}`;
    await appendSyncChanges(transaction, [
      ...(await appendLedgerEntries(transaction, context.clock, tenancy, entries)),
      ...(await notifyTenancyCounterpart(transaction, context, tenancy, { type: 'refund_recorded', path })),
    ]);
  });
}
