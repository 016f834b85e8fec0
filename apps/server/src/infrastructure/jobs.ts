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

/** Pass the use case's transaction, so that the job exists exactly when the write commits. */
export async function enqueueJob<Payload>(
  database: Database,
  job: Job<Payload>,
  payload: Payload,
  { delayMs = 0, key, isLowPriority }: EnqueueOptions = {},
): Promise<void> {
  await sql`
    SELECT FROM graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)}::json,
      run_at => now() + ${delayMs} * interval '1 millisecond',
      priority => ${isLowPriority ? 1 : 0},
      job_key => ${key ?? null},
      job_key_mode => 'preserve_run_at'
    )
  `.execute(database);
}

/** Enqueues `job` once for each payload, in one statement. */
export async function enqueueJobs<Payload>(database: Database, job: Job<Payload>, payloads: Payload[]): Promise<void> {
  const specs = JSON.stringify(payloads.map((payload) => ({ identifier: job.name, payload })));
  await sql`
    SELECT FROM graphile_worker.add_jobs(
      ARRAY(SELECT json_populate_recordset(NULL::graphile_worker.job_spec, ${specs}))
    )
  `.execute(database);
}

export function createTaskList(context: AppContext, jobs: Job[]): TaskList {
  return Object.fromEntries(jobs.map((job) => [job.name, (payload: unknown) => job.run(context, payload)]));
}
