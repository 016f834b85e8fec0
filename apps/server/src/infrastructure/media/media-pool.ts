import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import type * as tasks from '../../media-tasks.ts';
import type { TaskRequest, TaskResponse } from '../../media-worker.ts';
import { ApiError } from '../api-error.ts';

const IDLE_TIMEOUT_MS = 30_000;
const TASK_TIMEOUT_MS = 120_000;
// A waiting task holds its file in memory.
const MAX_WAITING_TASK_COUNT = 64;

type Tasks = typeof tasks;

/** Runs image and PDF work off the request thread. A `Buffer` crosses threads as a plain `Uint8Array`. */
export interface MediaPool {
  run<Name extends keyof Tasks>(name: Name, input: Parameters<Tasks[Name]>[0]): ReturnType<Tasks[Name]>;
  close(): Promise<void>;
}

export function createMediaPool(): MediaPool {
  const pool = new Piscina<TaskRequest, TaskResponse>({
    filename: new URL('../../media-worker.ts', import.meta.url).href,
    minThreads: 0,
    // Decoding a HEIC photo takes about 320 MB, and requests need the other cores.
    maxThreads: Math.min(2, Math.ceil(availableParallelism() / 2)),
    // Requests get a busy core first.
    niceIncrement: 10,
    idleTimeout: IDLE_TIMEOUT_MS,
  });

  async function runTask(name: keyof Tasks, input: unknown): Promise<unknown> {
    if (pool.queueSize >= MAX_WAITING_TASK_COUNT) {
      throw new ApiError('SERVICE_UNAVAILABLE', 'Too many files are waiting to be processed');
    }
    const response = await pool.run({ name, input }, { signal: AbortSignal.timeout(TASK_TIMEOUT_MS) });
    if ('errorCode' in response) {
      throw new ApiError(response.errorCode, response.message);
    }
    return response.result;
  }

  // Types do not cross the thread boundary; the worker runs the task that `name` selects.
  return { run: runTask as MediaPool['run'], close: () => pool.destroy() };
}
