import { existsSync } from 'node:fs';
import { contract } from '@rental/contract';
import { fetchPath } from '@rental/server/testing/factories/documents';

function postJson(body) {
  return fetchPath('/api/email-codes', { method: 'POST', headers: { 'content-type': 'application/json' }, body });
}

test('/health responds without a session', async () => {
  expect((await fetchPath('/health')).status).toBe(200);
});

test('/openapi.json describes every route of the contract', async () => {
  const { paths } = await (await fetchPath('/openapi.json')).json();

  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(Object.values(contract).flatMap(Object.keys).length);
});

test.each(Object.keys(contract))('the %s routes have an access table', (area) => {
  expect(existsSync(`${__dirname}/modules/${area}/access.test.ts`)).toBe(true);
});

test('refuses a JSON body over 1 MB', async () => {
  const response = await postJson(JSON.stringify({ email: 'a'.repeat(1024 * 1024) }));

  expect(await response.json()).toMatchObject({ code: 'PAYLOAD_TOO_LARGE' });
});

test('refuses malformed JSON', async () => {
  expect((await postJson('{"email":')).status).toBe(400);
});

test('an unknown route gets an error with a code', async () => {
  expect(await (await fetchPath('/api/unknown')).json()).toMatchObject({ code: 'NOT_FOUND' });
});
