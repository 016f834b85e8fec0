import { DAY_MS, HOUR_MS } from '@rental/domain/values';
import { createFakeDevice } from '@rental/mobile/testing/fake-device';
import { fillField, pressControl, waitUntilTextIsGone } from '@rental/mobile/testing/interactions';
import { renderApp } from '@rental/mobile/testing/render-app';
import { createClient, createEmail, setPassword, signIn } from '@rental/server/testing/factories/accounts';
import { createDraftListing } from '@rental/server/testing/factories/listings';
import { createVerifiedProfessional } from '@rental/server/testing/factories/verifications';
import { getTestServer } from '@rental/server/testing/test-server';
import { screen, waitFor } from '@testing-library/react-native';

const { mailer, clock } = getTestServer();

async function enterEmailedCode(email) {
  await screen.findByLabelText('Code');
  await fillField('Code', mailer.getLatestCode(email));
  await pressControl('Continue');
}

async function signInWithCode(email) {
  await fillField('Email', email);
  await pressControl('Email me a code');
  await enterEmailedCode(email);
}

test('a first sign-in asks for a role before it opens the tabs', async () => {
  await renderApp();
  await signInWithCode(createEmail());

  await pressControl('Professional');
  await fillField('Full name', 'Paul Weber');
  await pressControl('Create account');

  expect(await screen.findByText(/^Three steps/, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('signs in with a password', async () => {
  const { email } = await setPassword(await createVerifiedProfessional(), 'canal-side oak floors');
  await renderApp();

  await pressControl('Use a password');
  await fillField('Email', email);
  await fillField('Password', 'canal-side oak floors');
  await pressControl('Sign in');

  expect(await screen.findByText(/^Three steps/)).toBeOnTheScreen();
});

test('resets a password with an emailed code', async () => {
  const { email } = await createVerifiedProfessional();
  await renderApp();

  await pressControl('Use a password');
  await fillField('Email', email);
  await pressControl('Forgot or need a password?');
  await fillField('New password', 'canal-side oak floors');
  await enterEmailedCode(email);

  expect(await screen.findByText(/^Three steps/)).toBeOnTheScreen();
});

test('says so when the server is unreachable', async () => {
  const device = await renderApp();
  device.network.setState('unreachable');

  await fillField('Email', createEmail());
  await pressControl('Email me a code');

  expect(await screen.findByText("Can't sign in right now")).toBeOnTheScreen();
});

test('a deep link opens after sign-in', async () => {
  const user = await createVerifiedProfessional();
  const listing = await createDraftListing(user, { title: 'Linked flat' });
  const device = createFakeDevice();
  device.links.subscribe.mockImplementation((onUrl) => onUrl(`rentalcompanion://my-listings/${listing.id}`));
  await renderApp({ device });

  await signInWithCode(user.email);

  expect(await screen.findByRole('heading', { name: 'Linked flat' })).toBeOnTheScreen();
});

test('an expired access token is refreshed silently', async () => {
  const user = await createVerifiedProfessional();
  await createDraftListing(user);
  clock.advance(HOUR_MS);

  await renderApp({ user });

  expect(await screen.findByRole('button', { name: 'Draft: 1' })).toBeOnTheScreen();
});

test('a refused refresh returns to Welcome', async () => {
  const user = await createVerifiedProfessional();
  clock.advance(91 * DAY_MS);

  await renderApp({ user });

  expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
});

test('sign-out erases the local records', async () => {
  const user = await createVerifiedProfessional('Paul Weber');
  const device = await renderApp({ user, path: '/account' });
  await screen.findByText('Paul Weber');

  await pressControl('Sign out');
  await screen.findByRole('button', { name: 'Email me a code' });

  expect(await (await device.openDatabase()).query('SELECT * FROM record')).toEqual([]);
});

test('signs out another device', async () => {
  const otherDevice = await createVerifiedProfessional();
  await renderApp({ user: await signIn(otherDevice.email), path: '/account' });

  await pressControl('Signed-in devices');
  await pressControl('Sign out Test phone');
  await waitUntilTextIsGone(/Last used/);

  await expect(otherDevice.api.sync.pull({})).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
});

test('changes the password from the settings', async () => {
  const user = await createVerifiedProfessional();
  await renderApp({ user, path: '/account' });

  await pressControl('Password');
  await pressControl('Email me a code');
  await fillField('New password', 'canal-side oak floors');
  await fillField('Code', mailer.getLatestCode(user.email));
  await pressControl('Save password');
  await screen.findByRole('button', { name: 'Sign out' });

  const credentials = { email: user.email, password: 'canal-side oak floors', deviceName: 'Tablet' };
  await expect(createClient().accounts.signInWithPassword(credentials)).resolves.toMatchObject({
    user: { id: user.id },
  });
});

test('exports the data through the share sheet', async () => {
  const { files } = await renderApp({ user: await createVerifiedProfessional(), path: '/account' });

  await pressControl('Export your data');
  await pressControl('Export');

  await waitFor(() => expect(files.sharedFiles).toMatchObject([{ name: 'rental-companion.zip' }]));
});

test('deletes the account with an emailed code', async () => {
  const user = await createVerifiedProfessional();
  await renderApp({ user, path: '/account' });

  await pressControl('Delete account');
  await pressControl('Email me a code');
  await screen.findByLabelText('Code');
  await fillField('Code', mailer.getLatestCode(user.email));
  await pressControl('Delete my account');
  await screen.findByLabelText('Email');

  await expect(signIn(user.email)).rejects.toMatchObject({ code: 'REGISTRATION_REQUIRED' });
});
