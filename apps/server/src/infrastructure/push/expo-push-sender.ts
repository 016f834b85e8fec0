import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk';
import type { Logger } from '../logger.ts';
import type { PushFailure, PushMessage, PushSender, PushTicket } from './push-sender.ts';

function convertToExpoMessage({ token, notificationId, title, path }: PushMessage): ExpoPushMessage {
  return {
    to: token,
    title,
    data: { notificationId, path },
    sound: 'default',
    channelId: 'default',
    priority: 'high',
    // A repeated push replaces the earlier one on the device.
    collapseId: notificationId,
    tag: notificationId,
  };
}

export function createExpoPushSender(logger: Logger, accessToken?: string): PushSender {
  const expo = new Expo({ accessToken });

  function reportFailure({ details }: ExpoPushErrorReceipt): PushFailure {
    if (details?.error === 'DeviceNotRegistered') {
      return { status: 'unregistered' };
    }
    // The receipt's message can quote the token, so only the code is logged.
    logger.error({ code: details?.error }, 'The push service refused a message');
    return { status: 'failed' };
  }

  return {
    async send(messages) {
      const tickets: PushTicket[] = [];
      for (const chunk of expo.chunkPushNotifications(messages.map(convertToExpoMessage))) {
        for (const ticket of await expo.sendPushNotificationsAsync(chunk)) {
          tickets.push(ticket.status === 'ok' ? { status: 'accepted', id: ticket.id } : reportFailure(ticket));
        }
      }
      return tickets;
    },
    async findFailures(ticketIds) {
      const failures: Record<string, PushFailure> = {};
      for (const chunk of expo.chunkPushNotificationReceiptIds(ticketIds)) {
        for (const [ticketId, receipt] of Object.entries(await expo.getPushNotificationReceiptsAsync(chunk))) {
          if (receipt.status === 'error') {
            failures[ticketId] = reportFailure(receipt);
          }
        }
      }
      return failures;
    },
  };
}
