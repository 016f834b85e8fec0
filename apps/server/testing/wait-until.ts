import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 20;

export async function waitUntil(description: string, isDone: () => unknown): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isDone())) {
    if (Date.now() > deadline) {
      throw new Error(`Timed out after ${TIMEOUT_MS} ms while waiting until ${description}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
