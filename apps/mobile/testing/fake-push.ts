import { randomUUID } from 'node:crypto';
import type { Push, PushData, PushPermission } from '../src/device/push';

export interface FakePush extends Push {
  token: string;
  permission: PushPermission;
  /** Taps a push. As on a phone, a tap without a subscriber waits for the next one. */
  open(data: PushData): void;
}

export function createFakePush(): FakePush {
  let onOpen: ((data: PushData) => void) | undefined;
  let pendingData: PushData | undefined;
  const push: FakePush = {
    token: `ExponentPushToken[${randomUUID()}]`,
    permission: 'requestable',
    createChannel: async () => undefined,
    getPermission: async () => push.permission,
    async requestPermission() {
      push.permission = 'granted';
    },
    openSettings: jest.fn().mockResolvedValue(undefined),
    getToken: async () => push.token,
    unregister: jest.fn().mockResolvedValue(undefined),
    subscribe(handlers) {
      onOpen = handlers.onOpen;
      if (pendingData) {
        push.open(pendingData);
      }
      return () => (onOpen = undefined);
    },
    open(data) {
      pendingData = onOpen ? undefined : data;
      onOpen?.(data);
    },
  };
  return push;
}
