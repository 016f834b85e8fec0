import { getNotificationCategory } from '@rental/domain/notifications';
import { MINUTE_MS } from '@rental/domain/values';
import type { AppContext } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import { enqueueJobs, type Job } from '../../infrastructure/jobs.ts';
import type { Mail } from '../../infrastructure/mailer.ts';
import { deleteEmailedThread, findDeliveries, insertEmailedThread, type Delivery } from './delivery-queries.ts';
import { notificationTexts } from './texts.ts';

const APP_LINK_PREFIX = 'rentalcompanion:/';

/** A user who has the thread open reads the message within this time, and gets no email. */
const THREAD_EMAIL_DELAY_MS = MINUTE_MS;

function isAboutThread({ type }: Delivery): boolean {
  return ['messages', 'issues'].includes(getNotificationCategory(type));
}

function createMail({ email, language, type, subject, path }: Delivery): Mail {
  const { titles, linkInstruction, emailFooter } = notificationTexts[language];
  const paragraphs = [`${titles[type]}\n${subject}`, `${linkInstruction}\n${APP_LINK_PREFIX}${path}`, emailFooter];
  return { to: email, subject: titles[type], text: paragraphs.join('\n\n') };
}

/** Sends nothing if the user has had an email about the thread since last reading it. */
async function sendThreadEmail({ database, mailer }: AppContext, delivery: Delivery): Promise<void> {
  // The row commits only once the mail is sent, so that neither a failure nor a crash suppresses the retry.
  await database.transaction().execute(async (transaction) => {
    if (await insertEmailedThread(transaction, delivery.userId, delivery.path)) {
      await mailer.send(createMail(delivery));
    }
  });
  // A user who read the thread meanwhile could not delete the uncommitted row.
  if ((await findDeliveries(database, [delivery.id])).length === 0) {
    await deleteEmailedThread(database, delivery.userId, delivery.path);
  }
}

export const sendNotificationEmailJob: Job<{ notificationId: string }> = {
  name: 'send-notification-email',
  async run(context, { notificationId }) {
    const [delivery] = await findDeliveries(context.database, [notificationId]);
    if (delivery) {
      await (isAboutThread(delivery) ? sendThreadEmail(context, delivery) : context.mailer.send(createMail(delivery)));
    }
  },
};

export async function enqueueEmails(database: Database, deliveries: Delivery[]): Promise<void> {
  const payloads = deliveries.map(({ id }) => ({ notificationId: id }));
  const options = deliveries.map((delivery) => ({
    delayMs: isAboutThread(delivery) ? THREAD_EMAIL_DELAY_MS : 0,
    key: `email:${delivery.id}`,
    isLowPriority: delivery.type === 'new_matches',
  }));
  await enqueueJobs(database, sendNotificationEmailJob, payloads, options);
}
