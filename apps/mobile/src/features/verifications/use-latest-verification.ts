import type { Verification } from '@rental/domain/verifications';
import { useRecords } from '../../data/use-records';

/** Returns undefined while it loads, and null if the professional has submitted none. */
export function useLatestVerification(): Verification | null | undefined {
  const verifications = useRecords('verifications', { orderBy: 'createdAt', direction: 'desc', limit: 1 });
  return verifications && (verifications[0] ?? null);
}
