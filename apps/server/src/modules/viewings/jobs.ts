import { HOUR_MS } from '@rental/domain/values';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { Job } from '../../infrastructure/jobs.ts';
import { findUser } from '../accounts/queries.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { buildViewingNotification } from './build-notification.ts';
import { createCalendarMail } from './calendar-mail.ts';
import { claimViewingsToRemind, findViewing } from './queries.ts';

const REMINDER_LEAD_MS = 3 * HOUR_MS;

export const sendCalendarMailJob: Job<{ viewingId: string; userId: string }> = {
  name: 'send-calendar-mail',
  async run({ database, mailer }, { viewingId, userId }) {
    const viewing = await findViewing(database, viewingId);
    const user = await findUser(database, userId);
    if (viewing && user) {
      await mailer.send(createCalendarMail(viewing, user));
    }
  },
};

const sendViewingRemindersJob: Job = {
  name: 'send-viewing-reminders',
  schedule: '*/5 * * * *',
  run: ({ database, clock }) =>
    database.transaction().execute(async (transaction) => {
      const viewings = await claimViewingsToRemind(transaction, getInstant(clock), getInstant(clock, REMINDER_LEAD_MS));
      const oneViewingPerSlot = [...new Map(viewings.map((viewing) => [viewing.slotId, viewing])).values()];
      const changes = await createNotifications(transaction, clock, [
        ...viewings.map((viewing) => buildViewingNotification(viewing, 'viewing_soon', 'renter')),
        ...oneViewingPerSlot.map((viewing) => buildViewingNotification(viewing, 'viewing_soon', 'owner')),
      ]);
      await appendSyncChanges(transaction, changes);
    }),
};

export const jobs: Job[] = [sendCalendarMailJob, sendViewingRemindersJob];
