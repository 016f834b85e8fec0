import { canSettleDeposit, sumDeductions, type Deposit, type Tenancy } from '@rental/domain/tenancies';
import { ApiError } from '../../infrastructure/api-error.ts';

export function assertSettlementAllowed(deposit: Deposit, tenancy: Tenancy): void {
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
