import { useStore } from 'zustand';
import type { OutboxMessage } from './outbox-table';
import { useRuntime } from './use-runtime';

/** Returns the messages that are waiting or were refused, oldest first. */
export function useOutboxMessages(): OutboxMessage[] {
  return useStore(useRuntime().outbox.store, (state) => state.messages);
}
