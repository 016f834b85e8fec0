import type { ErrorCode } from '@rental/contract';
import type { NewMessage } from '@rental/domain/conversations';
import { createStore, type StoreApi } from 'zustand';
import type { SqliteConnection, SqliteValue } from '../device/sqlite';

export interface OutboxMessage extends NewMessage {
  senderId: string;
  queuedAt: string;
  /** With `listingTitle`, labels a thread that the server does not have yet. */
  counterpartName: string;
  listingTitle: string;
  /** Why the server refused the message, or null while it waits. */
  errorCode: ErrorCode | null;
}

export interface OutboxTable {
  /** The table's rows, oldest first. */
  store: StoreApi<{ messages: OutboxMessage[] }>;
  append(message: OutboxMessage): Promise<void>;
  /** Null makes a refused message wait again. */
  setErrorCode(id: string, errorCode: ErrorCode | null): Promise<void>;
  delete(id: string): Promise<void>;
  deleteOtherSenders(senderId: string): Promise<void>;
  clear(): Promise<void>;
}

export async function openOutboxTable(database: SqliteConnection): Promise<OutboxTable> {
  const store = createStore<{ messages: OutboxMessage[] }>(() => ({ messages: [] }));

  async function loadMessages(): Promise<void> {
    const rows = await database.query<{ data: string }>('SELECT data FROM outbox ORDER BY position');
    store.setState({ messages: rows.map((row) => JSON.parse(row.data)) });
  }

  async function executeWrite(statement: string, parameters?: SqliteValue[]): Promise<void> {
    await database.query(statement, parameters);
    await loadMessages();
  }

  await loadMessages();
  return {
    store,
    append: (message) =>
      executeWrite('INSERT INTO outbox (id, data) VALUES (?, ?)', [message.id, JSON.stringify(message)]),
    setErrorCode: (id, errorCode) =>
      executeWrite(`UPDATE outbox SET data = json_set(data, '$.errorCode', ?) WHERE id = ?`, [errorCode, id]),
    delete: (id) => executeWrite('DELETE FROM outbox WHERE id = ?', [id]),
    deleteOtherSenders: (senderId) => executeWrite(`DELETE FROM outbox WHERE data ->> '$.senderId' <> ?`, [senderId]),
    clear: () => executeWrite('DELETE FROM outbox'),
  };
}
