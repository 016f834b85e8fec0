import { waitUntil } from '@rental/server/testing/wait-until';

export const TEST_APPLICATION_NAME = 'fault-tests';
const MAX_JOB_ATTEMPT_COUNT = 20;

/** Ends the servers' connections to this database whose latest statement matches the LIKE pattern. Returns the count. */
export async function cutConnections(pool, statementPattern = '%'): Promise<number> {
  const { rowCount } = await pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND backend_type = 'client backend' AND application_name <> $1
       AND query ILIKE $2`,
    [TEST_APPLICATION_NAME, statementPattern],
  );
  return rowCount;
}

/** Waits until the servers have emptied the queue. It skips delays and backoff, but never unlocks a job. */
export async function runQueuedJobs(pool): Promise<void> {
  await waitUntil('the job queue is empty', async () => {
    // The notification spares the wait for the runners' next poll.
    await pool.query(
      `
      SELECT pg_notify('jobs:insert', '{"count":4}') FROM graphile_worker.reschedule_jobs(
        ARRAY(SELECT id FROM graphile_worker.jobs WHERE run_at > now() AND attempts < $1), run_at => now()
      )`,
      [MAX_JOB_ATTEMPT_COUNT],
    );
    // A running job that another one with its key replaces gets `attempts = max_attempts`, and stays if it is killed.
    const { rows: jobs } = await pool.query(
      'SELECT * FROM graphile_worker.jobs WHERE attempts < max_attempts OR locked_at IS NOT NULL',
    );
    const failedJob = jobs.find((job) => !job.locked_at && job.attempts >= MAX_JOB_ATTEMPT_COUNT);
    if (failedJob) {
      throw new Error(`Job ${failedJob.task_identifier} failed ${failedJob.attempts} times: ${failedJob.last_error}`);
    }
    return jobs.length === 0;
  });
}
