import type { Viewing, ViewingTime } from '@rental/domain/viewings';
import { useRecords } from '../../data/use-records';
import { useServices } from '../../data/use-runtime';

/** Reads the latest records, among which are all upcoming ones of any realistic calendar. */
export const LATEST_FIRST = { orderBy: 'startsAt', direction: 'desc', limit: 200 } as const;

/** Takes records that were read with `LATEST_FIRST`, and returns those that have not ended, soonest first. */
export function useUpcoming<Record extends ViewingTime>(records: Record[] | undefined): Record[] | undefined {
  const now = useServices().clock.now().toISOString();
  return records?.filter(({ endsAt }) => endsAt > now).reverse();
}

export function useUpcomingViewings(listingId?: string): Viewing[] | undefined {
  return useUpcoming(useRecords('viewings', { where: { listingId, status: 'booked' }, ...LATEST_FIRST }));
}
