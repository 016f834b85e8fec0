import { fetchPath } from '@rental/server/testing/factories/documents';
import { pullRecords } from '@rental/server/testing/pull-records';
import { getTestServer } from '@rental/server/testing/test-server';
import { printCounts } from './inspection.ts';
import { listMutations } from './routes/mutations.ts';
import { fetchOperations, sendInput } from './routes/operations.ts';
import { createRouteScenario, routeNames } from './routes/route-scenarios.ts';

const deployment = getTestServer();
const counts = { routes: routeNames.length, inputs: 0, acceptedInputs: 0 };
const users = new Set();
let operations;

beforeAll(async () => {
  await deployment.startProcess();
  operations = await fetchOperations();
});

afterAll(() => printCounts('Inputs', counts));

test.each(routeNames)('%s fails on no generated or malformed input', async (routeName) => {
  const operation = operations[routeName];
  const failures = [];
  const { caller, input } = await createRouteScenario(routeName);
  // Shows that the mutations start from an input that reaches the use case.
  expect((await sendInput(operation, caller, input)).status).toBe(200);
  let scenario;

  for (const { description, apply } of await listMutations(operation.schema)) {
    scenario ??= await createRouteScenario(routeName);
    users.add(scenario.parties.renter).add(scenario.parties.professional);
    const { ok, status } = await sendInput(operation, scenario.caller, apply(scenario.input));
    counts.inputs += 1;
    counts.acceptedInputs += Number(ok);
    if (status >= 500) {
      failures.push(
        `input${description} got status ${status}. Latest log line: ${deployment.logLines.at(-1)?.slice(0, 500)}`,
      );
    }
    // After an accepted POST or DELETE, or at a rate limit, the same records would no longer reach the use case.
    if ((ok && ['POST', 'DELETE'].includes(operation.method)) || status === 429) {
      scenario = undefined;
    }
  }

  expect(failures).toEqual([]);
});

test.each([
  ['null', 'null'],
  ['a huge number', '1e999'],
  ['400,000 nested arrays', '['.repeat(400_000) + ']'.repeat(400_000)],
  ['a __proto__ key', '{"__proto__":{"a":1}}'],
  ['invalid UTF-8', Buffer.from('{"a":"\xff"}', 'latin1')],
])('a body of %s is refused', async (_description, body) => {
  const response = await fetchPath('/api/email-codes', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });

  expect(await response.json()).toMatchObject({ code: 'BAD_REQUEST' });
});

test.each([
  '/listings/*',
  '/files/photos/*/*.webp',
  '/files/documents/*/pages/*',
  '/files/viewers/*/documents/*/pages/*',
  '/files/statements/*/*/pdf',
  '/files/listing-exports/*',
  '/files/account-exports/*',
])('%s refuses malformed parameters', async (path) => {
  for (const value of ['%00', '%ED%A0%80', '%', '1e999', '9'.repeat(64)]) {
    const { status } = await fetchPath(`${path}?expires=*&signature=*`.replaceAll('*', value));

    expect(`${value}: ${status}`).toMatch(/: 4\d\d$/);
  }
});

describe('afterwards', () => {
  test('every job that an accepted input queued completes', async () => {
    await expect(deployment.runQueuedJobs()).resolves.toBeUndefined();
  });

  test('every user who is still signed in can sync', async () => {
    const errorCodes = [];

    for (const user of users) {
      await pullRecords(user, 'users').catch((error) => errorCodes.push(error.code));
    }

    expect(errorCodes.filter((code) => code !== 'UNAUTHORIZED')).toEqual([]);
  });
});
