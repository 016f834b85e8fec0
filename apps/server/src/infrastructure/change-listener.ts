import { EventEmitter, once } from 'node:events';
import pg from 'pg';
import { CHANGE_CHANNEL } from './change-log.ts';
import type { Logger } from './logger.ts';
import { startRestartLoop, type RestartLoop } from './restart-loop.ts';

export interface ChangeListener extends RestartLoop {
  /** Calls `onChange` when any process commits changes for `userId`. Returns a function that unsubscribes. */
  subscribe(userId: string, onChange: () => void): () => void;
}

export function startChangeListener(connectionOptions: pg.ClientConfig, logger: Logger): ChangeListener {
  const subscriptions = new EventEmitter().setMaxListeners(0);

  async function listenUntilDisconnected(signal: AbortSignal): Promise<void> {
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

  return {
    ...startRestartLoop(listenUntilDisconnected),
    subscribe(userId, onChange) {
      subscriptions.on(userId, onChange);
      return () => subscriptions.off(userId, onChange);
    },
  };
}
