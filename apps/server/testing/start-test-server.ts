import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runOnce } from 'graphile-worker';
import sharp from 'sharp';
import { createLocalApp } from '../dev/local-app.ts';
import { createDatabaseIfMissing, dropDatabasesWithPrefix, getDatabaseUrl } from '../dev/local-database.ts';
import { closeApp } from '../src/app.ts';
import type { AppContext } from '../src/infrastructure/context.ts';
import { createTaskList } from '../src/infrastructure/jobs.ts';
import { createJobLogger } from '../src/infrastructure/logger.ts';
import { jobs } from '../src/jobs.ts';
import { createVerifier } from '../src/modules/accounts/create-verifier.ts';
import { createFakeClock, type FakeClock } from './fake-clock.ts';
import { createFakeMailer, type FakeMailer } from './fake-mailer.ts';
import { createFakePushSender, type FakePushSender } from './fake-push-sender.ts';
import { createProductionVariables, startProductionProcess, TEST_PUBLIC_URL } from './production-process.ts';
import { queryReadableRecords, type RecordsByKey } from './query-readable-records.ts';
import { waitUntil } from './wait-until.ts';

export interface TestServer {
  url: string;
  databaseUrl: string;
  fileDirectory: string;
  context: AppContext;
  clock: FakeClock;
  mailer: FakeMailer;
  pushSender: FakePushSender;
  /** Node's own implementations. The phone presets replace these globals with stubs. */
  fetch: typeof fetch;
  WebSocket: typeof WebSocket;
  /** The server's instance. A native addon cannot be loaded again in each Jest sandbox. */
  sharp: typeof sharp;
  createProductionVariables(): Promise<Record<string, string>>;
  startProductionProcess: typeof startProductionProcess;
  createVerifier(email: string): Promise<unknown>;
  queryReadableRecords(userIds: string[]): Promise<RecordsByKey[]>;
  /** Runs every queued job, delayed ones too, until none is left. Throws if one fails. Jobs run at no other time. */
  runQueuedJobs(): Promise<void>;
  /** Runs a job as its schedule would, and then the jobs that it queued. */
  runScheduledJob(jobName: string): Promise<void>;
  stop(): Promise<void>;
}

async function runQueuedJobs(context: AppContext): Promise<void> {
  const { pool, logger } = context;
  const { rows } = await pool.query(
    'SELECT id FROM graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())',
  );
  if (rows.length === 0) {
    return;
  }
  const taskList = createTaskList(context, jobs);
  await runOnce({ pgPool: pool, taskList, logger: createJobLogger(logger), noHandleSignals: true });
  // `runOnce` resolves before the result of its last job is stored.
  await waitUntil('no job is locked', async () => {
    const { rowCount } = await pool.query('SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL');
    return rowCount === 0;
  });
  const failedJobs = await pool.query(
    'SELECT task_identifier, last_error FROM graphile_worker.jobs WHERE attempts > 0',
  );
  if (failedJobs.rows.length > 0) {
    throw new Error(`Jobs failed: ${JSON.stringify(failedJobs.rows)}`);
  }
  await runQueuedJobs(context);
}

async function runScheduledJob(context: AppContext, jobName: string): Promise<void> {
  const job = jobs.find(({ name, schedule }) => name === jobName && schedule);
  if (!job) {
    throw new Error(`jobName must name a scheduled job, received ${jobName}`);
  }
  await job.run(context, undefined);
  await runQueuedJobs(context);
}

export async function startTestServer(): Promise<TestServer> {
  const templateName = process.env.TEST_TEMPLATE_DATABASE;
  const databaseName = `${templateName}_${randomBytes(6).toString('hex')}`;
  await createDatabaseIfMissing(databaseName, templateName);
  const options = {
    databaseUrl: getDatabaseUrl(databaseName),
    fileDirectory: await mkdtemp(join(tmpdir(), 'rental-files-')),
    clock: createFakeClock(),
    mailer: createFakeMailer(),
    pushSender: createFakePushSender(),
  };
  const app = createLocalApp({ ...options, publicUrl: TEST_PUBLIC_URL });
  const { context } = app;

  return {
    ...options,
    url: await app.server.listen({ host: '127.0.0.1', port: 0 }),
    context,
    fetch,
    WebSocket,
    sharp,
    createProductionVariables: () => createProductionVariables(options.databaseUrl, options.fileDirectory),
    startProductionProcess,
    createVerifier: (email) => createVerifier(context, { email, displayName: 'Vera Novak' }),
    queryReadableRecords: (userIds) => queryReadableRecords(context, userIds),
    runQueuedJobs: () => runQueuedJobs(context),
    runScheduledJob: (jobName) => runScheduledJob(context, jobName),
    async stop() {
      app.server.server.closeAllConnections();
      await closeApp(app);
      await rm(options.fileDirectory, { recursive: true });
      await dropDatabasesWithPrefix(databaseName);
    },
  };
}
