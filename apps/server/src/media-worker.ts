import type { ErrorCode } from '@rental/contract';
import sharp from 'sharp';
import { MediaError } from './infrastructure/media/media-error.ts';
import * as tasks from './media-tasks.ts';

export interface TaskRequest {
  name: keyof typeof tasks;
  input: unknown;
}

export type TaskResponse = { result: unknown } | { errorCode: ErrorCode; message: string };

// The pool bounds parallelism, and no image is processed twice in a row.
sharp.concurrency(1);
sharp.cache(false);

// A thrown error loses its `code` between threads, so a MediaError is returned as a value.
export default async function runTask({ name, input }: TaskRequest): Promise<TaskResponse> {
  // `MediaPool.run` has type-checked `input` against this task.
  const task = tasks[name] as (input: unknown) => Promise<unknown>;
  try {
    return { result: await task(input) };
  } catch (error) {
    if (error instanceof MediaError) {
      return { errorCode: error.code, message: error.message };
    }
    throw error;
  }
}
