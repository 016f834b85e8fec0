import { getTestServer } from '@rental/server/testing/test-server';
import { fetchOperations, sendInput } from './routes/operations.ts';
import { commandNames, createRouteScenario } from './routes/route-scenarios.ts';

/** The status of a repeat that cannot succeed, because the first request used up a code, a session or a record. */
const REFUSAL_STATUSES = {
  'accounts.signInWithCode': 400,
  'accounts.resetPassword': 400,
  'accounts.changePassword': 400,
  'accounts.signOut': 401,
  'accounts.signOutDevice': 401,
  'documents.delete': 404,
  'leases.deleteTemplate': 404,
  'listings.deleteDraft': 404,
  'privacy.deleteAccount': 401,
};

// Each request for a shared document returns its pages, so each one must show in the owner's log.
const repeatableNames = commandNames.filter((name) => name !== 'documents.openShared');
const deployment = getTestServer();
let operations;

beforeAll(async () => {
  await deployment.startProcess();
  operations = await fetchOperations();
});

async function querySettledRecords({ renter, professional }) {
  await deployment.runQueuedJobs();
  const recordsByUser = await deployment.queryReadableRecords([renter.id, professional.id]);
  return JSON.parse(JSON.stringify(recordsByUser, (key, value) => (key === 'updatedAt' ? undefined : value)));
}

test.each(repeatableNames)('%s changes nothing but updatedAt when it is repeated', async (routeName) => {
  const { parties, caller, input } = await createRouteScenario(routeName);
  const firstResponse = await sendInput(operations[routeName], caller, input);
  const expectedRecords = await querySettledRecords(parties);

  const secondResponse = await sendInput(operations[routeName], caller, input);

  expect([firstResponse.status, secondResponse.status]).toEqual([200, REFUSAL_STATUSES[routeName] ?? 200]);
  expect(await querySettledRecords(parties)).toEqual(expectedRecords);
});
