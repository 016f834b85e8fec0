import { MINUTE_MS } from '@rental/domain/values';
import { enqueueJob, type Job } from '../../infrastructure/jobs.ts';
import type { PushMessage } from '../../infrastructure/push/push-sender.ts';
import { deletePushToken, findDeliveries, type Delivery } from './delivery-queries.ts';
import { enqueueEmails } from './email-job.ts';
import { notificationTexts } from './texts.ts';

/** How long the push service advises waiting before reading receipts. */
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;

interface AcceptedPush {
  ticketId: string;
  token: string;
  notificationId: string;
}

function createPushMessages({ id, type, path, language, pushTokens }: Delivery): PushMessage[] {
  const title = notificationTexts[language].titles[type];
  return pushTokens.map((token) => ({ token, notificationId: id, title, path }));
}

function excludePushed(deliveries: Delivery[], pushes: AcceptedPush[]): Delivery[] {
  return deliveries.filter(({ id }) => !pushes.some((push) => push.notificationId === id));
}

/** Pushes each notification to all phones of its user, and emails those that no push was accepted for. */
export const sendPushesJob: Job<{ notificationIds: string[] }> = {
  name: 'send-pushes',
  async run({ database, pushSender }, { notificationIds }) {
    const deliveries = await findDeliveries(database, notificationIds);
    const messages = deliveries.flatMap(createPushMessages);
    const tickets = await pushSender.send(messages);

    const pushes: AcceptedPush[] = [];
    for (const [index, { token, notificationId }] of messages.entries()) {
      const ticket = tickets[index];
      if (ticket?.status === 'accepted') {
        pushes.push({ ticketId: ticket.id, token, notificationId });
      } else if (ticket?.status === 'unregistered') {
        await deletePushToken(database, token);
      }
    }
    if (pushes.length > 0) {
      await enqueueJob(database, checkPushReceiptsJob, { pushes }, { delayMs: RECEIPT_DELAY_MS });
    }
    await enqueueEmails(database, excludePushed(deliveries, pushes));
  },
};

/** Removes unregistered tokens, and emails the notifications whose pushes all failed. */
export const checkPushReceiptsJob: Job<{ pushes: AcceptedPush[] }> = {
  name: 'check-push-receipts',
  async run({ database, pushSender }, { pushes }) {
    const failures = await pushSender.findFailures(pushes.map((push) => push.ticketId));
    for (const { ticketId, token } of pushes) {
      if (failures[ticketId]?.status === 'unregistered') {
        await deletePushToken(database, token);
      }
    }
    const notificationIds = pushes.map((push) => push.notificationId);
    const deliveredPushes = pushes.filter((push) => !failures[push.ticketId]);
    await enqueueEmails(database, excludePushed(await findDeliveries(database, notificationIds), deliveredPushes));
  },
};
