import type { ApiInputs } from '@rental/contract';
import { sumDeductions, type Deposit } from '@rental/domain/tenancies';
import { ApiError } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { assertDateReached } from './assert-date-reached.ts';
import { lockPartyDeposit, updateDeposit } from './deposit-queries.ts';
import { notifyTenancyCounterpart } from './notify-counterpart.ts';

function assertHeldAmountAllowed(deposit: Deposit, heldAmount: number): void {
  if (deposit.status === 'returned') {
    throw new ApiError('INVALID_STATE', `Deposit ${deposit.id} has been returned`);
  }
  if (heldAmount > deposit.amount) {
    throw new ApiError('DEPOSIT_EXCEEDED', `heldAmount must be at most ${deposit.amount}, received ${heldAmount}`);
  }
  if (heldAmount < sumDeductions(deposit)) {
    throw new ApiError('DEDUCTIONS_EXCEED_DEPOSIT', `heldAmount ${heldAmount} is less than the deductions`);
  }
}

/** Sets the total that the owner holds, so that one command serves an instalment and a correction. */
export function recordDeposit(context: UserContext, input: ApiInputs['tenancies']['recordDeposit']): Promise<void> {
  const { id, heldAmount } = input;
  const status = heldAmount > 0 ? 'held' : 'due';
  const receivedDate = heldAmount > 0 ? input.receivedDate : null;
  return context.database.transaction().execute(async (transaction) => {
    const { tenancy, deposit } = await lockPartyDeposit(transaction, id, context.user.id);
    if (heldAmount === deposit.heldAmount && receivedDate === deposit.receivedDate) {
      return;
    }
    assertHeldAmountAllowed(deposit, heldAmount);
    assertDateReached(context.clock, tenancy, input.receivedDate);
    const path = `/deposits/${id}`;
    await appendSyncChanges(transaction, [
      await updateDeposit(transaction, tenancy, { status, heldAmount, receivedDate }),
      ...(await notifyTenancyCounterpart(transaction, context, tenancy, { type: 'deposit_received', path })),
    ]);
  });
}
