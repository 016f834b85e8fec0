import { DAY_MS } from '@rental/domain/values';
import type { TestServer } from './start-test-server.ts';

declare global {
  /** The Jest environment starts one for each test file, and the e2e fixture one for each test. */
  var testServer: TestServer;
}

export function getTestServer(): TestServer {
  return globalThis.testServer;
}

/** Sets the clock of the server and the phone to `instant`, and keeps every session signed in. */
export async function setCurrentTime(instant: string): Promise<void> {
  const { clock, context } = getTestServer();
  const expiresAt = new Date(Math.max(Date.parse(instant), clock.now().getTime()) + DAY_MS).toISOString();
  await context.database
    .updateTable('session')
    .set({ accessExpiresAt: expiresAt, refreshExpiresAt: expiresAt })
    .execute();
  clock.set(instant);
}
