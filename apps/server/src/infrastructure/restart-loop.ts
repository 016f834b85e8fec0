import { setTimeout } from 'node:timers/promises';

const MIN_RESTART_INTERVAL_MS = 1000;

export interface RestartLoop {
  /** Aborts the signal, and waits for the running call to settle. */
  stop(): Promise<void>;
}

/** Calls `run` again whenever it resolves or rejects. */
export function startRestartLoop(run: (signal: AbortSignal) => Promise<void>): RestartLoop {
  const abortController = new AbortController();
  const { signal } = abortController;

  async function runUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      await Promise.allSettled([run(signal), setTimeout(MIN_RESTART_INTERVAL_MS, undefined, { signal })]);
    }
  }

  const completion = runUntilStopped();
  return {
    async stop() {
      abortController.abort();
      await completion;
    },
  };
}
