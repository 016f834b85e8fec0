import { globSync } from 'node:fs';
import { appendFile, rm } from 'node:fs/promises';
import { parseEnv } from 'node:util';
import { createClient, createRenter, setPassword, signIn } from '@rental/server/testing/factories/accounts';
import { createDocument } from '@rental/server/testing/factories/documents';
import { createLeaseScenario } from '@rental/server/testing/factories/leases';
import { createActiveListing, createPhoto } from '@rental/server/testing/factories/listings';
import { runEntry } from '@rental/server/testing/factories/processes';
import { createVerifiedProfessional } from '@rental/server/testing/factories/verifications';
import { bookSlot, createSlot } from '@rental/server/testing/factories/viewings';
import { pullRecords } from '@rental/server/testing/pull-records';
import { getTestServer } from '@rental/server/testing/test-server';
import { startMailServer } from '../testing/mail-server.ts';

const runCli = (commandArguments, variables) => runEntry('cli.ts', commandArguments, variables);

test('create-verifier creates an account that signs in as a verifier', async () => {
  await runCli(['create-verifier', 'Staff@Example.com', 'Vera Novak']);

  expect(await signIn('staff@example.com')).toMatchObject({ role: 'verifier' });
});

describe('create-seal-certificate', () => {
  let variables;

  beforeAll(async () => {
    const file = `${getTestServer().fileDirectory}/seal.p12`;
    const { stdout } = await runCli(['create-seal-certificate', file, '--name', 'Müller 不動産'], { DATABASE_URL: '' });
    variables = parseEnv(stdout);
  });

  test('prints settings that the configuration accepts', async () => {
    expect(Object.keys(variables)).toEqual(['SEAL_CERTIFICATE_FILE', 'SEAL_CERTIFICATE_PASSWORD']);
    expect(await runCli(['reset-sync-epoch'], variables)).toMatchObject({ exitCode: 0 });
  });

  test('refuses to overwrite the file', async () => {
    const result = await runCli(['create-seal-certificate', variables.SEAL_CERTIFICATE_FILE]);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('already exists') });
  });
});

describe('send-test-email', () => {
  test('sends through the configured server', async () => {
    const mailServer = await startMailServer();

    await runCli(['send-test-email', 'ops@example.com'], { SMTP_PORT: String(mailServer.port) });
    await mailServer.stop();

    expect(mailServer.inbox.getMailsTo('ops@example.com')).toMatchObject([{ subject: 'Rental Companion test' }]);
  });

  test('prints the reason for a failure', async () => {
    const result = await runCli(['send-test-email', 'ops@example.com']);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('ECONNREFUSED') });
  });
});

test('reset-sync-epoch restarts the pull of a phone that was up to date', async () => {
  const { api } = await createRenter();
  const { cursor } = await api.sync.pull({});

  await runCli(['reset-sync-epoch']);

  expect(await api.sync.pull({ cursor })).toMatchObject({ isReset: true });
});

describe('suspend-user', () => {
  const password = 'correct horse battery';
  let professional;
  let listing;

  function signInWithPassword(password) {
    return createClient().accounts.signInWithPassword({ email: professional.email, password, deviceName: 'Phone' });
  }

  beforeAll(async () => {
    professional = await setPassword(await createVerifiedProfessional(), password);
    listing = await createActiveListing(professional);
    await runCli(['suspend-user', professional.email]);
  });

  test('ends the sessions', async () => {
    await expect(professional.api.sync.pull({})).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
  });

  test.each([
    ['a code', () => signIn(professional.email)],
    ['the password', () => signInWithPassword(password)],
    ['a password reset', () => setPassword(professional, password)],
  ])('blocks sign-in with %s', async (_method, attemptSignIn) => {
    await expect(attemptSignIn()).rejects.toMatchObject({ code: 'ACCOUNT_SUSPENDED' });
  });

  test('is not revealed by a wrong password', async () => {
    await expect(signInWithPassword('wrong password')).rejects.toMatchObject({ code: 'CREDENTIALS_INVALID' });
  });

  test('takes the listings off the market', async () => {
    const renter = await createRenter();

    await expect(renter.api.listings.get({ id: listing.id })).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test('with --undo lets the owner publish again', async () => {
    await runCli(['suspend-user', '--undo', professional.email]);

    const { api } = await signIn(professional.email);
    expect(await api.listings.publish({ id: listing.id })).toMatchObject({ status: 'active' });
  });

  test('refuses an unknown address', async () => {
    const result = await runCli(['suspend-user', 'nobody@example.com']);

    expect(result).toMatchObject({ exitCode: 1, stderr: 'User nobody@example.com was not found\n' });
  });
});

describe('suspend-user for a renter', () => {
  let professional;

  beforeAll(async () => {
    const scenario = await createLeaseScenario();
    professional = scenario.professional;
    await bookSlot(scenario.renter, await createSlot(professional, scenario.listing));
    await runCli(['suspend-user', scenario.renter.email]);
  });

  test.each([
    ['applications', { status: 'withdrawn' }],
    ['leases', { status: 'void' }],
    ['viewings', { status: 'cancelled' }],
    ['viewingSlots', { bookedCount: 0 }],
  ])("leaves the professional's %s with %j", async (collection, expected) => {
    expect(await pullRecords(professional, collection)).toMatchObject([expected]);
  });
});

describe('after rotate-file-key', () => {
  const newKey = 'b'.repeat(64);
  const runWithNewKey = (command) => runCli([command], { FILE_ENCRYPTION_KEYS: newKey });
  const getPath = (key) => `${getTestServer().fileDirectory}/${key}`;
  let documentKey;
  let photoKey;

  beforeAll(async () => {
    const owner = await createVerifiedProfessional();
    documentKey = `private/${owner.id}/${(await createDocument(owner)).id}`;
    photoKey = globSync(`public/*/${await createPhoto(owner)}*`, { cwd: getTestServer().fileDirectory })[0];
    // The test server encrypts files with its signing secret.
    const oldKey = Buffer.from(getTestServer().context.signingSecret).toString('hex');
    await runCli(['rotate-file-key'], { FILE_ENCRYPTION_KEYS: `${newKey},${oldKey}` });
  });

  test('check-file-integrity decrypts every file with the new key alone', async () => {
    const result = await runWithNewKey('check-file-integrity');

    expect(result).toEqual({ exitCode: 0, stdout: expect.stringMatching(/^Files decrypted: [1-9]/), stderr: '' });
  });

  test('a second rotation rewrites nothing', async () => {
    expect(await runWithNewKey('rotate-file-key')).toMatchObject({ exitCode: 0, stdout: 'Files re-encrypted: 0\n' });
  });

  test('a rotation that lacks the key of a file reports that file', async () => {
    const result = await runCli(['rotate-file-key'], { FILE_ENCRYPTION_KEYS: 'c'.repeat(64) });

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(`Not re-encrypted: ${documentKey}`) });
  });

  test('check-file-integrity reports a damaged file', async () => {
    await appendFile(getPath(documentKey), 'x');

    const result = await runWithNewKey('check-file-integrity');

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(`Unreadable: ${documentKey}`) });
  });

  test('check-file-integrity reports rows without files', async () => {
    await Promise.all([documentKey, photoKey].map((key) => rm(getPath(key))));

    const result = await runWithNewKey('check-file-integrity');

    expect(result).toMatchObject({ exitCode: 1, stderr: `Missing: ${documentKey}\nMissing: ${photoKey}\n` });
  });
});
