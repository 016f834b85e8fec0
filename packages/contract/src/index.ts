export * from './client.ts';
export * from './collections.ts';
export * from './contract.ts';
export * from './errors.ts';
export { getPhotoPath } from './listings.ts';
export { SOCKET_HEARTBEAT_INTERVAL_MS, SYNC_SOCKET_PATH, type SocketMessage } from './sync.ts';
