import type { WorkerEvents } from 'graphile-worker';
import type { AppContext } from './context.ts';

const CHECK_INTERVAL_MS = 5000;

// The second condition covers a machine that vanished while PostgreSQL still lists its connections.
const UNLOCK_STATEMENT = `
  SELECT graphile_worker.force_unlock_workers(ARRAY(
    SELECT DISTINCT locked_by FROM graphile_worker.jobs
    WHERE locked_at < now() - interval '10 seconds' AND locked_by NOT IN (SELECT application_name FROM pg_stat_activity)
      OR locked_at < now() - interval '15 minutes'
  ))`;

/**
 * graphile-worker keeps the jobs of a killed process locked for four hours. To release them sooner, each runner names
 * its LISTEN connection after itself, and unlocks the jobs of runners that have no such connection.
 */
export function recoverOrphanedJobs({ pool, logger }: AppContext, events: WorkerEvents): void {
  const logFailure = (error: Error): void => logger.warn({ err: error }, 'Recovering orphaned jobs failed');
  events.on('pool:listen:success', ({ client, workerPool }) => {
    // A client runs one query at a time, and the runner's LISTEN comes first.
    client.once('drain', () => {
      client.query("SELECT set_config('application_name', $1, false)", [workerPool.id]).catch(logFailure);
    });
  });
  events.once('pool:create', () => {
    const timer = setInterval(() => pool.query(UNLOCK_STATEMENT).catch(logFailure), CHECK_INTERVAL_MS);
    events.once('stop', () => clearInterval(timer));
  });
}
