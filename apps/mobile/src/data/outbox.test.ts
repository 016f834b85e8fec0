import { DAY_MS, MINUTE_MS } from '@rental/domain/values';
import { createFakeDevice } from '@rental/mobile/testing/fake-device';
import { queueMessage, startTestRuntime } from '@rental/mobile/testing/start-test-runtime';
import { createRenter, signIn } from '@rental/server/testing/factories/accounts';
import { createThreadScenario, sendMessage } from '@rental/server/testing/factories/conversations';
import { pullRecords } from '@rental/server/testing/pull-records';
import { getTestServer } from '@rental/server/testing/test-server';
import { waitFor } from '@testing-library/react-native';
import * as fc from 'fast-check';

jest.setTimeout(300_000);

const { clock } = getTestServer();
let renter, professional, thread, device, runtime;

beforeEach(async () => {
  ({ renter, professional, thread } = await createThreadScenario());
  device = createFakeDevice();
  runtime = await startTestRuntime(device, renter);
});

function getOutboxMessages() {
  return runtime.outbox.store.getState().messages;
}

function waitUntilOutboxIsEmpty() {
  return waitFor(() => expect(getOutboxMessages().length).toBe(0));
}

async function pullReceivedTexts() {
  const messages = await pullRecords(await signIn(professional.email), 'messages');
  return messages.sort((left, right) => left.sequence - right.sequence).map(({ text }) => text);
}

async function queueOfflineMessage(text) {
  device.network.setState('offline');
  await queueMessage(runtime, thread, text);
}

async function refuseRefresh() {
  clock.advance(91 * DAY_MS);
  device.network.setState('online');
  await waitFor(() => expect(runtime.session.store.getState().credentials).toBeNull());
}

test('500 messages each arrive once and in order through lost responses, outages and restarts', async () => {
  const texts = Array.from({ length: 500 }, (_, index) => `Message ${index}`);
  const faultArbitrary = fc.constantFrom(...Array(7).fill('none'), 'lost_request', 'lost_response', 'restart');
  const faults = await fc.sample(faultArbitrary, { seed: 3, numRuns: 600 });
  let isKilled = false;

  device.network.intercept('/messages', async (sendRequest) => {
    const fault = faults.pop() ?? 'none';
    // One request a second stays below the sender's limit.
    clock.advance(1000);
    if (fault === 'none') {
      return sendRequest();
    }
    if (fault === 'restart') {
      // The killed app's request races the retry after the restart.
      void Promise.allSettled([sendRequest()]);
      runtime.stop();
      isKilled = true;
      throw new TypeError('The app was killed');
    }
    if (fault === 'lost_response') {
      await sendRequest();
    }
    device.network.setState('offline');
    setTimeout(() => device.network.setState('online'));
    throw new TypeError('Network request failed');
  });

  const unqueuedTexts = [...texts];
  while (unqueuedTexts.length > 0 || getOutboxMessages().length > 0) {
    if (isKilled) {
      isKilled = false;
      runtime = await startTestRuntime(device);
    }
    for (const text of unqueuedTexts.splice(0, 10 - getOutboxMessages().length)) {
      await queueMessage(runtime, thread, text);
    }
    await new Promise((resolve) => setTimeout(resolve, 5));
  }

  expect(faults).toEqual([]);
  expect(await pullReceivedTexts()).toEqual(texts);
});

test.each([
  ["a captive portal's page", { status: 200, type: 'text/html', body: '<h1>Log in to Wi-Fi</h1>' }],
  ["a proxy's error", { status: 502, type: 'text/plain', body: 'Bad gateway' }],
  ["a proxy's refusal", { status: 403, type: 'application/json', body: '{"error":"Blocked"}' }],
])('a message is sent again after %s', async (_description, { status, type, body }) => {
  const interceptor = jest.fn((sendRequest) => sendRequest());
  interceptor.mockResolvedValueOnce(new Response(body, { status, headers: { 'content-type': type } }));
  device.network.intercept('/messages', interceptor);

  await queueMessage(runtime, thread, 'Hello');
  await waitUntilOutboxIsEmpty();

  expect(await pullReceivedTexts()).toEqual(['Hello']);
});

test("a message past the sender's limit waits for the next minute", async () => {
  await Promise.all(Array.from({ length: 120 }, () => sendMessage(renter, thread)));
  const statuses = [];
  device.network.intercept('/messages', async (sendRequest) => {
    const response = await sendRequest();
    statuses.push(response.status);
    clock.advance(MINUTE_MS);
    return response;
  });

  await queueMessage(runtime, thread, 'Hello');
  await waitUntilOutboxIsEmpty();

  expect(statuses).toEqual([429, 200]);
});

test('a refused message keeps its text without blocking the next one', async () => {
  await queueMessage(runtime, { ...thread, listingId: device.createId() }, 'To a missing listing');
  await queueMessage(runtime, thread, 'Hello');

  await waitFor(() =>
    expect(getOutboxMessages()).toMatchObject([{ text: 'To a missing listing', errorCode: 'NOT_FOUND' }]),
  );
  expect(await pullReceivedTexts()).toEqual(['Hello']);
});

test('after a refused refresh, a message waits for the same account', async () => {
  await queueOfflineMessage('Hello');
  await refuseRefresh();

  const user = await signIn(renter.email);
  await runtime.session.start({ user, tokens: user.tokens });
  await waitUntilOutboxIsEmpty();

  expect(await pullReceivedTexts()).toEqual(['Hello']);
});

test('a change of account erases the outbox', async () => {
  await queueOfflineMessage('Hello');
  await refuseRefresh();

  const user = await createRenter();
  await runtime.session.start({ user, tokens: user.tokens });

  expect(await runtime.localDatabase.query('SELECT * FROM outbox')).toEqual([]);
});

test('sign-out erases the outbox', async () => {
  await queueOfflineMessage('Hello');

  await runtime.session.end('signed_out');

  expect(await runtime.localDatabase.query('SELECT * FROM outbox')).toEqual([]);
});
