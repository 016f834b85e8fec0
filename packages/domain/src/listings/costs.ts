import type { Fee } from './schemas.ts';

function sumFees(fees: Fee[], frequency: Fee['frequency']): number {
  return fees.filter((fee) => fee.frequency === frequency).reduce((total, fee) => total + fee.amount, 0);
}

export function calculateMonthlyTotal({ rent, fees }: { rent: number; fees: Fee[] }): number {
  return rent + sumFees(fees, 'monthly');
}

/** The first full month, the deposit and the one-time fees. */
export function calculateMoveInTotal(costs: { rent: number; deposit: number; fees: Fee[] }): number {
  return calculateMonthlyTotal(costs) + costs.deposit + sumFees(costs.fees, 'one_time');
}
