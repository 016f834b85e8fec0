import { createFakeDevice } from '@rental/mobile/testing/fake-device';
import { createRenter, setPassword } from '@rental/server/testing/factories/accounts';
import { NetworkError } from '../../../data/connection';
import { verifyVaultPassword } from './vault-password';

const PASSWORD = 'violet harbour tram';
const offlineApi = { documents: { verifyVaultPassword: () => Promise.reject(new NetworkError()) } };
let renter;
let services;

beforeEach(async () => {
  renter = await setPassword(await createRenter(), PASSWORD);
  services = createFakeDevice();
  await verifyVaultPassword({ api: renter.api, services }, renter.id, PASSWORD);
});

function verifyOffline(password, userId = renter.id) {
  return verifyVaultPassword({ api: offlineApi, services }, userId, password);
}

async function enterWrongPasswords(attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    await expect(verifyOffline('wrong password')).rejects.toMatchObject({ code: 'CREDENTIALS_INVALID' });
  }
}

test('the password works offline after 4 wrong attempts', async () => {
  await enterWrongPasswords(4);

  await expect(verifyOffline(PASSWORD)).resolves.toBeUndefined();
});

test('the password needs the server after 5 wrong attempts', async () => {
  await enterWrongPasswords(5);

  await expect(verifyOffline(PASSWORD)).rejects.toBeInstanceOf(NetworkError);
});

test("the stored hash does not unlock another user's Vault", async () => {
  const otherRenter = await createRenter();

  await expect(verifyOffline(PASSWORD, otherRenter.id)).rejects.toBeInstanceOf(NetworkError);
});

test('a replaced password is refused online', async () => {
  const { api } = await setPassword(renter, 'amber meadow ferry');

  await expect(verifyVaultPassword({ api, services }, renter.id, PASSWORD)).rejects.toMatchObject({
    code: 'CREDENTIALS_INVALID',
  });
});
