import { EventEmitter } from 'node:events';
import { parseCronItems, run, type Runner, type TaskList, type WorkerEvents } from 'graphile-worker';
import { sql } from 'kysely';
import type { AppContext } from './context.ts';
import type { Database } from './database/connection.ts';
import { createJobLogger } from './logger.ts';
import { recoverOrphanedJobs } from './orphaned-jobs.ts';

const JOB_CONCURRENCY = 4;
/** One connection for each running job, one for LISTEN, and two for the queue's own statements. */
export const JOB_POOL_SIZE = JOB_CONCURRENCY + 3;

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
}

/** Pass the use case's transaction, so that the job exists exactly when the write commits. */
export async function enqueueJob<Payload>(
  database: Database,
  job: Job<Payload>,
  payload: Payload,
  { delayMs = 0, key }: EnqueueOptions = {},
): Promise<void> {
  await sql`
    SELECT FROM graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)}::json,
      run_at => now() + ${delayMs} * interval '1 millisecond',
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

export function startJobRunner(context: AppContext, jobs: Job[]): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : []));
  const events: WorkerEvents = new EventEmitter();
  recoverOrphanedJobs(context, events);
  return run({
    events,
    // Only with batching does the runner retry storing a job's result after a lost connection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    pgPool: context.pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createJobLogger(context.logger),
    taskList: createTaskList(context, jobs),
    parsedCronItems: parseCronItems(cronItems),
  });
}
