import fastq from 'fastq';
import { Piscina } from 'piscina';
import type * as tasks from '../../media-tasks.ts';
import type { TaskRequest, TaskResponse } from '../../media-worker.ts';
import { ApiError } from '../api-error.ts';

const IDLE_TIMEOUT_MS = 30_000;
const TASK_TIMEOUT_MS = 120_000;
const MAX_WAITING_TASK_COUNT = 64;

type Tasks = typeof tasks;
type Input<Name extends keyof Tasks> = Parameters<Tasks[Name]>[0];

/** Runs image and PDF work off the request thread. A `Buffer` crosses threads as a plain `Uint8Array`. */
export interface MediaPool {
  /** Pass a function to read a large input only when its turn comes, so that a waiting task holds no memory. */
  run<Name extends keyof Tasks>(name: Name, input: Input<Name> | (() => Promise<Input<Name>>)): ReturnType<Tasks[Name]>;
  close(): Promise<void>;
}

export function createMediaPool(threadCount: number): MediaPool {
  const pool = new Piscina<TaskRequest, TaskResponse>({
    filename: new URL('../../media-worker.ts', import.meta.url).href,
    minThreads: 0,
    maxThreads: threadCount,
    // Requests get a busy core first.
    niceIncrement: 10,
    idleTimeout: IDLE_TIMEOUT_MS,
  });

  async function sendToWorker({ name, input }: TaskRequest): Promise<TaskResponse> {
    const request = { name, input: typeof input === 'function' ? await input() : input };
    return pool.run(request, { signal: AbortSignal.timeout(TASK_TIMEOUT_MS) });
  }

  // The extra task reads its input while the threads are busy.
  const queue = fastq.promise(sendToWorker, threadCount + 1);

  async function runTask(name: keyof Tasks, input: unknown): Promise<unknown> {
    if (queue.length() >= MAX_WAITING_TASK_COUNT) {
      throw new ApiError('SERVICE_UNAVAILABLE', 'Too many files are waiting to be processed');
    }
    const response = await queue.push({ name, input });
    if ('errorCode' in response) {
      throw new ApiError(response.errorCode, response.message);
    }
    return response.result;
  }

  // Types do not cross the thread boundary; the worker runs the task that `name` selects.
  return { run: runTask as MediaPool['run'], close: () => pool.destroy() };
}
