import { sql } from 'kysely';
import type { Database } from './database/connection.ts';
import type { Job } from './jobs.ts';

/** Enqueues `job` once for each payload, in one statement. */
export async function enqueueJobs<Payload>(database: Database, job: Job<Payload>, payloads: Payload[]): Promise<void> {
  const specs = JSON.stringify(payloads.map((payload) => ({ identifier: job.name, payload })));
  await sql`
    SELECT FROM graphile_worker.add_jobs(
      ARRAY(SELECT json_populate_recordset(NULL::graphile_worker.job_spec, ${specs}))
    )
  `.execute(database);
}
