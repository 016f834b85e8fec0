import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { createRenter } from '@rental/server/testing/factories/accounts';
import { createLeaseScenario, signLease } from '@rental/server/testing/factories/leases';
import {
  connectUser,
  runEntry,
  startProcess,
  stopProcesses,
  waitUntil,
} from '@rental/server/testing/factories/processes';
import { getTestServer } from '@rental/server/testing/test-server';
import { waitUntil } from '../testing/wait-until.ts';

afterEach(stopProcesses);

async function addJob(delay = '0') {
  const { rows } = await getTestServer().context.pool.query(
    "SELECT id FROM graphile_worker.add_job('delete-files', $1, run_at => now() + $2::interval)",
    [{ store: 'publicFiles', keys: [] }, delay],
  );
  return rows[0].id;
}

async function addLockedJob(runnerId) {
  const jobId = await addJob('1 hour');
  await getTestServer().context.pool.query(
    `UPDATE graphile_worker._private_jobs SET locked_by = $2, locked_at = now() - interval '1 minute', run_at = now()
     WHERE id = $1`,
    [jobId, runnerId],
  );
  return jobId;
}

async function isJobDone(jobId) {
  const result = await getTestServer().context.pool.query('SELECT FROM graphile_worker.jobs WHERE id = $1', [jobId]);
  return result.rowCount === 0;
}

/** Starts a worker process, and returns the id with which its runner locks jobs. */
async function startRunner() {
  const { pool } = getTestServer().context;
  const findRunners = () =>
    pool.query("SELECT * FROM pg_stat_activity WHERE datname = current_database() AND application_name <> ''");
  await startProcess({ PROCESS_ROLE: 'worker' });
  await waitUntil('the runner has named its connection', async () => (await findRunners()).rowCount === 1);
  return (await findRunners()).rows[0].application_name;
}

function cutBlockedJobFetches() {
  return getTestServer().context.pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE '%skip locked%'`,
  );
}

describe('a failed start', () => {
  test.each(['DATABASE_URL', 'FILE_DIRECTORY', 'PUBLIC_URL'])('names the missing variable %s', async (name) => {
    expect(await runEntry('main.ts', [], { [name]: '' })).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(`\n${name} must be`),
    });
  });

  test('does not print an invalid secret', async () => {
    const { stderr } = await runEntry('main.ts', [], { FILE_ENCRYPTION_KEYS: 'c0ffee' });

    expect(stderr).toMatch(/\nFILE_ENCRYPTION_KEYS must be keys of 64 hexadecimal digits, separated by commas\n$/);
  });

  test.each([
    ['Opening the seal certificate', () => ({ SEAL_CERTIFICATE_PASSWORD: 'wrong' })],
    [
      'Connecting to DATABASE_URL failed',
      () => ({ DATABASE_URL: `postgres:///a?host=${getTestServer().fileDirectory}` }),
    ],
    ['address already in use', () => ({ PORT: new URL(getTestServer().url).port })],
  ])('prints one line: %s', async (expectedText, getVariables) => {
    const { exitCode, stderr } = await runEntry('main.ts', [], getVariables());

    expect(exitCode).toBe(1);
    expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(expectedText)]);
  });
});

test('SIGTERM lets a running upload finish before the process exits', async () => {
  const server = await startProcess();
  const { api } = await connectUser(await createRenter(), server);
  const { url } = await api.documents.createUpload({ id: randomUUID() });
  const headers = { 'content-type': 'image/jpeg', expect: '100-continue' };
  const upload = request(server.url + url, { method: 'PUT', headers });
  await once(upload, 'continue');

  const stopping = server.stop('SIGTERM');
  await waitUntil('the server is draining', () => server.logLines.some((line) => line.includes('Draining')));
  const [response] = await once(upload.end('content'), 'response');
  await stopping;

  expect({ status: response.statusCode, exitCode: server.child.exitCode }).toEqual({ status: 204, exitCode: 0 });
});

describe('a worker process', () => {
  test('serves no API', async () => {
    const { url } = await startProcess({ PROCESS_ROLE: 'worker' });

    expect((await fetch(`${url}/openapi.json`)).status).toBe(404);
  });

  test('runs the job that an API process leaves queued', async () => {
    const jobId = await addJob();
    await (await startProcess({ PROCESS_ROLE: 'api' })).stop();
    expect(await isJobDone(jobId)).toBe(false);

    await startProcess({ PROCESS_ROLE: 'worker' });

    await expect(waitUntil('the job is done', () => isJobDone(jobId))).resolves.toBeUndefined();
  });

  test('unlocks the job of a killed runner, but not that of a live one', async () => {
    const liveJobId = await addLockedJob(await startRunner());
    const orphanedJobId = await addLockedJob('killed-runner');

    await waitUntil('the job is done', () => isJobDone(orphanedJobId));

    expect(await isJobDone(liveJobId)).toBe(false);
  });

  test('unlocks its own job after it loses the connection that fetches one', async () => {
    const jobId = await addLockedJob(await startRunner());
    const client = await getTestServer().context.pool.connect();
    await client.query('BEGIN; LOCK TABLE graphile_worker._private_jobs');

    await waitUntil('a fetch is cut', async () => (await cutBlockedJobFetches()).rowCount > 0);
    client.release(true);

    await expect(waitUntil('the job is done', () => isJobDone(jobId))).resolves.toBeUndefined();
  });
});

test.each([
  ['', '127.0.0.1'],
  ['loopback', '203.0.113.9'],
])('with TRUSTED_PROXIES=%s, a forged X-Forwarded-For gives a signature the address %s', async (proxies, expected) => {
  const { renter, lease } = await createLeaseScenario();
  const server = await startProcess({ PROCESS_ROLE: 'api', TRUSTED_PROXIES: proxies });
  // The client wrote the first address, and a proxy would have appended the second.
  const headers = { 'x-forwarded-for': '198.51.100.7, 203.0.113.9' };

  await signLease(await connectUser(renter, server, headers), lease);

  const { rows } = await getTestServer().context.pool.query(
    'SELECT ip_address FROM lease_signature WHERE lease_id = $1',
    [lease.id],
  );
  expect(rows).toEqual([{ ip_address: expected }]);
});
