import { Id, type } from '@rental/domain/values';
import { defineRoute } from './define-route.ts';

export const routes = {
  pull: defineRoute('GET', '/sync/changes')
    .input(type({ 'cursor?': /^[\da-f-]{36}:\d{1,15}$/, pageSize: '1 <= number.integer <= 500 = 500' }))
    .output(
      type({
        /** A null `record` was deleted, or the user may no longer read it. */
        changes: type({ collection: 'string', id: Id, record: 'object | null' }).array(),
        cursor: 'string',
        hasMore: 'boolean',
        /** The page starts from the beginning, so the client must first discard the records that it has. */
        isReset: 'boolean',
      }),
    ),
};

/** The client's first message on this WebSocket is its access token. The server then sends `SocketMessage`s. */
export const SYNC_SOCKET_PATH = '/sync/socket';
export const SOCKET_HEARTBEAT_INTERVAL_MS = 25_000;
export type SocketMessage = 'changed' | 'heartbeat';
