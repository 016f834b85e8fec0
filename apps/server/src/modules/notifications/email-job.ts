import { getNotificationCategory } from '@rental/domain/notifications';
import { MINUTE_MS } from '@rental/domain/values';
import type { AppContext } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import { enqueueJobs, type Job } from '../../infrastructure/jobs.ts';
import { deleteEmailedThread, findDeliveries, insertEmailedThread, type Delivery } from './delivery-queries.ts';
import { getEmailLink } from './email-link-route.ts';
import { notificationTexts } from './texts.ts';

/** A user who has the thread open reads the message within this time, and gets no email. */
const THREAD_EMAIL_DELAY_MS = MINUTE_MS;

function isAboutThread({ type }: Delivery): boolean {
  return ['messages', 'issues'].includes(getNotificationCategory(type));
}

function sendEmail(
  { mailer, publicUrl }: AppContext,
  { email, language, type, subject, path }: Delivery,
): Promise<void> {
  const { titles, linkInstruction, emailFooter } = notificationTexts[language];
  const link = getEmailLink(publicUrl, path);
  const paragraphs = [`${titles[type]}\n${subject}`, `${linkInstruction}\n${link}`, emailFooter];
  return mailer.send({ to: email, subject: titles[type], text: paragraphs.join('\n\n') });
}

/** Sends nothing if the user has had an email about the thread since last reading it. */
async function sendThreadEmail(context: AppContext, delivery: Delivery): Promise<void> {
  const { database } = context;
  // The row commits only once the mail is sent, so that neither a failure nor a crash suppresses the retry.
  await database.transaction().execute(async (transaction) => {
    if (await insertEmailedThread(transaction, delivery.userId, delivery.path)) {
      await sendEmail(context, delivery);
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
      await (isAboutThread(delivery) ? sendThreadEmail(context, delivery) : sendEmail(context, delivery));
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
