import type { Payment } from './schemas.ts';

type PaymentAmounts = Pick<Payment, 'amount' | 'isCancelled' | 'receivedAmount'>;

export function sumAmounts(amounts: number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}

export function getChargedAmount({ amount, isCancelled }: PaymentAmounts): number {
  return isCancelled ? 0 : amount;
}

function getShortfall(payment: PaymentAmounts): number {
  return Math.max(getChargedAmount(payment) - payment.receivedAmount, 0);
}

function getExcess(payment: PaymentAmounts): number {
  return Math.max(payment.receivedAmount - getChargedAmount(payment), 0);
}

/**
 * Sets the balance of each payment. `payments` must be all of a tenancy's, by due date. What was overpaid on one
 * payment covers the oldest unpaid ones, and only the remainder stays as a negative balance. The balances therefore
 * add up to charged minus received, and a renter is never in arrears and in credit at once.
 */
export function calculateBalances<Item extends PaymentAmounts>(payments: Item[]): (Item & { balance: number })[] {
  const transferAmount = Math.min(sumAmounts(payments.map(getShortfall)), sumAmounts(payments.map(getExcess)));
  let remainingIncoming = transferAmount;
  let remainingOutgoing = transferAmount;
  return payments.map((payment) => {
    const incoming = Math.min(getShortfall(payment), remainingIncoming);
    const outgoing = Math.min(getExcess(payment), remainingOutgoing);
    remainingIncoming -= incoming;
    remainingOutgoing -= outgoing;
    return { ...payment, balance: getChargedAmount(payment) - payment.receivedAmount - incoming + outgoing };
  });
}
