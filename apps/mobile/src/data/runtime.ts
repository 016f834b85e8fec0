import type { ApiClient } from '@rental/contract';
import { QueryClient } from '@tanstack/react-query';
import type { DeviceServices } from '../device/device-services';
import { createSessionApi } from './api';
import { createConnection, type Connection } from './connection';
import { startLiveUpdates } from './live-updates';
import { openLocalDatabase, type LocalDatabase } from './local-database';
import { startOutboxSender } from './outbox-sender';
import { openOutboxTable, type OutboxTable } from './outbox-table';
import { restoreSession, type Session } from './session';
import { createSync, type Sync } from './sync';

/** The app's long-lived objects. None of them depends on React. */
export interface Runtime {
  services: DeviceServices;
  localDatabase: LocalDatabase;
  queryClient: QueryClient;
  connection: Connection;
  session: Session;
  api: ApiClient;
  sync: Sync;
  outbox: OutboxTable;
  stop(): void;
}

function createQueryClient(): QueryClient {
  // SQLite is the cache. A second one in memory would only show stale data when a screen opens.
  const options = { gcTime: 0, retry: false, networkMode: 'always' } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

/** Reads only from the device, so that start-up never waits for the network. */
export async function startRuntime(services: DeviceServices): Promise<Runtime> {
  const localDatabase = await openLocalDatabase(await services.openDatabase());
  const outbox = await openOutboxTable(localDatabase);
  const queryClient = createQueryClient();

  async function eraseLocalData(): Promise<void> {
    await localDatabase.runTransaction(async (transaction) => {
      await transaction.query('DELETE FROM record');
      await transaction.query('DELETE FROM stored_value');
    });
    await services.files.clearCaches();
  }

  const { secureStorage, monitoring } = services;
  const session = await restoreSession({
    secureStorage,
    // Erasing at the start too covers an app that was killed during sign-out.
    async onStart(userId) {
      await outbox.deleteOtherSenders(userId);
      await eraseLocalData();
    },
    async onEnd(reason) {
      // The server cannot remove the push token of a sign-out that it never heard of.
      services.push.unregister().catch(monitoring.captureError);
      // After a refused refresh, unsent messages wait for the same account.
      if (reason === 'signed_out') {
        await outbox.clear();
      }
      await eraseLocalData();
    },
  });
  const connection = createConnection();
  const api = createSessionApi({ services, session, connection });
  const sync = createSync({ api, localDatabase, queryClient, monitoring });

  const unsubscribeFromNetwork = services.network.subscribe((hasNetwork) => connection.setState({ hasNetwork }));
  const stopLiveUpdates = startLiveUpdates({ services, session, connection, sync });
  const stopOutboxSender = startOutboxSender({ api, outbox, session, connection, sync, monitoring });

  return {
    services,
    localDatabase,
    queryClient,
    connection,
    session,
    api,
    sync,
    outbox,
    stop() {
      unsubscribeFromNetwork();
      stopLiveUpdates();
      stopOutboxSender();
    },
  };
}
