import { Amount, CalendarDate, createTextSchema, Id, PositiveAmount, type } from '../values/index.ts';
import { sumAmounts } from './ledger.ts';
import { isTenancyEnding } from './lifecycle.ts';
import type { Tenancy } from './schemas.ts';

export const MAX_DEDUCTION_COUNT = 30;

export const DepositFields = type({ heldAmount: Amount, receivedDate: CalendarDate });
export type DepositFields = typeof DepositFields.infer;

export const DeductionFields = type({
  deductions: type({ label: createTextSchema(1, 200), amount: PositiveAmount })
    .array()
    .atMostLength(MAX_DEDUCTION_COUNT),
  /** What is kept for unpaid rent and charges. It enters the ledger when the deposit is returned. */
  arrearsDeduction: Amount,
});
export type DeductionFields = typeof DeductionFields.infer;

export const DisputeFields = type({ reason: createTextSchema(1, 1000) });
export type DisputeFields = typeof DisputeFields.infer;

export const DepositReturnFields = type({ returnedDate: CalendarDate });
export type DepositReturnFields = typeof DepositReturnFields.infer;

/** `id` is the tenancy's id. */
export const Deposit = DeductionFields.merge({
  id: Id,
  status: "'due' | 'held' | 'returned'",
  /** What the lease asks for. */
  amount: Amount,
  /** The total that the owner has received. */
  heldAmount: Amount,
  receivedDate: CalendarDate.or('null'),
  /** Counts the changes to the deductions, so that a response names the ones that the renter saw. */
  revision: 'number.integer',
  /** Null while nothing is deducted. */
  response: "'pending' | 'accepted' | 'disputed' | null",
  disputeReason: 'string | null',
  returnedDate: CalendarDate.or('null'),
});
export type Deposit = typeof Deposit.infer;

export function sumDeductions({ deductions, arrearsDeduction }: DeductionFields): number {
  return arrearsDeduction + sumAmounts(deductions.map(({ amount }) => amount));
}

/** Lists what is kept for arrears, if anything is, before the other deductions. */
export function listDeductions(
  { deductions, arrearsDeduction }: DeductionFields,
  arrearsLabel: string,
): Deposit['deductions'] {
  return arrearsDeduction > 0 ? [{ label: arrearsLabel, amount: arrearsDeduction }, ...deductions] : deductions;
}

export function calculateReturnAmount(deposit: Deposit): number {
  return deposit.heldAmount - sumDeductions(deposit);
}

/** Returns what the renter still has to pay in. A tenancy that has ended needs no more security. */
export function calculateDepositDue(deposit: Deposit, tenancy: Pick<Tenancy, 'status'>): number {
  const isRequired = tenancy.status === 'active' && deposit.status !== 'returned';
  return isRequired ? Math.max(deposit.amount - deposit.heldAmount, 0) : 0;
}

/** Whether the owner can set deductions and record the return. */
export function canSettleDeposit(deposit: Deposit, tenancy: Pick<Tenancy, 'status' | 'moveOutDate'>): boolean {
  return deposit.status === 'held' && isTenancyEnding(tenancy);
}

/** The return does not wait for a response, so the renter can also respond after it. An acceptance is final. */
export function canRespondToDeductions({ response }: Deposit): boolean {
  return response === 'pending' || response === 'disputed';
}
