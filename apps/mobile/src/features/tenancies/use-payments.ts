import type { Payment } from '@rental/domain/tenancies';
import { useRecords } from '../../data/use-records';

/** Returns all payments of one tenancy by due date. The balance needs every one, and a year has about twelve. */
export function usePayments(tenancyId: string): Payment[] | undefined {
  return useRecords('payments', { where: { tenancyId }, orderBy: 'dueDate' });
}
