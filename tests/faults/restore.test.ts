import { execFile } from 'node:child_process';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { getPhotoPath } from '@rental/contract';
import { PHOTO_SIZES } from '@rental/domain/listings';
import { createFakeDevice } from '@rental/mobile/testing/fake-device';
import { queueMessage, startTestRuntime } from '@rental/mobile/testing/start-test-runtime';
import { signIn } from '@rental/server/testing/factories/accounts';
import { createThreadScenario, sendMessage } from '@rental/server/testing/factories/conversations';
import { createDocument, downloadFile } from '@rental/server/testing/factories/documents';
import { createPhoto } from '@rental/server/testing/factories/listings';
import { createTenancy } from '@rental/server/testing/factories/tenancies';
import { pullRecords } from '@rental/server/testing/pull-records';
import { getTestServer } from '@rental/server/testing/test-server';
import { waitUntil } from '@rental/server/testing/wait-until';
import { PROJECT_DIRECTORY, readPhoneRecords } from './inspection.ts';

const deployment = getTestServer();
const restoredDatabaseName = `${deployment.databaseName}_restored`;
let tenant, photoPath, expectedFiles, signedInClient, refreshedClient;

/** Returns the two scripts of docs/operations.md, with this test's directory and database name. */
async function readDocumentedScripts() {
  const manual = await readFile(join(PROJECT_DIRECTORY, 'docs/operations.md'), 'utf8');
  const section = manual.split(/^## /m).find((text) => text.startsWith('Back up and restore'));
  const [backupScript, restoreScript] = [...section.matchAll(/```sh\n(.*?)```/gs)].map(([, script]) =>
    script
      .replaceAll('backup/', `'${deployment.directory}'/backup/`)
      .replaceAll('rental_restored', restoredDatabaseName)
      .replace(/^npm start$/m, ''),
  );
  return { backupScript, restoreScript };
}

async function runScript(script) {
  const { hostname, port, username, password } = new URL(deployment.variables.DATABASE_URL);
  const env = {
    ...deployment.variables,
    PATH: process.env.PATH,
    PGHOST: hostname,
    PGPORT: port,
    PGUSER: decodeURIComponent(username),
    PGPASSWORD: decodeURIComponent(password),
    npm_config_update_notifier: 'false',
    // These override a developer's .env, which `npm run cli` reads.
    FILE_STORE: 'disk',
    SENTRY_DSN: '',
  };
  await promisify(execFile)('sh', ['-ec', script], { cwd: PROJECT_DIRECTORY, env });
}

async function downloadFiles() {
  const documentIds = (await pullRecords(tenant, 'documents')).map(({ id }) => id).sort();
  const urls = await Promise.all(documentIds.map((id) => tenant.api.documents.getFileUrls({ id })));
  return Promise.all([photoPath, ...urls.map(({ originalUrl }) => originalUrl)].map(downloadFile));
}

async function createClient(professional) {
  const scenario = await createThreadScenario({ professional });
  await sendMessage(scenario.renter, scenario.thread, { text: 'Before the backup' });
  return { ...scenario, device: createFakeDevice() };
}

/** Leaves the device offline, with a message that the backup lacks and another one in its outbox. */
async function advancePhone({ device, renter, thread }, { shouldRefreshTokens }) {
  await sendMessage(renter, thread, { text: 'After the backup' });
  const phone = await startTestRuntime(device, renter);
  if (shouldRefreshTokens) {
    await phone.session.replaceTokens(await phone.api.accounts.refreshSession(renter.tokens));
  }
  device.network.setState('offline');
  await queueMessage(phone, thread, 'From the outbox');
  phone.stop();
}

function reconnectPhone({ device }) {
  device.network.setState('online');
  return startTestRuntime(device);
}

async function readTextsAfterOutboxEmpties(phone) {
  await waitUntil('the outbox is empty', () => phone.outbox.store.getState().messages.length === 0);
  return Object.entries(await readPhoneRecords(phone))
    .flatMap(([key, record]) => (key.startsWith('messages/') ? [record] : []))
    .sort((left, right) => left.sequence - right.sequence)
    .map(({ text }) => text);
}

beforeAll(async () => {
  const { backupScript, restoreScript } = await readDocumentedScripts();
  const server = await deployment.startProcess();
  const { renter, professional } = await createTenancy();
  tenant = renter;
  photoPath = getPhotoPath(await createPhoto(professional), PHOTO_SIZES[0]);
  signedInClient = await createClient(professional);
  refreshedClient = await createClient(professional);
  await deployment.runQueuedJobs();
  expectedFiles = await downloadFiles();

  await runScript(backupScript);

  await createDocument(tenant);
  await advancePhone(signedInClient, { shouldRefreshTokens: false });
  await advancePhone(refreshedClient, { shouldRefreshTokens: true });
  await server.stop();
  await rm(deployment.fileDirectory, { recursive: true });

  deployment.variables.DATABASE_URL = deployment.variables.DATABASE_URL.replace(
    deployment.databaseName,
    restoredDatabaseName,
  );
  await runScript(restoreScript);
  await deployment.startProcess();
});

test('a photo, two documents and the sealed lease open as they were at the backup', async () => {
  const files = await downloadFiles();

  expect(files.map((file, index) => file.equals(expectedFiles[index]))).toEqual([true, true, true, true]);
});

test('a phone that was ahead resynchronizes and sends its outbox', async () => {
  const { professional, thread } = signedInClient;
  // These take the server's version past the phone's cursor, so that only the new epoch reveals the restore.
  const laterTexts = Array(3).fill('After the restore');
  for (const text of laterTexts) {
    await sendMessage(professional, thread, { text });
  }

  const phone = await reconnectPhone(signedInClient);

  expect(await readTextsAfterOutboxEmpties(phone)).toEqual(['Before the backup', ...laterTexts, 'From the outbox']);
});

test('a phone whose tokens are newer than the backup sends its outbox after the next sign-in', async () => {
  const phone = await reconnectPhone(refreshedClient);
  await waitUntil('the phone is signed out', () => phone.session.store.getState().credentials === null);

  const user = await signIn(refreshedClient.renter.email);
  await phone.session.start({ user, tokens: user.tokens });

  expect(await readTextsAfterOutboxEmpties(phone)).toEqual(['Before the backup', 'From the outbox']);
});
