import { calculateMonthlyTotal, type Fee } from '../listings/index.ts';
import { addDays, countDaysBetween } from '../values/index.ts';
import { addMonths, getDayOfMonth, getEarliestDate, getLatestDate } from './dates.ts';
import type { Payment } from './schemas.ts';

interface RentTerms {
  startDate: string;
  /** The last day that is charged. */
  endDate: string;
  rent: number;
  dueDay: number;
}

interface RentScheduleItem {
  dueDate: string;
  amount: number;
  /** The first and last day that the payment covers. */
  periodStart: string;
  periodEnd: string;
}

export type ScheduledPayment = Pick<Payment, 'kind' | 'dueDate' | 'amount' | 'periodStart' | 'periodEnd' | 'note'>;

function setDayOfMonth(date: string, day: number): string {
  return addDays(date, day - getDayOfMonth(date));
}

/**
 * Returns one payment for each period that overlaps the lease. Periods are calendar months, unless the lease starts
 * on `dueDay`: then they run from one `dueDay` to the day before the next.
 */
export function createRentSchedule({ startDate, endDate, rent, dueDay }: RentTerms): RentScheduleItem[] {
  const items: RentScheduleItem[] = [];
  let monthStart = getDayOfMonth(startDate) === dueDay ? startDate : setDayOfMonth(startDate, 1);
  while (monthStart <= endDate) {
    const nextMonthStart = addMonths(monthStart, 1);
    const periodStart = getLatestDate(monthStart, startDate);
    const periodEnd = getEarliestDate(addDays(nextMonthStart, -1), endDate);
    const coveredDayCount = countDaysBetween(periodStart, periodEnd) + 1;
    items.push({
      dueDate: getEarliestDate(getLatestDate(setDayOfMonth(monthStart, dueDay), startDate), endDate),
      amount: Math.round((rent * coveredDayCount) / countDaysBetween(monthStart, nextMonthStart)),
      periodStart,
      periodEnd,
    });
    monthStart = nextMonthStart;
  }
  return items;
}

/** Returns a lease's payments by due date. Monthly fees are part of the rent payments, and one-time fees are charges. */
export function createPaymentSchedule(terms: RentTerms & { fees: Fee[] }): ScheduledPayment[] {
  const charges = terms.fees
    .filter((fee) => fee.frequency === 'one_time')
    .map(({ label, amount }) => createScheduledCharge({ note: label, amount, dueDate: terms.startDate }));
  const rentItems = createRentSchedule({ ...terms, rent: calculateMonthlyTotal(terms) });
  return [...charges, ...rentItems.map((item): ScheduledPayment => ({ ...item, kind: 'rent', note: null }))];
}

export function createScheduledCharge(charge: Pick<Payment, 'note' | 'amount' | 'dueDate'>): ScheduledPayment {
  return { ...charge, kind: 'charge', periodStart: null, periodEnd: null };
}
