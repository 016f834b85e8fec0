import { spawnSync } from 'node:child_process';
import { parseEnv } from 'node:util';
import { signIn } from '@rental/server/testing/factories/accounts';
import { getTestServer } from '@rental/server/testing/test-server';

function runEntry(fileName, env, ...commandArguments) {
  return spawnSync(process.execPath, [`${__dirname}/${fileName}`, ...commandArguments], { env, encoding: 'utf8' });
}

test('the production entry refuses to start without its configuration', () => {
  const { status, stderr } = runEntry('main.ts', {});

  expect(status).toBe(1);
  expect(stderr.match(/^[A-Z_]{4,}/gm)).toEqual(
    expect.arrayContaining([
      'DATABASE_URL',
      'FILE_DIRECTORY',
      'FILE_ENCRYPTION_KEYS',
      'SEAL_CERTIFICATE_FILE',
      'SIGNING_SECRET',
      'SMTP_HOST',
    ]),
  );
});

describe('with a certificate that create-seal-certificate made without any configuration', () => {
  let env;

  beforeAll(() => {
    const { databaseUrl, fileDirectory } = getTestServer();
    const { stdout } = runEntry(
      'cli.ts',
      {},
      'create-seal-certificate',
      `${fileDirectory}/seal.p12`,
      '--name',
      'Müller 不動産',
    );
    env = {
      ...parseEnv(stdout),
      DATABASE_URL: databaseUrl,
      FILE_DIRECTORY: fileDirectory,
      FILE_ENCRYPTION_KEYS: 'a'.repeat(64),
      SIGNING_SECRET: 's'.repeat(32),
      SMTP_HOST: '127.0.0.1',
      MAIL_FROM: 'app@example.com',
    };
  });

  test('create-verifier creates an account that signs in as a verifier', async () => {
    runEntry('cli.ts', env, 'create-verifier', 'Staff@Example.com', 'Vera Novak');

    expect(await signIn('staff@example.com')).toMatchObject({ role: 'verifier' });
  });

  test('create-seal-certificate refuses to overwrite the file', () => {
    const result = runEntry('cli.ts', {}, 'create-seal-certificate', env.SEAL_CERTIFICATE_FILE);

    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('already exists') });
  });

  test('the production entry refuses to start with a wrong certificate password', () => {
    const result = runEntry('main.ts', { ...env, SEAL_CERTIFICATE_PASSWORD: 'wrong' });

    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('Opening the seal certificate') });
  });
});
