import {
  createClient,
  createEmail,
  createRenter,
  requestCode,
  setPassword,
  signIn,
} from '@rental/server/testing/factories/accounts';
import { getTestServer } from '@rental/server/testing/test-server';
import { waitUntil } from '@rental/server/testing/wait-until';

const PASSWORD = 'café by the canal';

function signInWithPassword(email, password) {
  return createClient().accounts.signInWithPassword({ email, password, deviceName: 'Test phone' });
}

async function isQueryBlocked() {
  const statement = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  return (await getTestServer().context.pool.query(statement)).rowCount > 0;
}

test('signs in with the password that was set', async () => {
  const renter = await setPassword(await createRenter(), PASSWORD);

  await expect(signInWithPassword(renter.email, PASSWORD)).resolves.toMatchObject({ user: { id: renter.id } });
});

test('accepts the password in another Unicode normal form', async () => {
  const renter = await setPassword(await createRenter(), PASSWORD);

  await expect(signInWithPassword(renter.email, PASSWORD.normalize('NFD'))).resolves.toMatchObject({
    user: { id: renter.id },
  });
});

test('an unknown address gets the same error as a wrong password', async () => {
  const renter = await setPassword(await createRenter(), PASSWORD);

  const wrongPasswordError = await signInWithPassword(renter.email, 'wrong').catch((error) => error.toJSON());
  const unknownEmailError = await signInWithPassword(createEmail(), 'wrong').catch((error) => error.toJSON());

  expect(unknownEmailError).toEqual({ ...wrongPasswordError, code: 'CREDENTIALS_INVALID' });
});

test('a password is not set without the right code', async () => {
  const { email } = await createRenter();
  const input = { email, code: '000000', password: PASSWORD, deviceName: 'Test phone' };
  await expect(createClient().accounts.resetPassword(input)).rejects.toMatchObject({ code: 'CODE_INVALID' });

  await expect(signInWithPassword(email, PASSWORD)).rejects.toMatchObject({ code: 'CREDENTIALS_INVALID' });
});

test.each([
  ['Password1', 'PASSWORD_TOO_COMMON'],
  ['7 chars', 'BAD_REQUEST'],
  ['x'.repeat(129), 'BAD_REQUEST'],
])('refuses the new password %s', async (password, code) => {
  await expect(setPassword(await createRenter(), password)).rejects.toMatchObject({ code });
});

test('setting a password signs out the other devices', async () => {
  const renter = await createRenter();
  await setPassword(renter, PASSWORD);

  await expect(renter.api.sync.pull({})).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
});

test('changing the password keeps only the current device signed in', async () => {
  const renter = await signIn((await createRenter()).email);
  const code = await requestCode(renter.email, 'set_password');

  await renter.api.accounts.changePassword({ code, password: PASSWORD });

  expect(await renter.api.accounts.listDevices()).toMatchObject([{ isCurrent: true }]);
});

test('a sign-in with the old password fails if the password changes while it is checked', async () => {
  const renter = await setPassword(await createRenter(), PASSWORD);
  const transaction = await getTestServer().context.database.startTransaction().execute();
  await transaction.updateTable('user').set({ passwordHash: 'new hash' }).where('id', '=', renter.id).execute();

  const signInPromise = signInWithPassword(renter.email, PASSWORD);
  await waitUntil('the sign-in waits for the lock', isQueryBlocked);
  await transaction.commit().execute();

  await expect(signInPromise).rejects.toMatchObject({ code: 'CREDENTIALS_INVALID' });
});

describe('after 10 wrong passwords', () => {
  let renter;

  beforeAll(async () => {
    renter = await setPassword(await createRenter(), PASSWORD);
    await Promise.allSettled(Array.from({ length: 10 }, () => signInWithPassword(renter.email, 'wrong')));
  });

  test('refuses the right password', async () => {
    await expect(signInWithPassword(renter.email, PASSWORD)).rejects.toMatchObject({ code: 'PASSWORD_LIMIT_REACHED' });
  });

  test('a code still signs in', async () => {
    await expect(signIn(renter.email)).resolves.toMatchObject({ id: renter.id });
  });
});
