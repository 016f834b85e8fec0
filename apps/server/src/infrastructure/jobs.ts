import type { TaskList } from 'graphile-worker';
import { sql } from 'kysely';
import type { AppContext } from './context.ts';
import type { Database } from './database/connection.ts';

/** Background work. A job can run more than once, so `run` must be idempotent. */
export interface Job<Payload = unknown> {
  name: string;
  /** A cron pattern in UTC, for a job that runs on a schedule. */
  schedule?: string;
  run(context: AppContext, payload: Payload): Promise<void>;
}

interface EnqueueOptions {
  delayMs?: number;
  /** Replaces a waiting job with the same key and keeps that job's start time. */
  key?: string;
  /** Runs the job only when no other job is due, so that thousands of them delay nothing else. */
  isLowPriority?: boolean;
}

/** Enqueues `job` once for each payload, in one statement. `options` are in the order of `payloads`. */
export async function enqueueJobs<Payload>(
  database: Database,
  job: Job<Payload>,
  payloads: Payload[],
  options: EnqueueOptions[] = [],
): Promise<void> {
  const specs = payloads.map((payload, index) => {
    const { delayMs = 0, key, isLowPriority } = options[index] ?? {};
    return { identifier: job.name, payload, job_key: key, priority: isLowPriority ? 1 : 0, delay: `${delayMs} ms` };
  });
  await sql`
    SELECT FROM graphile_worker.add_jobs(
      ARRAY(
        SELECT jsonb_populate_record(
          NULL::graphile_worker.job_spec,
          spec || jsonb_build_object('run_at', now() + (spec ->> 'delay')::interval)
        )
        FROM jsonb_array_elements(${JSON.stringify(specs)}) AS spec
      ),
      job_key_preserve_run_at => true
    )
  `.execute(database);
}

/** Pass the use case's transaction, so that the job exists exactly when the write commits. */
export function enqueueJob<Payload>(
  database: Database,
  job: Job<Payload>,
  payload: Payload,
  options: EnqueueOptions = {},
): Promise<void> {
  return enqueueJobs(database, job, [payload], [options]);
}

export function createTaskList(context: AppContext, jobs: Job[]): TaskList {
  return Object.fromEntries(jobs.map((job) => [job.name, (payload: unknown) => job.run(context, payload)]));
}
