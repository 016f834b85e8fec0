import { ORPCError } from '@orpc/client';
import { createStore, type StoreApi } from 'zustand';

interface ConnectionState {
  /** What the device reports, until a response proves it wrong. iOS misses changes that happen in the background. */
  hasNetwork: boolean;
  /** Whether the last request got a response. A network can be connected and reach no server. */
  isServerReachable: boolean;
}

export type Connection = StoreApi<ConnectionState>;

/** A request got no response from the server. It may or may not have taken effect. */
export class NetworkError extends Error {}

/** Tells a failed request, which is expected, from a fault of the app, which monitoring should see. */
export function isRequestError(error: unknown): boolean {
  return error instanceof NetworkError || error instanceof ORPCError;
}

export function isOnline({ hasNetwork, isServerReachable }: ConnectionState): boolean {
  return hasNetwork && isServerReachable;
}

export function createConnection(): Connection {
  return createStore<ConnectionState>(() => ({ hasNetwork: true, isServerReachable: true }));
}
