import { DAY_MS, HOUR_MS } from '@rental/domain/values';
import { createFakeDevice } from '@rental/mobile/testing/fake-device';
import { startTestRuntime } from '@rental/mobile/testing/start-test-runtime';
import { createUnverifiedProfessional, signIn } from '@rental/server/testing/factories/accounts';
import { createDraftListing } from '@rental/server/testing/factories/listings';
import { getTestServer } from '@rental/server/testing/test-server';
import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { isOnline, NetworkError } from './connection';
import { reloadQueries } from './query-keys';
import { applyChanges, countRecords, queryRecords } from './records';

const { clock, context } = getTestServer();
let user, device, runtime, createWebSocket;

beforeEach(async () => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
  user = await createUnverifiedProfessional();
  device = createFakeDevice();
  createWebSocket = jest.spyOn(device.network, 'createWebSocket');
  runtime = await startTestRuntime(device, user);
});

function setAppState(state) {
  AppState.currentState = state;
  AppState.addEventListener.mock.calls.forEach(([, onChange]) => onChange(state));
}

function getSessionState() {
  return runtime.session.store.getState();
}

function waitForListingCount(expectedCount) {
  return waitFor(async () => expect(await countRecords(runtime.localDatabase, 'listings', {})).toBe(expectedCount));
}

/** Holds back the next response from `path`. Resolves, once it has arrived, to a function that releases it. */
function holdNextResponse(path) {
  return new Promise((resolveWithRelease) => {
    const removeInterceptor = device.network.intercept(path, async (sendRequest) => {
      removeInterceptor();
      const response = await sendRequest();
      await new Promise(resolveWithRelease);
      return response;
    });
  });
}

async function signInAgain() {
  await runtime.session.end('signed_out');
  await runtime.session.start({ user, tokens: (await signIn(user.email)).tokens });
}

describe('sessions', () => {
  test('concurrent requests with an expired token share one refresh', async () => {
    const interceptor = jest.fn((sendRequest) => sendRequest());
    device.network.intercept('/sessions/refresh', interceptor);
    clock.advance(HOUR_MS);

    await Promise.all(Array.from({ length: 5 }, () => runtime.api.sync.pull({})));

    expect(interceptor).toHaveBeenCalledTimes(1);
  });

  test('a refresh that cannot complete keeps the records under an expired session', async () => {
    device.network.intercept('/sessions/refresh', () => Promise.reject(new TypeError('Network request failed')));
    clock.advance(HOUR_MS);

    await runtime.sync.pull();

    expect(getSessionState().isExpired).toBe(true);
    expect(await countRecords(runtime.localDatabase, 'users', {})).toBe(1);
  });

  test('a session recovers from a lost refresh response', async () => {
    const removeInterceptor = device.network.intercept('/sessions/refresh', async (sendRequest) => {
      removeInterceptor();
      await sendRequest();
      throw new TypeError('Network request failed');
    });
    clock.advance(HOUR_MS);
    await runtime.sync.pull();

    expect(await runtime.sync.pull()).toBe(true);
    expect(getSessionState().isExpired).toBe(false);
  });

  test('a refused refresh erases the records', async () => {
    clock.advance(91 * DAY_MS);

    await runtime.sync.pull();

    expect(await runtime.localDatabase.query('SELECT * FROM record')).toEqual([]);
  });

  test("the late refusal of an earlier session's refresh does not end the new session", async () => {
    const heldResponse = holdNextResponse('/sessions/refresh');
    await user.api.accounts.signOut();
    const pull = runtime.sync.pull();
    const releaseResponse = await heldResponse;
    await signInAgain();

    releaseResponse();
    await pull;

    expect(getSessionState()).toMatchObject({ credentials: { user: { id: user.id } }, isExpired: false });
  });

  test("an earlier session's late page does not replace the first sync of the new session", async () => {
    const heldResponse = holdNextResponse('/sync/changes');
    void runtime.sync.pull();
    const releaseResponse = await heldResponse;
    await signInAgain();

    releaseResponse();
    await runtime.sync.pull();

    expect(await countRecords(runtime.localDatabase, 'users', {})).toBe(1);
  });

  test('the end of a session invalidates the push token', async () => {
    await runtime.session.end('signed_out');

    expect(device.push.unregister).toHaveBeenCalled();
  });
});

