import { DAY_MS, MINUTE_MS } from '@rental/domain/values';
import { createClient, createRenter } from '@rental/server/testing/factories/accounts';
import { getTestServer } from '@rental/server/testing/test-server';

function refreshSession({ refreshToken }) {
  return createClient().accounts.refreshSession({ refreshToken });
}

test('an access token expires after 30 minutes', async () => {
  const renter = await createRenter();
  getTestServer().clock.advance(30 * MINUTE_MS);

  await expect(renter.api.sync.pull({})).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
});

test('a refresh whose response was lost can be repeated', async () => {
  const { tokens } = await createRenter();
  await refreshSession(tokens);

  const { accessToken } = await refreshSession(tokens);

  await expect(createClient(accessToken).accounts.listDevices()).resolves.toMatchObject([{ isCurrent: true }]);
});

test('a refresh token is refused once its successor has been used', async () => {
  const { tokens } = await createRenter();
  const { accessToken } = await refreshSession(tokens);
  await createClient(accessToken).sync.pull({});

  await expect(refreshSession(tokens)).rejects.toMatchObject({ code: 'REFRESH_TOKEN_INVALID' });
});

test('a refresh token expires after 90 days', async () => {
  const { tokens } = await createRenter();
  getTestServer().clock.advance(90 * DAY_MS);

  await expect(refreshSession(tokens)).rejects.toMatchObject({ code: 'REFRESH_TOKEN_INVALID' });
});

test('sign-out ends the refresh token', async () => {
  const renter = await createRenter();
  await renter.api.accounts.signOut();

  await expect(refreshSession(renter.tokens)).rejects.toMatchObject({ code: 'REFRESH_TOKEN_INVALID' });
});

test.each(['accessToken', 'refreshToken'])('the database does not hold the %s', async (tokenName) => {
  const { tokens } = await createRenter();

  const sessions = await getTestServer().context.database.selectFrom('session').selectAll().execute();

  expect(JSON.stringify(sessions)).not.toContain(tokens[tokenName]);
});
