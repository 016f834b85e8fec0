import { calculateMonthlyTotal, type Fee } from '../listings/index.ts';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getDayOfMonth,
  getEarliestDate,
  getLatestDate,
  MAX_CALENDAR_DATE,
  setDayOfMonth,
} from '../values/index.ts';
import type { Payment } from './schemas.ts';

interface RentTerms {
  startDate: string;
  /** The last day that is charged, or null for an open end. */
  endDate: string | null;
  /** An open-ended schedule stops after the period that contains this date. The default is 12 months from the start. */
  horizonDate?: string;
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

const HORIZON_MONTH_COUNT = 12;

/** Returns the date up to which an open-ended schedule is kept on `date`. */
export function getHorizonDate(date: string): string {
  return addDays(addMonths(date, HORIZON_MONTH_COUNT), -1);
}

/**
 * Returns one payment for each period that overlaps the lease. Periods are calendar months, unless the lease starts
 * on `dueDay`: then they run from one `dueDay` to the day before the next.
 */
export function createRentSchedule(terms: RentTerms): RentScheduleItem[] {
  const { startDate, endDate, horizonDate = getHorizonDate(startDate), rent, dueDay } = terms;
  const items: RentScheduleItem[] = [];
  let monthStart = getDayOfMonth(startDate) === dueDay ? startDate : setDayOfMonth(startDate, 1);
  while (monthStart <= (endDate ?? getEarliestDate(horizonDate, MAX_CALENDAR_DATE))) {
    const nextMonthStart = addMonths(monthStart, 1);
    const periodStart = getLatestDate(monthStart, startDate);
    const monthEnd = addDays(nextMonthStart, -1);
    const periodEnd = getEarliestDate(monthEnd, endDate ?? MAX_CALENDAR_DATE);
    const coveredDayCount = countDaysBetween(periodStart, periodEnd) + 1;
    items.push({
      dueDate: getEarliestDate(getLatestDate(setDayOfMonth(monthStart, dueDay), periodStart), periodEnd),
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

export interface TenancyRent extends RentScheduleItem {
  leaseId: string;
}

interface TenancyTerms {
  /** The first lease and its renewals, by start date. */
  leases: (RentTerms & { id: string; fees: Fee[] })[];
  moveOutDate: string | null;
  today: string;
}

/** Returns the rent of a whole tenancy. A lease is charged until its renewal starts or the renter moves out. */
export function createTenancySchedule({ leases, moveOutDate, today }: TenancyTerms): TenancyRent[] {
  return leases.flatMap((lease, index) => {
    const renewal = leases[index + 1];
    const endDates = [lease.endDate, moveOutDate, renewal ? addDays(renewal.startDate, -1) : null].filter(
      (date) => date !== null,
    );
    const endDate = endDates.length > 0 ? getEarliestDate(...endDates) : null;
    if (endDate !== null && endDate < lease.startDate) {
      return [];
    }
    const horizonDate = getHorizonDate(getLatestDate(today, lease.startDate));
    const items = createRentSchedule({ ...lease, endDate, horizonDate, rent: calculateMonthlyTotal(lease) });
    return items.map((item) => ({ ...item, leaseId: lease.id }));
  });
}
