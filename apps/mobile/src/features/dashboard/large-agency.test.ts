import { createFakeDevice } from '@rental/mobile/testing/fake-device';
import { renderApp } from '@rental/mobile/testing/render-app';
import { startTestRuntime } from '@rental/mobile/testing/start-test-runtime';
import { createVerifiedProfessional } from '@rental/server/testing/factories/verifications';
import { LARGE_AGENCY_LISTING_COUNT, seedAgency } from '@rental/server/testing/seed-agency';
import { getTestServer } from '@rental/server/testing/test-server';
import { screen } from '@testing-library/react-native';

const SETUP_TIMEOUT_MS = 300_000;
const SECTION_TITLES = [
  'Waiting for your signature',
  'New applications',
  'Rent',
  'Arrears',
  'Open issues',
  'Recent messages',
];
let device, database, querySpy;

beforeAll(async () => {
  const { context, clock } = getTestServer();
  const professional = await createVerifiedProfessional();
  await seedAgency(context.pool, professional.id, LARGE_AGENCY_LISTING_COUNT, clock.now());
  device = createFakeDevice();
  (await startTestRuntime(device, professional)).stop();
  database = await device.openDatabase();
  querySpy = jest.spyOn(database, 'query');
}, SETUP_TIMEOUT_MS);

beforeEach(async () => {
  querySpy.mockClear();
  await renderApp({ device });
  for (const title of SECTION_TITLES) {
    await screen.findByText(title);
  }
  await screen.findAllByText('Could we arrange a viewing this week?');
});

/** Returns the SELECT statements on synced records since the app started. */
function getRecordReads() {
  return querySpy.mock.calls
    .map(([statement, parameters], index) => ({ statement, parameters, rows: querySpy.mock.results[index].value }))
    .filter(({ statement }) => /^\s*SELECT.*FROM record/s.test(statement));
}

test('the dashboard reads at most 100 rows', async () => {
  const rows = (await Promise.all(getRecordReads().map((read) => read.rows))).flat();

  expect(rows.length).toBeGreaterThan(0);
  expect(rows.length).toBeLessThanOrEqual(100);
});

test('each read that filters or orders by a field uses an index on fields, without a sort', async () => {
  const fieldReads = getRecordReads().filter(({ statement }) => statement.includes('->>'));

  expect(fieldReads.length).toBeGreaterThan(0);
  for (const { statement, parameters } of fieldReads) {
    const plan = await database.query(`EXPLAIN QUERY PLAN ${statement}`, parameters);
    const planText = plan.map(({ detail }) => detail).join();
    expect(`${planText}: ${statement}`).toMatch(/^SEARCH record USING (COVERING )?INDEX \w+_by_/);
    expect(`${planText}: ${statement}`).not.toContain('B-TREE FOR ORDER BY');
  }
});

test('the dashboard mounts at most 40 rows', () => {
  expect(screen.getAllByRole('button', { name: /Renter \d|No hot water/ }).length).toBeLessThanOrEqual(40);
});
