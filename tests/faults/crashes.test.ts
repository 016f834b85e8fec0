import { createFakeDevice } from '@rental/mobile/testing/fake-device';
import { createEmail } from '@rental/server/testing/factories/accounts';
import { getTestServer } from '@rental/server/testing/test-server';
import { startRuntime } from '../../apps/mobile/src/data/runtime';
import { injectFaults } from './crashes/inject-faults.ts';
import { registerProfessional, registerRenter, runJourney, signInWithRetry } from './crashes/journey.ts';
import { createRetryingFetch } from './crashes/retrying-fetch.ts';
import { checkFileIntegrity, printCounts, queryRows, readPhoneRecords } from './inspection.ts';

const CLIENT_COUNT = 20;

const deployment = getTestServer();
// The devices keep the plain `fetch`, so that the phone's own code handles its failures.
const unusedDevices = Array.from({ length: CLIENT_COUNT }, createFakeDevice);
const clients = [];
const journeys = [];
let isInjectingFaults = true;

async function startClient(user) {
  const phone = await startRuntime(unusedDevices.pop());
  clients.push({ user, phone });
  await phone.session.start({ user, tokens: user.tokens });
  return user;
}

async function repeatJourney(verifier) {
  const [renter, professional] = await Promise.all([
    registerRenter().then(startClient),
    registerProfessional(verifier).then(startClient),
  ]);
  while (isInjectingFaults) {
    journeys.push(await runJourney({ renter, professional }));
  }
}

async function runClients() {
  const email = createEmail();
  await deployment.createVerifier(email);
  const verifier = await signInWithRetry(email);
  await Promise.all(Array.from({ length: CLIENT_COUNT / 2 }, () => repeatJourney(verifier)));
}

async function querySortedIds(statement) {
  return (await queryRows(statement)).map(({ id }) => id).sort();
}

beforeAll(async () => {
  const { fetchWithRetries, counts } = createRetryingFetch(deployment.fetch);
  deployment.fetch = fetchWithRetries;
  const faults = injectFaults().finally(() => (isInjectingFaults = false));
  const [faultCounts] = await Promise.all([faults, runClients()]);
  await deployment.runQueuedJobs();
  printCounts('Crashes', { ...faultCounts, ...counts, journeys: journeys.length });
});

afterAll(() => clients.forEach(({ phone }) => phone.stop()));

test('every pair of clients completes a journey', () => {
  expect(new Set(journeys.map(({ lease }) => lease.renterId)).size).toBe(CLIENT_COUNT / 2);
});

test('every acknowledged account exists once', async () => {
  const userIds = await querySortedIds(`SELECT id FROM "user" WHERE role <> 'verifier'`);

  expect(userIds).toEqual(clients.map(({ user }) => user.id).sort());
});

test.each([
  ['photo', 'SELECT id FROM photo', ({ listing }) => listing.photoIds],
  ['listing', "SELECT id FROM listing WHERE status = 'let'", ({ listing }) => listing.id],
  ['message', 'SELECT id FROM message WHERE event IS NULL', ({ messages }) => messages.map(({ id }) => id)],
  ['viewing', 'SELECT id FROM viewing', ({ viewing }) => viewing.id],
  ['application', "SELECT id FROM application WHERE status = 'leased'", ({ application }) => application.id],
  ['lease', "SELECT id FROM lease WHERE status = 'fully_signed'", ({ lease }) => lease.id],
  ['signature', 'SELECT lease_id AS id FROM lease_signature', ({ lease }) => [lease.id, lease.id]],
  ['condition report', 'SELECT id FROM condition_report', ({ report }) => report.id],
  ['receipt', 'SELECT payment_id AS id FROM receipt', ({ payment }) => payment.id],
  ['ledger entry', 'SELECT id FROM ledger_entry', ({ ledgerEntryId }) => ledgerEntryId],
  ['move-out', "SELECT id FROM tenancy WHERE move_out_date = '2027-06-30'", ({ tenancy }) => tenancy.id],
  ['deposit return', "SELECT id FROM deposit WHERE status = 'returned'", ({ tenancy }) => tenancy.id],
])('every acknowledged %s exists once', async (_name, statement, getExpectedIds) => {
  expect(await querySortedIds(statement)).toEqual(journeys.flatMap(getExpectedIds).sort());
});

test('every acknowledged upload has one Document', async () => {
  const expectedIds = [
    ...clients.flatMap(({ user }) => user.documentIds),
    ...journeys.map(({ receiptDocument }) => receiptDocument.id),
  ];

  expect(await querySortedIds('SELECT id FROM document WHERE counts_toward_quota')).toEqual(expectedIds.sort());
});

test('no thread shows an event twice', async () => {
  const statement =
    'SELECT event FROM message WHERE event IS NOT NULL GROUP BY conversation_id, event HAVING count(*) > 1';

  expect(await queryRows(statement)).toEqual([]);
});

test('every fully signed lease has one tenancy', async () => {
  const leaseIds = await querySortedIds('SELECT lease_id AS id FROM tenancy');

  expect(leaseIds).toEqual(journeys.map(({ lease }) => lease.id).sort());
});

test('every fully signed lease has one payment for each month until the move-out', async () => {
  const schedules = await queryRows(`
    SELECT array_agg(to_char(due_date, 'YYYY-MM') ORDER BY due_date) AS months
    FROM payment WHERE NOT is_cancelled GROUP BY lease_id`);

  expect(schedules).toEqual(journeys.map(() => ({ months: ['2027-02', '2027-03', '2027-04', '2027-05', '2027-06'] })));
});

test('each party has one PDF of every lease and condition report', async () => {
  const referencedDocuments = await queryRows(`
    SELECT renter_document_id AS id, renter_id AS owner_id FROM lease
    UNION ALL SELECT owner_document_id, owner_id FROM lease
    UNION ALL SELECT renter_document_id, renter_id FROM condition_report
    UNION ALL SELECT owner_document_id, owner_id FROM condition_report
    ORDER BY id`);

  const documents = await queryRows("SELECT id, owner_id FROM document WHERE mime = 'application/pdf' ORDER BY id");

  expect(documents).toEqual(referencedDocuments);
});

test('every Document and photo has its file', async () => {
  expect(await checkFileIntegrity()).toMatch(/^Files decrypted: [1-9]/);
});

test("each client's synced records equal the server's", async () => {
  const serverRecords = await deployment.queryReadableRecords(clients.map(({ user }) => user.id));

  await Promise.all(clients.map(({ phone }) => phone.sync.pull()));

  expect(await Promise.all(clients.map(({ phone }) => readPhoneRecords(phone)))).toEqual(serverRecords);
});