describe('the connection', () => {
  test('a network that reaches no server counts as offline', async () => {
    device.network.setState('unreachable');

    await runtime.sync.pull();

    expect(isOnline(runtime.connection.getState())).toBe(false);
  });

  test('a device that wrongly reports no network goes online again', async () => {
    runtime.connection.setState({ hasNetwork: false });

    await waitFor(() => expect(isOnline(runtime.connection.getState())).toBe(true));
  });

  test('a network failure leaves the session as it is', async () => {
    device.network.setState('unreachable');
    await runtime.sync.pull();
    clock.advance(HOUR_MS);

    await runtime.sync.pull();

    expect(getSessionState()).toMatchObject({ credentials: { tokens: user.tokens }, isExpired: false });
  });

  test('a request without a response fails after 30 seconds', async () => {
    runtime.stop();
    await runtime.sync.pull();
    device.network.setState('unresponsive');
    jest.useFakeTimers();

    const request = runtime.api.sync.pull({}).catch((error) => error);
    await jest.advanceTimersByTimeAsync(30_000);
    jest.useRealTimers();

    expect(await request).toBeInstanceOf(NetworkError);
  });

  test('records catch up when an unreachable server returns', async () => {
    device.network.setState('unreachable');
    await runtime.sync.pull();
    await createDraftListing(user);

    device.network.setState('online');

    await waitForListingCount(1);
  });

  test('the socket closes in the background', async () => {
    await waitFor(() => expect(createWebSocket).toHaveReturned());
    const socket = createWebSocket.mock.results[0].value;

    setAppState('background');

    await waitFor(() => expect(socket.readyState).toBe(socket.CLOSED));
  });

  test('records catch up on the return to the foreground', async () => {
    setAppState('background');
    await runtime.sync.pull();
    await createDraftListing(user);

    setAppState('active');

    await waitForListingCount(1);
  });
});

describe('sync', () => {
  test('a new epoch removes a record that the restored server does not have', async () => {
    const { id } = await createDraftListing(user);
    await waitForListingCount(1);

    await context.pool.query('DELETE FROM sync_change WHERE record_id = $1', [id]);
    await context.pool.query('UPDATE sync_epoch SET epoch = gen_random_uuid()');
    await runtime.sync.pull();

    expect(await runtime.localDatabase.query('SELECT collection FROM record')).toEqual([{ collection: 'users' }]);
  });

  test('a reload replaces a first read that began before the write', async () => {
    const queryFn = jest.fn().mockResolvedValueOnce('before').mockResolvedValue('after');
    const observer = new QueryObserver(runtime.queryClient, { queryKey: ['value'], queryFn });
    observer.subscribe(jest.fn());

    await reloadQueries(runtime.queryClient, ['value']);

    expect(observer.getCurrentResult().data).toBe('after');
  });
});

test('a pull leaves a breadcrumb with its number of changes', async () => {
  await runtime.sync.pull();
  const addBreadcrumb = jest.spyOn(device.monitoring, 'addBreadcrumb');

  await createDraftListing(user);
  await runtime.sync.pull();

  const data = { changeCount: 1, isReset: false };
  expect(addBreadcrumb).toHaveBeenCalledWith({ category: 'sync', message: 'completed', data });
});

describe('a local query', () => {
  function storeViewings(...records) {
    const changes = records.map((record) => ({ collection: 'viewings', id: record.id, record }));
    return applyChanges(runtime.localDatabase, changes);
  }

  async function queryViewingIds(query) {
    return (await queryRecords(runtime.localDatabase, 'viewings', query)).map(({ id }) => id);
  }

  test('orders records with equal values by id', async () => {
    await storeViewings({ id: 'b', endsAt: '2027-01-08' }, { id: 'a', endsAt: '2027-01-08' });

    expect(await queryViewingIds({ orderBy: 'endsAt' })).toEqual(['a', 'b']);
  });

  test('leaves out the records up to startAfter', async () => {
    await storeViewings({ id: 'a', endsAt: '2027-01-08' }, { id: 'b', endsAt: '2027-01-09' });

    expect(await queryViewingIds({ orderBy: 'endsAt', startAfter: '2027-01-08' })).toEqual(['b']);
  });
});
