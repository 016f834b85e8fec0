import { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { parseCronItems, run, type Runner, type WorkerEvents } from 'graphile-worker';
import type { AppContext } from './context.ts';
import { createDatabase, createPool } from './database/connection.ts';
import { createTaskList, type Job } from './jobs.ts';
import { createJobLogger } from './logger.ts';
import { recoverOrphanedJobs } from './orphaned-jobs.ts';
import { startRestartLoop, type RestartLoop } from './restart-loop.ts';

const JOB_CONCURRENCY = 4;
/** One connection for each running job, one for LISTEN, and two for the queue's own statements. */
const POOL_SIZE = JOB_CONCURRENCY + 3;
const STOP_TIMEOUT_MS = 30_000;

function startGraphileRunner(context: AppContext, jobs: Job[], events: WorkerEvents): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : []));
  recoverOrphanedJobs(context, events);
  return run({
    events,
    // Without batching, a failure to store a job's result is an unhandled rejection. With it, the runner stops.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    pgPool: context.pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createJobLogger(context.logger),
    taskList: createTaskList(context, jobs),
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** graphile-worker never finishes stopping if one job's result fails to be stored while another job completes. */
async function stopGraphileRunner(runner: Runner): Promise<void> {
  // `stop` rejects if the runner has already stopped.
  const completion = Promise.allSettled([runner.stop(), runner.promise]);
  await Promise.race([completion, setTimeout(STOP_TIMEOUT_MS, undefined, { ref: false })]);
}

/**
 * Runs jobs until `stop` is called. A runner that loses a connection while it locks or releases a job can keep that
 * job locked, so it is replaced. Its successor then unlocks the job as an orphan.
 */
export function startJobRunner(context: AppContext, jobs: Job[], databaseUrl: string): RestartLoop {
  async function runUntilInterrupted(signal: AbortSignal): Promise<void> {
    // Jobs have their own connections, so neither jobs nor requests wait for a connection that the other holds.
    const pool = createPool(databaseUrl, context.logger, POOL_SIZE);
    const events: WorkerEvents = new EventEmitter();
    const interruption = Promise.withResolvers<unknown>();
    events.once('worker:getJob:error', interruption.resolve);
    events.once('pool:gracefulShutdown', interruption.resolve);
    signal.addEventListener('abort', interruption.resolve);
    try {
      const runner = await startGraphileRunner({ ...context, pool, database: createDatabase(pool) }, jobs, events);
      await Promise.race([runner.promise, interruption.promise]);
      await stopGraphileRunner(runner);
    } catch (error) {
      context.logger.warn({ err: error }, 'The job runner failed');
    } finally {
      signal.removeEventListener('abort', interruption.resolve);
      await pool.end();
    }
  }

  return startRestartLoop(runUntilInterrupted);
}
