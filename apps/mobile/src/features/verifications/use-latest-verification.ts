import type { Verification } from '@rental/domain/verifications';
import { useFirstRecord } from '../../data/use-records';

/** Returns undefined while it loads, and null if the professional has submitted none. */
export function useLatestVerification(): Verification | null | undefined {
  return useFirstRecord('verifications', { orderBy: 'createdAt', direction: 'desc' });
}
