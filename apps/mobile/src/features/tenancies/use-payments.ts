import type { Payment } from '@rental/domain/tenancies';
import { useRecords } from '../../data/use-records';

/** Rent that a move-out or a renewal cancelled is listed only if something was received for it. */
function isListed({ kind, isCancelled, receivedAmount }: Payment): boolean {
  return !isCancelled || kind === 'charge' || receivedAmount !== 0;
}

/** Returns the payments of one tenancy by due date. The balance needs every one, and a year has about twelve. */
export function usePayments(tenancyId: string): Payment[] | undefined {
  return useRecords('payments', { where: { tenancyId }, orderBy: 'dueDate' })?.filter(isListed);
}
