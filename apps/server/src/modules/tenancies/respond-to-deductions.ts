import { canRespondToDeductions, type Deposit } from '@rental/domain/tenancies';
import { ApiError } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { lockPartyDeposit, updateDeposit } from './deposit-queries.ts';
import { notifyTenancyCounterpart } from './notify-counterpart.ts';

export function respondToDeductions(
  context: UserContext,
  { id, revision }: Pick<Deposit, 'id' | 'revision'>,
  { response, disputeReason }: { response: 'accepted' | 'disputed'; disputeReason: string | null },
): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const { tenancy, deposit } = await lockPartyDeposit(transaction, id, context.user.id);
    if (revision !== deposit.revision) {
      throw new ApiError('DEDUCTIONS_CHANGED', `revision must be ${deposit.revision}, received ${revision}`);
    }
    if (response === deposit.response && disputeReason === deposit.disputeReason) {
      return;
    }
    if (!canRespondToDeductions(deposit)) {
      throw new ApiError('INVALID_STATE', `Deposit ${id} has no deductions that await a response`);
    }
    const path = `/deposits/${id}`;
    await appendSyncChanges(transaction, [
      await updateDeposit(transaction, tenancy, { response, disputeReason }),
      ...(await notifyTenancyCounterpart(transaction, context, tenancy, {
        type: `deposit_deductions_${response}`,
        path,
      })),
    ]);
  });
}
