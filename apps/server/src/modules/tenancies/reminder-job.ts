import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { Job } from '../../infrastructure/jobs.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { claimDueReminders } from './reminder-queries.ts';

export const sendPaymentRemindersJob: Job = {
  name: 'send-payment-reminders',
  schedule: '15 * * * *',
  async run({ database, clock }) {
    await database.transaction().execute(async (transaction) => {
      const reminders = await claimDueReminders(transaction, getInstant(clock));
      const notifications = reminders.flatMap(({ id, type, renterId, ownerId, address }) => {
        // An overdue payment may be one that the owner has received but not yet recorded.
        const userIds = type === 'payment_overdue' ? [renterId, ownerId] : [renterId];
        return userIds.map((userId) => ({ userId, type, subject: address, path: `/tenancies/${id}` }));
      });
      await appendSyncChanges(transaction, await createNotifications(transaction, clock, notifications));
    });
  },
};
