import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { ApiInputs } from '@rental/contract';
import { allocateAmount, canSettleDeposit, sumDeductions, type Deposit, type Tenancy } from '@rental/domain/tenancies';
import { ApiError } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { appendLedgerEntries } from './append-ledger-entries.ts';
import { assertDateReached } from './assert-date-reached.ts';
import { lockPartyDeposit, updateDeposit } from './deposit-queries.ts';
import { notifyCounterparty } from './notify-counterparty.ts';
import { listPayments } from './payment-queries.ts';

function assertSettlementAllowed(deposit: Deposit, tenancy: Tenancy): void {
  const { id, heldAmount, arrearsDeduction } = deposit;
  if (!canSettleDeposit(deposit, tenancy)) {
    throw new ApiError('INVALID_STATE', `Deposit ${id} must be held, and its tenancy must be ending`);
  }
  if (sumDeductions(deposit) > heldAmount) {
    throw new ApiError('DEDUCTIONS_EXCEED_DEPOSIT', `The deductions must add up to at most ${heldAmount}`);
  }
  if (arrearsDeduction > Math.max(tenancy.balance, 0)) {
    const message = `arrearsDeduction ${arrearsDeduction} exceeds the balance of ${tenancy.balance}`;
    throw new ApiError('DEDUCTION_EXCEEDS_BALANCE', message);
  }
}

/** Replaces the deductions, and asks the renter for a new response. */
export function setDeductions(context: UserContext, input: ApiInputs['tenancies']['setDeductions']): Promise<void> {
  const { id, deductions, arrearsDeduction } = input;
  return context.database.transaction().execute(async (transaction) => {
    const { tenancy, deposit } = await lockPartyDeposit(transaction, id, context.user.id);
    if (arrearsDeduction === deposit.arrearsDeduction && isDeepStrictEqual(deductions, deposit.deductions)) {
      return;
    }
    assertSettlementAllowed({ ...deposit, ...input }, tenancy);
    const hasDeductions = sumDeductions(input) > 0;
    const depositChange = await updateDeposit(transaction, tenancy, {
      deductions: JSON.stringify(deductions),
      arrearsDeduction,
      revision: deposit.revision + 1,
      response: hasDeductions ? 'pending' : null,
      disputeReason: null,
    });
    const type = hasDeductions ? 'deposit_deductions_proposed' : 'deposit_received';
    await appendSyncChanges(transaction, [
      depositChange,
      ...(await notifyCounterparty(transaction, context, tenancy, { type, path: `/deposits/${id}` })),
    ]);
  });
}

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
      ...(await notifyCounterparty(transaction, context, tenancy, { type: 'deposit_returned', path })),
    ]);
  });
}
