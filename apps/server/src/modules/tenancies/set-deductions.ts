import { isDeepStrictEqual } from 'node:util';
import type { ApiInputs } from '@rental/contract';
import { sumDeductions } from '@rental/domain/tenancies';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { assertSettlementAllowed } from './assert-settlement-allowed.ts';
import { lockPartyDeposit, updateDeposit } from './deposit-queries.ts';
import { notifyTenancyCounterpart } from './notify-counterpart.ts';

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
      ...(await notifyTenancyCounterpart(transaction, context, tenancy, { type, path: `/deposits/${id}` })),
    ]);
  });
}
