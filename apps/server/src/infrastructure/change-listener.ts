import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { CHANGE_CHANNEL } from './change-log.ts';
import type { Logger } from './logger.ts';

const RECONNECT_DELAY_MS = 1000;

export interface ChangeListener {
  /** Calls `onChange` when any process commits changes for `userId`. Returns a function that unsubscribes. */
  subscribe(userId: string, onChange: () => void): () => void;
  stop(): Promise<void>;
}

export function startChangeListener(connectionOptions: pg.ClientConfig, logger: Logger): ChangeListener {
  const subscriptions = new EventEmitter().setMaxListeners(0);
  const abortController = new AbortController();
  const { signal } = abortController;

  async function listenUntilDisconnected(): Promise<void> {
    const client = new pg.Client({ ...connectionOptions, keepAlive: true });
    client.on('error', (error) => logger.warn({ err: error }, 'LISTEN connection failed'));
    client.on('notification', ({ payload }) => payload && subscriptions.emit(payload));
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANGE_CHANNEL}`);
      // Notifications sent while there was no connection are lost, so every subscriber must pull.
      subscriptions.eventNames().forEach((userId) => subscriptions.emit(userId));
      await once(client, 'end', { signal });
    } finally {
      await client.end();
    }
  }

  async function listenUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      await Promise.allSettled([listenUntilDisconnected(), setTimeout(RECONNECT_DELAY_MS, undefined, { signal })]);
    }
  }

  const completion = listenUntilStopped();
  return {
    subscribe(userId, onChange) {
      subscriptions.on(userId, onChange);
      return () => subscriptions.off(userId, onChange);
    },
    async stop() {
      abortController.abort();
      await completion;
    },
  };
}
