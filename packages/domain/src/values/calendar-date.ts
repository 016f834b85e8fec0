import { getDateFormat } from './intl-formats.ts';
import { type } from './schemas.ts';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A date without a time zone, written `YYYY-MM-DD`. Two of them compare correctly as strings. */
export const CalendarDate = type(/^(?:19|20|21)\d\d-\d\d-\d\d$/).narrow(
  (text, context) => isExistingDate(text) || context.mustBe('an existing date'),
);

export const MAX_CALENDAR_DATE = '2199-12-31';

// `Date` parses a date-only string as UTC, so nothing in this file depends on the machine's time zone.
function isExistingDate(date: string): boolean {
  return !Number.isNaN(Date.parse(date)) && addDays(date, 0) === date;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns a negative count when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns the date that a calendar in `timeZone` shows at `instant`. */
export function getCalendarDate(instant: Date, timeZone: string): string {
  const format = getDateFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  const [month, day, year] = format.format(instant).split('/');
  return `${year}-${month}-${day}`;
}

/** A day that the resulting month lacks carries into the next month: 31 March plus one month is 1 May. */
export function addMonths(date: string, monthCount: number): string {
  const result = new Date(date);
  result.setUTCMonth(result.getUTCMonth() + monthCount);
  return result.toISOString().slice(0, 10);
}

export function getDayOfMonth(date: string): number {
  return new Date(date).getUTCDate();
}

export function setDayOfMonth(date: string, day: number): string {
  return addDays(date, day - getDayOfMonth(date));
}

export function getLatestDate(...dates: string[]): string {
  return dates.reduce((latestDate, date) => (date > latestDate ? date : latestDate));
}

export function getEarliestDate(...dates: string[]): string {
  return dates.reduce((earliestDate, date) => (date < earliestDate ? date : earliestDate));
}
