import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useRuntime } from '../../../data/use-runtime';
import { ApplicantListOptions, queryApplicantIds } from './applicant-query';

/**
 * Returns the ids of the applicant list that this screen was opened from, or none if it was opened elsewhere.
 * They are read once, so that an applicant keeps their index after a decision removes them from the list.
 */
export function useApplicantIds(): string[] {
  const { localDatabase } = useRuntime();
  const { listingId, filter, sortField } = useLocalSearchParams();
  const options = { listingId, filter, sortField };
  const { data } = useQuery({
    queryKey: ['applicant-ids', options],
    // A link can hold any text, and `sortField` becomes part of an SQL statement.
    queryFn: () => (ApplicantListOptions.allows(options) ? queryApplicantIds(localDatabase, options) : []),
    staleTime: Infinity,
  });
  return data ?? [];
}
