import type { LedgerEntry, Payment } from './schemas.ts';

export interface StatementLine extends Pick<Payment, 'periodStart' | 'periodEnd' | 'note'> {
  kind: Payment['kind'] | LedgerEntry['kind'];
  date: string;
  chargedAmount: number;
  receivedAmount: number;
  /** Charged minus received, up to and including this line. */
  balance: number;
}

/** Merges a tenancy's payments and entries by date. On one date, payments come first and entries keep their order. */
export function createStatementLines(payments: Payment[], entries: LedgerEntry[]): StatementLine[] {
  const paymentLines = payments
    .filter(({ isCancelled }) => !isCancelled)
    .map((payment) => ({ ...payment, date: payment.dueDate, chargedAmount: payment.amount, receivedAmount: 0 }));
  const entryLines = entries.map((entry) => ({
    ...entry,
    date: entry.receivedDate,
    periodStart: null,
    periodEnd: null,
    chargedAmount: 0,
    receivedAmount: entry.amount,
  }));
  let balance = 0;
  return [...paymentLines, ...entryLines]
    .sort((left, right) => left.date.localeCompare(right.date))
    .map((line) => {
      balance += line.chargedAmount - line.receivedAmount;
      return { ...line, balance };
    });
}
