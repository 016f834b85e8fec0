import type { LeaseParty } from '@rental/domain/leases';
import type { NotificationType } from '@rental/domain/notifications';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import type { TenancyReport } from './lock-report.ts';

export function notifyParties(
  transaction: Transaction,
  clock: Clock,
  { tenancy, report, type, parties }: TenancyReport & { type: NotificationType; parties: LeaseParty[] },
): Promise<SyncChange[]> {
  const notification = { type, subject: tenancy.address, path: `/condition-reports/${report.id}` };
  const notifications = parties.map((party) => ({ ...notification, userId: report[`${party}Id`] }));
  return createNotifications(transaction, clock, notifications);
}
