/** Everything here passes through third parties and can show on a lock screen, so it holds no personal data. */
export interface PushMessage {
  token: string;
  notificationId: string;
  title: string;
  path: string;
}

export interface PushFailure {
  /** `unregistered` means that the token will never work again. */
  status: 'unregistered' | 'failed';
}

export type PushTicket = { status: 'accepted'; id: string } | PushFailure;

export interface PushSender {
  /** Returns one ticket for each message, in the same order. */
  send(messages: PushMessage[]): Promise<PushTicket[]>;
  /** Reads the receipts of accepted tickets, and returns the failures by ticket id. */
  findFailures(ticketIds: string[]): Promise<Record<string, PushFailure>>;
}
