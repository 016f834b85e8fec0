import type { LedgerEntry, Payment } from './schemas.ts';

type PaymentAmounts = Pick<Payment, 'amount' | 'isCancelled' | 'receivedAmount'>;

export function sumAmounts(amounts: number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}

function getChargedAmount({ amount, isCancelled }: PaymentAmounts): number {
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

/** Splits `amount` over `payments` in their order, each up to the size of its balance. Any remainder is left out. */
export function allocateAmount(
  amount: number,
  payments: Pick<Payment, 'id' | 'balance'>[],
): Pick<LedgerEntry, 'paymentId' | 'amount'>[] {
  let remainingAmount = amount;
  return payments
    .map(({ id, balance }) => {
      const share = Math.min(Math.abs(balance), remainingAmount);
      remainingAmount -= share;
      return { paymentId: id, amount: share };
    })
    .filter((allocation) => allocation.amount > 0);
}

/** Returns the credit that `calculateBalances` moved to the payment, or a negative amount if it moved credit away. */
export function getTransferredCredit(payment: PaymentAmounts & Pick<Payment, 'balance'>): number {
  return getChargedAmount(payment) - payment.receivedAmount - payment.balance;
}

export function canReverseEntry({ kind, isReversed }: LedgerEntry): boolean {
  return (kind === 'received' || kind === 'refund') && !isReversed;
}
