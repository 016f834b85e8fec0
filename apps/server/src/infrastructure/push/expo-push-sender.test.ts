import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

const UNREGISTERED = { status: 'error', message: 'Not a recipient', details: { error: 'DeviceNotRegistered' } };
const RATE_EXCEEDED = { status: 'error', message: 'Too many messages', details: { error: 'MessageRateExceeded' } };
const message = { token: 'ExponentPushToken[a]', notificationId: 'n1', title: 'A title', path: '/conversations/1' };

const handleRequest = jest.fn();
const logger = { error: jest.fn() };
let sender;

const service = createServer(async (request, response) => {
  const body = await json(request.headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request);
  const { status = 200, ...reply } = handleRequest({ url: request.url, headers: request.headers, body });
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(reply));
});

function acceptMessages({ body }) {
  return { data: body.map(({ to }) => ({ status: 'ok', id: to })) };
}

beforeAll(async () => {
  await once(service.listen(0, '127.0.0.1'), 'listening');
  // The SDK reads its address when it loads.
  process.env.EXPO_BASE_URL = `http://127.0.0.1:${service.address().port}`;
  const originalFetch = fetch;
  jest.spyOn(globalThis, 'fetch').mockImplementation((url, init) => {
    // Fails the test before a request could reach the real service.
    expect(new URL(url).origin).toBe(process.env.EXPO_BASE_URL);
    return originalFetch(url, init);
  });
  const { createExpoPushSender } = await import('./expo-push-sender.ts');
  sender = createExpoPushSender(logger, 'secret');
});

beforeEach(() => {
  logger.error.mockReset();
  handleRequest.mockReset().mockImplementation(acceptMessages);
});

afterAll(() => once(service.close(), 'close'));

test('sends a message in the format of the push service', async () => {
  await sender.send([message]);

  expect(handleRequest.mock.lastCall[0]).toMatchObject({
    url: '/--/api/v2/push/send',
    headers: { authorization: 'Bearer secret' },
    body: [{ to: 'ExponentPushToken[a]', title: 'A title', data: { notificationId: 'n1', path: '/conversations/1' } }],
  });
});

test('makes no request without messages', async () => {
  await sender.send([]);

  expect(handleRequest).not.toHaveBeenCalled();
});

test('keeps the order of tickets across requests of 100 messages', async () => {
  const tokens = Array.from({ length: 250 }, (_, index) => `ExponentPushToken[${index}]`);

  const tickets = await sender.send(tokens.map((token) => ({ ...message, token })));

  expect(handleRequest.mock.calls.map(([{ body }]) => body.length)).toEqual([100, 100, 50]);
  expect(tickets.map(({ id }) => id)).toEqual(tokens);
});

test('tells an unregistered token from other ticket errors', async () => {
  handleRequest.mockReturnValue({ data: [UNREGISTERED, RATE_EXCEEDED] });

  expect(await sender.send([message, message])).toEqual([{ status: 'unregistered' }, { status: 'failed' }]);
});

test('finds the failures among receipts, where a missing receipt is none', async () => {
  handleRequest.mockReturnValue({ data: { first: { status: 'ok' }, second: UNREGISTERED } });

  expect(await sender.findFailures(['first', 'second', 'third'])).toEqual({ second: { status: 'unregistered' } });
});

test('repeats a request that the service throttled', async () => {
  handleRequest.mockReturnValueOnce({ status: 429, errors: [{ code: 'TOO_MANY_REQUESTS', message: 'Slow down' }] });

  expect(await sender.send([message])).toMatchObject([{ status: 'accepted' }]);
});

test('rejects when the service fails, so that the job runs again', async () => {
  handleRequest.mockReturnValue({ status: 500, errors: [{ code: 'INTERNAL_SERVER_ERROR', message: 'Unavailable' }] });

  await expect(sender.send([message])).rejects.toThrow('Unavailable');
});
