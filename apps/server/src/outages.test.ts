import { writeFile } from 'node:fs/promises';
import { createRenter } from '@rental/server/testing/factories/accounts';
import { fetchPath, uploadContent } from '@rental/server/testing/factories/documents';
import { getTestServer } from '@rental/server/testing/test-server';
import pg from 'pg';

async function setDatabaseAvailability(isAvailable) {
  const url = new URL(getTestServer().databaseUrl);
  const databaseName = url.pathname.slice(1);
  url.pathname = 'postgres';
  const client = new pg.Client(url.href);
  await client.connect();
  await client.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS ${isAvailable}`);
  await client.query('SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1', [databaseName]);
  await client.end();
}

describe('while the database refuses connections', () => {
  let renter;

  beforeAll(async () => {
    getTestServer().context.logger.level = 'silent';
    renter = await createRenter();
    await setDatabaseAvailability(false);
  });

  afterAll(() => setDatabaseAvailability(true));

  test('a request gets SERVICE_UNAVAILABLE', async () => {
    await expect(renter.api.sync.pull({})).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
  });

  test('the process is not ready', async () => {
    expect((await fetchPath('/ready')).status).toBe(503);
  });

  test('the process is live', async () => {
    expect((await fetchPath('/health')).status).toBe(200);
  });
});

test('the process is ready once the database accepts connections', async () => {
  expect((await fetchPath('/ready')).status).toBe(200);
});

test('an upload gets SERVICE_UNAVAILABLE while the disk cannot be written', async () => {
  await writeFile(`${getTestServer().fileDirectory}/private`, 'not a directory');

  await expect(uploadContent(await createRenter(), Buffer.alloc(1))).rejects.toThrow('SERVICE_UNAVAILABLE');
});
