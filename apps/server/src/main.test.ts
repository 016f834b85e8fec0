import { spawnSync } from 'node:child_process';
import { signIn } from '@rental/server/testing/factories/accounts';
import { getTestServer } from '@rental/server/testing/test-server';

function runEntry(fileName, env, ...commandArguments) {
  return spawnSync(process.execPath, [`${__dirname}/${fileName}`, ...commandArguments], { env, encoding: 'utf8' });
}

test('the production entry refuses to start without its configuration', () => {
  const { status, stderr } = runEntry('main.ts', {});

  expect(status).toBe(1);
  expect(stderr.match(/^[A-Z_]{4,}/gm)).toEqual(
    expect.arrayContaining(['DATABASE_URL', 'FILE_DIRECTORY', 'FILE_ENCRYPTION_KEYS', 'SIGNING_SECRET', 'SMTP_HOST']),
  );
});

test('create-verifier creates an account that signs in as a verifier', async () => {
  const { databaseUrl, fileDirectory } = getTestServer();
  const env = {
    DATABASE_URL: databaseUrl,
    FILE_DIRECTORY: fileDirectory,
    FILE_ENCRYPTION_KEYS: 'a'.repeat(64),
    SIGNING_SECRET: 's'.repeat(32),
    SMTP_HOST: '127.0.0.1',
    MAIL_FROM: 'app@example.com',
  };

  runEntry('cli.ts', env, 'create-verifier', 'Staff@Example.com', 'Vera Novak');

  expect(await signIn('staff@example.com')).toMatchObject({ role: 'verifier' });
});
