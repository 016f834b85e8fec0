import { getCalendarDate, getEarliestDate } from '../values/index.ts';
import { sumAmounts } from './ledger.ts';

export type PaymentStatus = 'due' | 'paid' | 'overdue';

interface PaymentBalance {
  dueDate: string;
  balance: number;
}

interface PropertyTime {
  /** The property's time zone, which decides when a due date has passed. */
  timeZone: string;
  now: Date;
}

interface PaymentSummary {
  arrears: number;
  /** The total for the earliest date that is not yet overdue, or null if nothing more is due. */
  nextDue: PaymentBalance | null;
}

function getStatusOnDate({ dueDate, balance }: PaymentBalance, date: string): PaymentStatus {
  if (balance <= 0) {
    return 'paid';
  }
  return date > dueDate ? 'overdue' : 'due';
}

export function getPaymentStatus({ timeZone, now, ...payment }: PaymentBalance & PropertyTime): PaymentStatus {
  return getStatusOnDate(payment, getCalendarDate(now, timeZone));
}

function sumBalances(payments: PaymentBalance[]): number {
  return sumAmounts(payments.map(({ balance }) => balance));
}

export function summarizePayments(payments: PaymentBalance[], { now, timeZone }: PropertyTime): PaymentSummary {
  const today = getCalendarDate(now, timeZone);
  const filterByStatus = (status: PaymentStatus): PaymentBalance[] =>
    payments.filter((payment) => getStatusOnDate(payment, today) === status);
  const arrears = sumBalances(filterByStatus('overdue'));
  const duePayments = filterByStatus('due');
  if (duePayments.length === 0) {
    return { arrears, nextDue: null };
  }
  const dueDate = getEarliestDate(...duePayments.map((payment) => payment.dueDate));
  const balance = sumBalances(duePayments.filter((payment) => payment.dueDate === dueDate));
  return { arrears, nextDue: { dueDate, balance } };
}
