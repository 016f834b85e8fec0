import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createRenter } from '@rental/server/testing/factories/accounts';
import { connectUser, startProcess, stopProcesses } from '@rental/server/testing/factories/processes';
import { getTestServer } from '@rental/server/testing/test-server';
import { startMailServer } from '../testing/mail-server.ts';
import { waitUntil } from '../testing/wait-until.ts';

const FILE_CONTENT = 'Passport C01X00T47';

const sentryEnvelopes = [];
const sentry = createServer(async (request, response) => {
  sentryEnvelopes.push(await text(request));
  response.end();
});
let mailServer;
let server;
let metricsUrl;
let renter;
let privateValues;

async function listenOnLoopback(listener) {
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  return String(listener.address().port);
}

const getLogEntries = () => server.logLines.map((line) => JSON.parse(line));
const requestCode = () => renter.api.accounts.requestCode({ email: renter.email, purpose: 'sign_in', language: 'en' });

// An upload, and two failures whose errors quote the email address: one from SMTP and one from PostgreSQL.
beforeAll(async () => {
  const portReservation = createServer();
  const metricsPort = await listenOnLoopback(portReservation);
  portReservation.close();
  metricsUrl = `http://127.0.0.1:${metricsPort}/metrics`;
  mailServer = await startMailServer();
  mailServer.setState('refusing_recipients');
  server = await startProcess({
    METRICS_PORT: metricsPort,
    SENTRY_DSN: `http://key@127.0.0.1:${await listenOnLoopback(sentry)}/1`,
    SMTP_PORT: String(mailServer.port),
  });
  renter = await connectUser(await createRenter(), server);

  const { url } = await renter.api.documents.createUpload({ id: randomUUID() });
  await fetch(server.url + url, { method: 'PUT', body: FILE_CONTENT });
  await Promise.allSettled([requestCode()]);
  await getTestServer().context.pool.query("SELECT graphile_worker.add_job('create-alerts', $1)", [
    { listingId: renter.email },
  ]);
  await waitUntil(
    'both failures are reported',
    () => sentryEnvelopes.length >= 2 && getLogEntries().some(({ job }) => job),
  );
  privateValues = [renter.email, renter.tokens.accessToken, url.split('signature=')[1], FILE_CONTENT];
});

afterAll(async () => {
  await stopProcesses();
  sentry.close();
  await mailServer.stop();
});

describe('the log', () => {
  test('has one line for a request, under the id that the response names', async () => {
    const response = await fetch(`${server.url}/openapi.json`, { headers: { 'x-request-id': 'forged' } });
    const findEntries = () =>
      getLogEntries().filter((entry) => entry.requestId === response.headers.get('x-request-id'));
    await response.text();
    await waitUntil('the request is logged', () => findEntries().length > 0);

    expect(findEntries()).toMatchObject([
      { requestId: expect.stringMatching(/^[\da-f-]{36}$/), route: '/openapi.json', status: 200 },
    ]);
  });

  test('gives the codes of failures', () => {
    const errors = getLogEntries().flatMap(({ err }) => err ?? []);

    expect(errors.slice(0, 2)).toMatchObject([{ cause: { code: 'EENVELOPE', responseCode: 550 } }, { code: '22P02' }]);
  });

  test('holds no email address, token, signature or file content', () => {
    expect(privateValues.filter((value) => server.logLines.join().includes(value))).toEqual([]);
  });
});

describe('metrics', () => {
  test('count requests by route and status', async () => {
    expect(await (await fetch(metricsUrl)).text()).toContain(
      'http_request_duration_seconds_count{route="documents.createUpload",status="200"} 1',
    );
  });

  test('count jobs by state', async () => {
    expect(await (await fetch(metricsUrl)).text()).toContain('queue_jobs{state="failed"} 0');
  });

  test('are not on the public port', async () => {
    expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
  });
});

describe('Sentry', () => {
  test('receives the code of a failure', () => {
    expect(sentryEnvelopes.join()).toContain('"errorCode":"22P02"');
  });

  test('receives no email address, token, signature or file content', () => {
    expect(privateValues.filter((value) => sentryEnvelopes.join().includes(value))).toEqual([]);
  });

  test('changes nothing when it is unreachable', async () => {
    sentry.close().closeAllConnections();

    await expect(requestCode()).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
    await server.stop();

    expect(server.child.exitCode).toBe(0);
  });
});
