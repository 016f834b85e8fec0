import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createApiClient, SYNC_SOCKET_PATH } from '@rental/contract';
import { createThreadScenario, sendMessage } from '@rental/server/testing/factories/conversations';
import { getTestServer } from '@rental/server/testing/test-server';

const { databaseUrl, fileDirectory, fetch, WebSocket } = getTestServer();
let secondProcess, secondUrl;

beforeAll(async () => {
  secondProcess = fork(require.resolve('../../../testing/second-process.ts'), [databaseUrl, fileDirectory]);
  [secondUrl] = await once(secondProcess, 'message');
});

afterAll(() => {
  secondProcess.disconnect();
  return once(secondProcess, 'exit');
});

function openSocket(accessToken) {
  const socket = new WebSocket(secondUrl.replace('http', 'ws') + SYNC_SOCKET_PATH);
  socket.onopen = () => socket.send(accessToken);
  return socket;
}

test('a message that is written through one process reaches a socket on another', async () => {
  const { renter, professional, thread } = await createThreadScenario();
  const { accessToken } = professional.tokens;
  const secondApi = createApiClient({ origin: secondUrl, fetch, headers: { authorization: `Bearer ${accessToken}` } });
  const socket = openSocket(accessToken);
  await once(socket, 'message');
  const { cursor } = await secondApi.sync.pull({});

  const [[event], message] = await Promise.all([once(socket, 'message'), sendMessage(renter, thread)]);

  expect(event.data).toBe('changed');
  expect((await secondApi.sync.pull({ cursor })).changes).toContainEqual(expect.objectContaining({ record: message }));
});

test('a socket with an unknown token is closed', async () => {
  const [event] = await once(openSocket('unknown'), 'close');

  expect(event.code).toBe(1008);
});
