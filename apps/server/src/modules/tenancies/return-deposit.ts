import { randomUUID } from 'node:crypto';
import type { ApiInputs } from '@rental/contract';
import { allocateAmount } from '@rental/domain/tenancies';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { appendLedgerEntries } from './append-ledger-entries.ts';
import { assertDateReached } from './assert-date-reached.ts';
import { assertSettlementAllowed } from './assert-settlement-allowed.ts';
import { lockPartyDeposit, updateDeposit } from './deposit-queries.ts';
import { notifyTenancyCounterpart } from './notify-counterpart.ts';
import { listPayments } from './payment-queries.ts';

/** Records the return, and enters what was kept for arrears against the oldest unpaid payments. */
export function returnDeposit(
  context: UserContext,
  { id, returnedDate }: ApiInputs['tenancies']['returnDeposit'],
): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const { tenancy, deposit } = await lockPartyDeposit(transaction, id, context.user.id);
    if (deposit.status === 'returned') {
      return;
    }
    assertSettlementAllowed(deposit, tenancy);
    assertDateReached(context.clock, tenancy, returnedDate);
    const unpaidPayments = (await listPayments(transaction, id)).filter(({ balance }) => balance > 0);
    const entries = allocateAmount(deposit.arrearsDeduction, unpaidPayments).map((allocation) => ({
      ...allocation,
      id: randomUUID(),
      kind: 'deposit' as const,
      receivedDate: returnedDate,
      note: '',
    }));
    const path = `/deposits/${id}`;
    await appendSyncChanges(transaction, [
      await updateDeposit(transaction, tenancy, { status: 'returned', returnedDate }),
      ...(await appendLedgerEntries(transaction, context.clock, tenancy, entries)),
      ...(await notifyTenancyCounterpart(transaction, context, tenancy, { type: 'deposit_returned', path })),
    ]);
  });
}
