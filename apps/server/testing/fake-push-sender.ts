import type { PushFailure, PushMessage, PushSender } from '../src/infrastructure/push/push-sender.ts';

export interface FakePushSender extends PushSender {
  /** By token, the failure to report when a message is sent. */
  ticketFailures: Record<string, PushFailure>;
  /** By token, the failure to report later, in the receipt. */
  receiptFailures: Record<string, PushFailure>;
  getMessagesTo(token: string): PushMessage[];
}

/** Uses a message's token as its ticket id. */
export function createFakePushSender(): FakePushSender {
  const sentMessages: PushMessage[] = [];
  const ticketFailures: FakePushSender['ticketFailures'] = {};
  const receiptFailures: FakePushSender['receiptFailures'] = {};
  return {
    ticketFailures,
    receiptFailures,
    getMessagesTo: (token) => sentMessages.filter((message) => message.token === token),
    async send(messages) {
      sentMessages.push(...messages);
      return messages.map(({ token }) => ticketFailures[token] ?? { status: 'accepted', id: token });
    },
    async findFailures(ticketIds) {
      return Object.fromEntries(Object.entries(receiptFailures).filter(([token]) => ticketIds.includes(token)));
    },
  };
}
