import { once } from 'node:events';
import type { WebSocket } from '@fastify/websocket';
import { SOCKET_HEARTBEAT_INTERVAL_MS, SYNC_SOCKET_PATH, type SocketMessage } from '@rental/contract';
import type { FastifyInstance } from 'fastify';
import { startChangeListener, type ChangeListener } from '../../infrastructure/change-listener.ts';
import type { AppContext } from '../../infrastructure/context.ts';
import { ACCESS_TOKEN_LIFETIME_MS, authenticateToken } from '../accounts/sessions.ts';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

async function serveSocket(context: AppContext, changeListener: ChangeListener, socket: WebSocket): Promise<void> {
  // The token arrives as a message because proxies log URLs.
  const [accessToken] = await once(socket, 'message', { signal: AbortSignal.timeout(AUTHENTICATION_TIMEOUT_MS) });
  const { user } = await authenticateToken(context, String(accessToken));
  if (socket.readyState !== socket.OPEN) {
    return;
  }

  const sendMessage = (message: SocketMessage): void => socket.send(message);
  const unsubscribe = changeListener.subscribe(user.id, () => sendMessage('changed'));
  const heartbeatTimer = setInterval(() => sendMessage('heartbeat'), SOCKET_HEARTBEAT_INTERVAL_MS);
  const expiryTimer = setTimeout(() => socket.close(), ACCESS_TOKEN_LIFETIME_MS);
  socket.once('close', () => {
    unsubscribe();
    clearInterval(heartbeatTimer);
    clearTimeout(expiryTimer);
  });
  // Covers the changes from before the subscription.
  sendMessage('changed');
}

export async function registerSyncSocketRoute(server: FastifyInstance, context: AppContext): Promise<void> {
  const changeListener = startChangeListener(context.pool.options, context.logger);
  server.addHook('onClose', () => changeListener.stop());
  server.get(SYNC_SOCKET_PATH, { websocket: true }, (socket) =>
    serveSocket(context, changeListener, socket).catch(() => socket.close(POLICY_VIOLATION_CLOSE_CODE)),
  );
}
