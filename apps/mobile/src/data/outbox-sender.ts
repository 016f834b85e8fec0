import { ORPCError } from '@orpc/client';
import { getErrorCode, type ApiClient, type ErrorCode } from '@rental/contract';
import type { Monitoring } from '../device/monitoring';
import { isOnline, isRequestError, NetworkError, type Connection } from './connection';
import type { OutboxMessage, OutboxTable } from './outbox-table';
import { getRetryDelayMs } from './retry-delay';
import type { Session } from './session';
import type { Sync } from './sync';

const TEMPORARY_ERROR_CODES: ErrorCode[] = [
  'INTERNAL_SERVER_ERROR',
  'MESSAGE_LIMIT_REACHED',
  'REFRESH_TOKEN_INVALID',
  'SERVICE_UNAVAILABLE',
  'UNAUTHORIZED',
];

interface OutboxSenderOptions {
  api: ApiClient;
  outbox: OutboxTable;
  session: Session;
  connection: Connection;
  sync: Sync;
  monitoring: Monitoring;
}

/** Throws if the message must be sent again. The server stores each id once, so a repeat is harmless. */
async function deliverMessage({ api, outbox, sync }: OutboxSenderOptions, message: OutboxMessage): Promise<void> {
  const { id, thread, text, attachmentDocumentId } = message;
  try {
    await api.conversations.sendMessage({ id, thread, text, attachmentDocumentId });
  } catch (error) {
    // A code that only a newer server knows is a refusal too.
    const errorCode = getErrorCode(error) ?? 'BAD_REQUEST';
    if (error instanceof ORPCError && !TEMPORARY_ERROR_CODES.includes(errorCode)) {
      return outbox.setErrorCode(id, errorCode);
    }
    throw error;
  }
  // The row stays until its synced record is here, so that the message never vanishes from the thread.
  if (!(await sync.pull())) {
    throw new NetworkError(`The pull after message ${id} failed`);
  }
  await outbox.delete(id);
}

/** Sends the waiting messages one at a time, oldest first, and retries with backoff. Returns a stop function. */
export function startOutboxSender(options: OutboxSenderOptions): () => void {
  const { outbox, session, connection, monitoring } = options;
  let isStopped = false;
  let isSending = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function findNextMessage(): OutboxMessage | undefined {
    const userId = session.store.getState().credentials?.user.id;
    return outbox.store.getState().messages.find(({ senderId, errorCode }) => senderId === userId && !errorCode);
  }

  function scheduleRetry(error: unknown): void {
    if (!isRequestError(error)) {
      monitoring.captureError(error);
    }
    if (!isStopped) {
      retryTimer = setTimeout(sendWaitingMessages, getRetryDelayMs(failureCount));
      failureCount += 1;
    }
  }

  async function sendWaitingMessages(): Promise<void> {
    if (isSending) {
      return;
    }
    isSending = true;
    clearTimeout(retryTimer);
    try {
      for (let message = findNextMessage(); message && !isStopped; message = findNextMessage()) {
        await deliverMessage(options, message);
        failureCount = 0;
      }
    } catch (error) {
      scheduleRetry(error);
    } finally {
      isSending = false;
    }
  }

  const unsubscribeFunctions = [
    outbox.store.subscribe(sendWaitingMessages),
    session.store.subscribe(sendWaitingMessages),
    connection.subscribe((state, previousState) => {
      if (isOnline(state) && !isOnline(previousState)) {
        void sendWaitingMessages();
      }
    }),
  ];
  void sendWaitingMessages();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
