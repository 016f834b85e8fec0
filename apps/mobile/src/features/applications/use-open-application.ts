import { OPEN_APPLICATION_STATUSES, type Application } from '@rental/domain/applications';
import { useRecords } from '../../data/use-records';

/** Returns the renter's open application for a listing: undefined while it loads, and null if there is none. */
export function useOpenApplication(listingId: string): Application | null | undefined {
  const applications = useRecords('applications', {
    where: { listingId, status: OPEN_APPLICATION_STATUSES },
    limit: 1,
  });
  return applications && (applications[0] ?? null);
}
