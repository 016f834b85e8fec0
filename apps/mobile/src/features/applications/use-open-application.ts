import { OPEN_APPLICATION_STATUSES, type Application } from '@rental/domain/applications';
import { useFirstRecord } from '../../data/use-records';

/** Returns the renter's open application for a listing: undefined while it loads, and null if there is none. */
export function useOpenApplication(listingId: string): Application | null | undefined {
  return useFirstRecord('applications', { where: { listingId, status: OPEN_APPLICATION_STATUSES } });
}
