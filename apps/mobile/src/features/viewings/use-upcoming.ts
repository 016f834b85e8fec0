import type { Viewing, ViewingSlot } from '@rental/domain/viewings';
import { usePagedRecords, useRecords } from '../../data/use-records';
import { useCurrentTime } from '../../ui/use-current-time';

/** Selects the records that have not ended, soonest first. */
function useUpcomingQuery(): { orderBy: 'endsAt'; startAfter: string } {
  return { orderBy: 'endsAt', startAfter: useCurrentTime().toISOString() };
}

export function useUpcomingSlots(listingId: string): ViewingSlot[] | undefined {
  return useRecords('viewingSlots', { ...useUpcomingQuery(), where: { listingId } });
}

/** Returns one viewing for each booked slot, since an owner has one record for each visitor. */
export function useUpcomingViewings(listingId?: string): { viewings: Viewing[] | undefined; loadMore(): void } {
  const { records, loadMore } = usePagedRecords('viewings', {
    ...useUpcomingQuery(),
    where: { listingId, status: 'booked' },
  });
  const viewings = records && [...new Map(records.map((viewing) => [viewing.slotId, viewing])).values()];
  return { viewings, loadMore };
}
