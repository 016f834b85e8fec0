import { randomUUID } from 'node:crypto';
import type { PushSender } from '../src/infrastructure/push/push-sender.ts';

export function createConsolePushSender(): PushSender {
  return {
    async send(messages) {
      for (const { title, path } of messages) {
        console.log(`Push: ${title} (opens ${path})`);
      }
      return messages.map(() => ({ status: 'accepted', id: randomUUID() }));
    },
    findFailures: async () => ({}),
  };
}
