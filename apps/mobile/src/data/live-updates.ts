import { SOCKET_HEARTBEAT_INTERVAL_MS, SYNC_SOCKET_PATH, type SocketMessage } from '@rental/contract';
import type { DeviceServices } from '../device/device-services';
import { isOnline, type Connection } from './connection';
import { isInForeground, subscribeToAppState } from './foreground';
import { getRetryDelayMs } from './retry-delay';
import type { Session } from './session';
import type { Sync } from './sync';

const SOCKET_TIMEOUT_MS = 2 * SOCKET_HEARTBEAT_INTERVAL_MS;

interface LiveUpdateOptions {
  services: Pick<DeviceServices, 'apiUrl' | 'network'>;
  session: Session;
  connection: Connection;
  sync: Sync;
}

/** Opens a socket and pulls on each notification. Calls `onFailure` if that stops working. Returns a close function. */
function openSyncSocket(
  { services, session, connection, sync }: LiveUpdateOptions,
  { onSuccess, onFailure }: { onSuccess(): void; onFailure(): void },
): () => void {
  const socket = services.network.createWebSocket(services.apiUrl.replace(/^http/, 'ws') + SYNC_SOCKET_PATH);
  let isClosed = false;
  const reportFailure = (): void => (isClosed ? undefined : onFailure());
  let timer = setTimeout(reportFailure, SOCKET_TIMEOUT_MS);
  // A socket can stay open for minutes on a network that no longer reaches the server.
  const unsubscribe = connection.subscribe((state) => isOnline(state) || reportFailure());

  socket.onopen = () => socket.send(session.store.getState().credentials?.tokens.accessToken ?? '');
  socket.onerror = reportFailure;
  socket.onclose = reportFailure;
  socket.onmessage = ({ data }: { data: SocketMessage }) => {
    clearTimeout(timer);
    timer = setTimeout(reportFailure, SOCKET_TIMEOUT_MS);
    if (data === 'changed') {
      void sync.pull().then((isSynced) => (isSynced ? onSuccess() : reportFailure()));
    }
  };

  return () => {
    isClosed = true;
    socket.onmessage = null;
    unsubscribe();
    clearTimeout(timer);
    socket.close();
  };
}

/** Pulls, then listens, and starts over with backoff after any failure. Returns a function that stops it. */
function maintainConnection(options: LiveUpdateOptions): () => void {
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let closeSocket: (() => void) | undefined;

  function scheduleRetry(): void {
    closeSocket?.();
    retryTimer = setTimeout(connectToServer, getRetryDelayMs(failureCount));
    failureCount += 1;
  }

  async function connectToServer(): Promise<void> {
    // The pull also refreshes an expired access token, which the socket cannot do.
    const isSynced = await options.sync.pull();
    if (isStopped) {
      return;
    }
    if (isSynced) {
      closeSocket = openSyncSocket(options, { onSuccess: () => (failureCount = 0), onFailure: scheduleRetry });
    } else {
      scheduleRetry();
    }
  }

  void connectToServer();
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    closeSocket?.();
  };
}

/** Keeps local data current while the app is signed in and in the foreground. */
export function startLiveUpdates(options: LiveUpdateOptions): () => void {
  const { session, connection } = options;
  let stopConnection: (() => void) | undefined;

  function updateConnection(): void {
    if (session.store.getState().credentials && isInForeground()) {
      stopConnection ??= maintainConnection(options);
    } else {
      stopConnection?.();
      stopConnection = undefined;
    }
  }

  const unsubscribeFromAppState = subscribeToAppState(updateConnection);
  const unsubscribeFromSession = session.store.subscribe(updateConnection);
  const unsubscribeFromConnection = connection.subscribe((state, previousState) => {
    // The return of the network ends the backoff.
    if (stopConnection && state.hasNetwork && !previousState.hasNetwork) {
      stopConnection();
      stopConnection = maintainConnection(options);
    }
  });
  updateConnection();

  return () => {
    unsubscribeFromAppState();
    unsubscribeFromSession();
    unsubscribeFromConnection();
    stopConnection?.();
  };
}
