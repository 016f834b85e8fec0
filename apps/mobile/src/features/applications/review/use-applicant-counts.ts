import { useRecordCount } from '../../../data/use-records';
import { statusesByFilter, type ApplicantFilter } from './applicant-query';

export function useApplicantCounts(listingId: string): Record<ApplicantFilter, number> {
  const undecided = useRecordCount('applications', { listingId, status: statusesByFilter.undecided }) ?? 0;
  const shortlisted = useRecordCount('applications', { listingId, status: statusesByFilter.shortlisted }) ?? 0;
  const closed = useRecordCount('applications', { listingId, status: statusesByFilter.closed }) ?? 0;
  return { open: undecided + shortlisted, undecided, shortlisted, closed };
}
