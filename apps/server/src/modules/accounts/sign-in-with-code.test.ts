import { MINUTE_MS } from '@rental/domain/values';
import { createClient, createEmail, createRenter, requestCode } from '@rental/server/testing/factories/accounts';
import { getTestServer } from '@rental/server/testing/test-server';

const registration = { role: 'renter', displayName: 'Rita', language: 'en' };

function signInWithCode(input) {
  return createClient().accounts.signInWithCode({ deviceName: 'Test phone', registration, ...input });
}

async function sendWrongCodes(email, code, attemptCount) {
  const wrongCode = code === '000000' ? '111111' : '000000';
  await Promise.allSettled(Array.from({ length: attemptCount }, () => signInWithCode({ email, code: wrongCode })));
}

test('the first sign-in creates an account with the chosen role', async () => {
  const email = createEmail();
  const code = await requestCode(email);

  const { user } = await signInWithCode({ email, code, registration: { ...registration, role: 'professional' } });

  expect(user).toMatchObject({ email, role: 'professional', isVerified: false });
});

test('a code stays valid while the user chooses a role', async () => {
  const email = createEmail();
  const code = await requestCode(email);
  await expect(signInWithCode({ email, code, registration: undefined })).rejects.toMatchObject({
    code: 'REGISTRATION_REQUIRED',
  });

  await expect(signInWithCode({ email, code })).resolves.toMatchObject({ user: { email } });
});

test('nobody can register as a verifier', async () => {
  const email = createEmail();
  const input = { email, code: await requestCode(email), registration: { ...registration, role: 'verifier' } };

  await expect(signInWithCode(input)).rejects.toMatchObject({ code: 'BAD_REQUEST' });
});

test('an address in another letter case is the same account', async () => {
  const renter = await createRenter();
  const code = await requestCode(renter.email);

  const { user } = await signInWithCode({ email: ` ${renter.email.toUpperCase()} `, code });

  expect(user.id).toBe(renter.id);
});

test('accepts a code pasted with spaces', async () => {
  const email = createEmail();
  const code = await requestCode(email);

  await expect(signInWithCode({ email, code: ` ${code.slice(0, 3)} ${code.slice(3)}\n` })).resolves.toMatchObject({
    user: { email },
  });
});

test('concurrent requests redeem a code once', async () => {
  const email = createEmail();
  const code = await requestCode(email);

  const results = await Promise.allSettled(Array.from({ length: 8 }, () => signInWithCode({ email, code })));

  expect(results.filter((result) => result.status === 'fulfilled')).toHaveLength(1);
});

test('a code expires after 10 minutes', async () => {
  const email = createEmail();
  const code = await requestCode(email);
  getTestServer().clock.advance(10 * MINUTE_MS);

  await expect(signInWithCode({ email, code })).rejects.toMatchObject({ code: 'CODE_INVALID' });
});

test('a code works on the fifth attempt', async () => {
  const email = createEmail();
  const code = await requestCode(email);
  await sendWrongCodes(email, code, 4);

  await expect(signInWithCode({ email, code })).resolves.toMatchObject({ user: { email } });
});

test('a code is refused after 5 wrong attempts', async () => {
  const email = createEmail();
  const code = await requestCode(email);
  await sendWrongCodes(email, code, 5);

  await expect(signInWithCode({ email, code })).rejects.toMatchObject({ code: 'CODE_INVALID' });
});

test('a code for another purpose does not sign in', async () => {
  const email = createEmail();
  const code = await requestCode(email, 'delete_account');

  await expect(signInWithCode({ email, code })).rejects.toMatchObject({ code: 'CODE_INVALID' });
});

describe('after 5 codes for one address', () => {
  let email;

  beforeEach(async () => {
    email = createEmail();
    await Promise.all(Array.from({ length: 5 }, () => requestCode(email)));
  });

  test('refuses a sixth', async () => {
    await expect(requestCode(email)).rejects.toMatchObject({ code: 'CODE_LIMIT_REACHED' });
  });

  test('sends another 15 minutes later', async () => {
    getTestServer().clock.advance(15 * MINUTE_MS);
    await requestCode(email);

    expect(getTestServer().mailer.getMailsTo(email)).toHaveLength(6);
  });
});

test('reports a mail server that is down', async () => {
  jest.spyOn(getTestServer().mailer, 'send').mockRejectedValueOnce(new Error('Simulated SMTP failure'));

  await expect(requestCode(createEmail())).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
});
