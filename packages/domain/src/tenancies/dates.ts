/** A day that the resulting month lacks carries into the next month: 31 March plus one month is 1 May. */
export function addMonths(date: string, monthCount: number): string {
  const result = new Date(date);
  result.setUTCMonth(result.getUTCMonth() + monthCount);
  return result.toISOString().slice(0, 10);
}

export function getDayOfMonth(date: string): number {
  return new Date(date).getUTCDate();
}

export function getLatestDate(...dates: string[]): string {
  return dates.reduce((latestDate, date) => (date > latestDate ? date : latestDate));
}

export function getEarliestDate(...dates: string[]): string {
  return dates.reduce((earliestDate, date) => (date < earliestDate ? date : earliestDate));
}
