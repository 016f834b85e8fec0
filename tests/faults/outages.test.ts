import { once } from 'node:events';
import { rename, rm, writeFile } from 'node:fs/promises';
import { createFakeDevice } from '@rental/mobile/testing/fake-device';
import { startTestRuntime } from '@rental/mobile/testing/start-test-runtime';
import { createEmail, createRenter, requestCode } from '@rental/server/testing/factories/accounts';
import { createThreadScenario, sendMessage } from '@rental/server/testing/factories/conversations';
import { createDocument, downloadFile } from '@rental/server/testing/factories/documents';
import { createLeaseScenario, signLease } from '@rental/server/testing/factories/leases';
import { pullRecords } from '@rental/server/testing/pull-records';
import { getTestServer } from '@rental/server/testing/test-server';
import { waitUntil } from '@rental/server/testing/wait-until';
import { queryRows, readPhoneRecords } from './inspection.ts';

const deployment = getTestServer();
const { mailServer, pushService, mailer, fileDirectory } = deployment;
let server;

beforeAll(async () => {
  server = await deployment.startProcess();
});

afterEach(() => deployment.runQueuedJobs());

async function runWithState(service, state, action) {
  await service.setState(state);
  try {
    return await action();
  } finally {
    await service.setState('up');
  }
}

/** Holds the lock that `lockStatement` takes, which pauses a job at the statement that needs it. */
async function acquireLock(lockStatement) {
  const client = await deployment.context.pool.connect();
  await client.query(`BEGIN; ${lockStatement}`);
  return { release: () => client.release(true) };
}

function waitUntilRowExists(description, statement, values) {
  return waitUntil(description, async () => (await queryRows(statement, values)).length > 0);
}

function waitUntilJobFails(jobName) {
  const statement = 'SELECT FROM graphile_worker.jobs WHERE task_identifier = $1 AND last_error IS NOT NULL';
  return waitUntilRowExists(`${jobName} fails`, statement, [jobName]);
}

function waitUntilStatementBlocks(statementPattern) {
  const statement = `SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock' AND query ILIKE $1`;
  return waitUntilRowExists(`${statementPattern} waits for a lock`, statement, [statementPattern]);
}

/** The email about a message waits for a minute, in case its recipient reads the thread. */
function skipEmailDelay() {
  const statement = `SELECT FROM graphile_worker.reschedule_jobs(
    ARRAY(SELECT id FROM graphile_worker.jobs WHERE run_at > now() AND attempts = 0), run_at => now())`;
  return waitUntilRowExists('the email is queued', statement);
}

async function killAndRestartServer() {
  await server.stop('SIGKILL');
  server = await deployment.startProcess();
}

function getMessageMails({ email }) {
  return mailer.getMailsTo(email).filter(({ subject }) => subject === 'You have a new message');
}

async function createLeaseSignedByRenter() {
  const scenario = await createLeaseScenario();
  await signLease(scenario.renter, scenario.lease);
  return scenario;
}

/** Returns the first bytes of each lease in the user's Vault. */
async function downloadLeaseHeaders(user) {
  const documents = (await pullRecords(user, 'documents')).filter(({ category }) => category === 'lease');
  const urls = await Promise.all(documents.map(({ id }) => user.api.documents.getFileUrls({ id })));
  const files = await Promise.all(urls.map(({ originalUrl }) => downloadFile(originalUrl)));
  return files.map((file) => file.toString('latin1', 0, 5));
}

describe('SMTP', () => {
  test('a request for a code gets SERVICE_UNAVAILABLE during an outage', async () => {
    const request = runWithState(mailServer, 'down', () => requestCode(createEmail()));

    await expect(request).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
  });

  test('requests during an outage do not use up the limit of codes', async () => {
    const email = createEmail();

    await runWithState(mailServer, 'down', () =>
      Promise.allSettled(Array.from({ length: 5 }, () => requestCode(email))),
    );

    expect(await requestCode(email)).toMatch(/^\d{6}$/);
  });

  test('a notification is emailed once after an outage', async () => {
    const { renter, professional, thread } = await createThreadScenario();
    await deployment.runQueuedJobs();

    await runWithState(mailServer, 'down', async () => {
      await sendMessage(renter, thread);
      await skipEmailDelay();
      await waitUntilJobFails('send-notification-email');
    });
    await deployment.runQueuedJobs();

    expect(getMessageMails(professional)).toHaveLength(1);
  });

  test('a notification is emailed once after its process was killed while sending it', async () => {
    const { renter, professional, thread } = await createThreadScenario();
    await deployment.runQueuedJobs();

    await runWithState(mailServer, 'stalled', async () => {
      await sendMessage(renter, thread);
      await skipEmailDelay();
      await waitUntil('the email is being sent', () => mailServer.stalledRecipients.includes(professional.email));
      await killAndRestartServer();
    });
    await deployment.runQueuedJobs();

    expect(getMessageMails(professional)).toHaveLength(1);
  });
});

describe('push', () => {
  test('a notification is pushed once after an outage', async () => {
    const { renter, professional, thread } = await createThreadScenario();
    const token = 'ExponentPushToken[outage]';
    await professional.api.notifications.setPushToken({ token });
    await deployment.runQueuedJobs();

    await runWithState(pushService, 'down', async () => {
      await sendMessage(renter, thread);
      await waitUntilJobFails('send-pushes');
    });
    await deployment.runQueuedJobs();

    expect(pushService.getMessagesTo(token).filter(({ title }) => title === 'You have a new message')).toHaveLength(1);
  });
});

describe('the file store', () => {
  // Permissions do not stop root, so a regular file takes the path of the directory.
  const fileStore = {
    async setState(state) {
      if (state === 'down') {
        await rename(fileDirectory, `${fileDirectory}-offline`);
        await writeFile(fileDirectory, '');
      } else {
        await rm(fileDirectory);
        await rename(`${fileDirectory}-offline`, fileDirectory);
      }
    },
  };

  test('an upload gets SERVICE_UNAVAILABLE during an outage', async () => {
    const renter = await createRenter();

    await expect(runWithState(fileStore, 'down', () => createDocument(renter))).rejects.toThrow('SERVICE_UNAVAILABLE');
  });

  test('a download gets SERVICE_UNAVAILABLE during an outage', async () => {
    const renter = await createRenter();
    const { originalUrl } = await renter.api.documents.getFileUrls(await createDocument(renter));

    await expect(runWithState(fileStore, 'down', () => downloadFile(originalUrl))).rejects.toThrow(
      'SERVICE_UNAVAILABLE',
    );
  });

  test('a lease that is signed during an outage gets its PDFs afterwards', async () => {
    const { renter, professional, lease } = await createLeaseSignedByRenter();

    await runWithState(fileStore, 'down', async () => {
      await signLease(professional, lease);
      await waitUntilJobFails('store-lease-pdf');
    });
    await deployment.runQueuedJobs();

    expect(await Promise.all([renter, professional].map(downloadLeaseHeaders))).toEqual([['%PDF-'], ['%PDF-']]);
  });
});

describe('the job queue', () => {
  async function signAndPauseFiling(professional, lease) {
    const documentLock = await acquireLock('LOCK TABLE document IN SHARE MODE');
    await signLease(professional, lease);
    await waitUntilStatementBlocks('insert into "document"%');
    return documentLock;
  }

  test('a lease gets its PDFs after the process that was filing them is killed', async () => {
    const { renter, professional, lease } = await createLeaseSignedByRenter();
    const documentLock = await signAndPauseFiling(professional, lease);

    await killAndRestartServer();
    documentLock.release();
    await deployment.runQueuedJobs();

    expect(await Promise.all([renter, professional].map(downloadLeaseHeaders))).toEqual([['%PDF-'], ['%PDF-']]);
  });

  test("a process keeps running after it loses the connection that stores a job's result", async () => {
    const { professional, lease } = await createLeaseSignedByRenter();
    const completionPattern = 'delete from%_private_jobs%';
    const documentLock = await signAndPauseFiling(professional, lease);
    const jobLock = await acquireLock('SELECT FROM graphile_worker._private_jobs FOR UPDATE');
    documentLock.release();
    await waitUntilStatementBlocks(completionPattern);

    await deployment.cutConnections(completionPattern);
    jobLock.release();
    await Promise.race([deployment.runQueuedJobs(), once(server.child, 'exit')]);

    expect(server.child.exitCode).toBeNull();
  });

  test('jobs resume after the connections that store the results of two jobs are cut', async () => {
    const [first, second] = [await createLeaseSignedByRenter(), await createLeaseSignedByRenter()];
    const completionPattern = 'delete from%_private_jobs%';
    const documentLock = await signAndPauseFiling(first.professional, first.lease);
    await signLease(second.professional, second.lease);
    await waitUntilRowExists(
      'both jobs run',
      `SELECT FROM graphile_worker.jobs WHERE task_identifier = 'store-lease-pdf' HAVING count(locked_at) = 2`,
    );
    const jobLock = await acquireLock('SELECT FROM graphile_worker._private_jobs FOR UPDATE');
    documentLock.release();
    await waitUntilStatementBlocks(completionPattern);

    await deployment.cutConnections(completionPattern);
    jobLock.release();

    await expect(deployment.runQueuedJobs()).resolves.toBeUndefined();
  });
});

describe('live updates', () => {
  async function waitUntilPhoneHasMessage(phone, { id }) {
    await waitUntil('the phone has the message', async () => `messages/${id}` in (await readPhoneRecords(phone)));
  }

  test('resume on the open socket after the LISTEN connection is cut', async () => {
    const { renter, professional, thread } = await createThreadScenario();
    const device = createFakeDevice();
    const createWebSocket = jest.spyOn(device.network, 'createWebSocket');
    const phone = await startTestRuntime(device, professional);
    await waitUntilPhoneHasMessage(phone, await sendMessage(renter, thread));

    await waitUntil('the LISTEN connection is cut', () => deployment.cutConnections('LISTEN sync_change'));
    // The first message can be sent before the connection is back. The second one needs the new connection.
    await waitUntilPhoneHasMessage(phone, await sendMessage(renter, thread));
    await waitUntilPhoneHasMessage(phone, await sendMessage(renter, thread));

    expect(createWebSocket).toHaveBeenCalledTimes(1);
  });
});
