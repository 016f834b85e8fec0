import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { MINUTE_MS } from '@rental/domain/values';
import { createFakeDevice } from '@rental/mobile/testing/fake-device';
import { fillField, pressControl, waitUntilTextIsGone } from '@rental/mobile/testing/interactions';
import { renderApp } from '@rental/mobile/testing/render-app';
import { createRenter, setPassword } from '@rental/server/testing/factories/accounts';
import { createApplicationScenario } from '@rental/server/testing/factories/applications';
import { createDocument, createImage, readStoredFiles } from '@rental/server/testing/factories/documents';
import { pullRecords } from '@rental/server/testing/pull-records';
import { getTestServer } from '@rental/server/testing/test-server';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';

const LOCK_TITLE = 'Your Vault is locked';
const PASSWORD = 'violet harbour tram';
let renter;

beforeEach(async () => {
  renter = await createRenter();
});

test('check 11: the Vault stays locked when the biometric check is cancelled', async () => {
  await createDocument(renter, { name: 'Passport' });
  const device = createFakeDevice();
  device.biometrics.authenticate.mockResolvedValue(false);

  await renderApp({ user: renter, path: '/vault', device });
  await waitFor(() => expect(device.biometrics.authenticate).toHaveBeenCalledTimes(1));
  await screen.findByRole('button', { name: 'Unlock', disabled: false });

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText('Passport')).toBeNull();
});

test('check 12: deleting a document of a submitted application is refused with an explanation', async () => {
  await createApplicationScenario({ renter });
  await renderApp({ user: renter, path: '/vault' });

  await pressControl('Passport');
  await pressControl('Delete');

  expect(await screen.findByText(/can't be deleted while it's part of an application/)).toBeOnTheScreen();
  expect(await pullRecords(renter, 'documents')).toHaveLength(2);
});

describe('the lock', () => {
  function openWithoutBiometrics(user) {
    const device = createFakeDevice();
    device.biometrics.isEnrolled.mockResolvedValue(false);
    return renderApp({ user, path: '/vault', device });
  }

  async function enterPassword(password) {
    await fillField('App password', password);
    await pressControl('Unlock');
  }

  function resumeAfterTimeout() {
    getTestServer().clock.advance(5 * MINUTE_MS);
    const [, handleAppState] = AppState.addEventListener.mock.lastCall;
    handleAppState('active');
  }

  test('closes after 5 minutes in the background', async () => {
    await renderApp({ user: renter, path: '/vault' });
    await screen.findByText('No documents here yet');

    resumeAfterTimeout();

    expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  test('leaves the add sheet open when it closes', async () => {
    await renderApp({ user: renter, path: '/vault' });
    await pressControl('Add a document');
    await screen.findByText('Take a photo');

    resumeAfterTimeout();

    await screen.findByText(LOCK_TITLE, { includeHiddenElements: true });
    expect(screen.getByText('Take a photo')).toBeOnTheScreen();
  });

  test('covers the document picker', async () => {
    const { listing } = await createApplicationScenario({ renter });
    const device = await renderApp({ user: renter, path: `/listing-conversation/${listing.id}` });
    device.biometrics.authenticate.mockResolvedValueOnce(false);

    await pressControl('Attach a photo or document');
    await screen.findByText(LOCK_TITLE);
    expect(screen.queryByText('Passport')).toBeNull();

    await pressControl('Unlock');
    expect(await screen.findByText('Passport')).toBeOnTheScreen();
  });

  test('refuses a wrong password', async () => {
    await openWithoutBiometrics(await setPassword(renter, PASSWORD));

    await enterPassword('wrong password');

    expect(await screen.findByText("That password isn't right.")).toBeOnTheScreen();
  });

  test('opens once a user without a password has set one', async () => {
    await openWithoutBiometrics(renter);

    await pressControl('Set a password');
    await pressControl('Email me a code');
    await fillField('New password', PASSWORD);
    await fillField('Code', getTestServer().mailer.getLatestCode(renter.email));
    await pressControl('Save password');

    expect(await screen.findByText('No documents here yet')).toBeOnTheScreen();
  });

  test('erases the password hash on sign-out', async () => {
    const { secureStorage } = await openWithoutBiometrics(await setPassword(renter, PASSWORD));
    await enterPassword(PASSWORD);
    await screen.findByText('No documents here yet');
    expect(await secureStorage.get('vault-password')).not.toBeNull();

    router.dismissTo('/profile');
    await pressControl('Sign out');

    await waitFor(async () => expect(await secureStorage.get('vault-password')).toBeNull());
  });
});

test('screenshots are blocked until the last Vault screen closes', async () => {
  await createDocument(renter, { name: 'Passport' });
  const { screenProtection } = await renderApp({ user: renter, path: '/vault' });
  await pressControl('Passport');
  await screen.findByText('Only you');

  router.back();
  await waitUntilTextIsGone('Only you');
  expect(screenProtection.enable).toHaveBeenCalledTimes(1);
  expect(screenProtection.disable).not.toHaveBeenCalled();

  router.back();
  await waitFor(() => expect(screenProtection.disable).toHaveBeenCalledTimes(1));
});

describe('adding a document', () => {
  const protectedPdf = {
    name: 'Payslip.pdf',
    content: readFileSync(join(__dirname, '../../apps/server/testing/fixtures/two-pages-password-19900412.pdf')),
  };
  let device;

  beforeEach(async () => {
    device = await renderApp({ user: renter, path: '/vault' });
    await pressControl('Income');
    await pressControl('Add a document');
    await screen.findByText('Choose a file');
  });

  test('a protected PDF opens with all its pages after its password', async () => {
    device.files.setNextPick([protectedPdf]);

    await pressControl('Choose a file');
    await fillField('PDF password', '19900412');
    await pressControl('Open PDF');
    await pressControl('Payslip');
    await pressControl('Next page');

    expect(await screen.findByText('Page 2 of 2')).toBeOnTheScreen();
  });

  test('a failed upload can be retried', async () => {
    device.files.setNextPick([{ name: 'March.jpg', content: await createImage() }]);
    device.network.setState('offline');
    await pressControl('Choose a file');
    await screen.findByText('Try again');

    device.network.setState('online');
    await pressControl('Try again');

    await screen.findByText('March');
    expect(await pullRecords(renter, 'documents')).toMatchObject([{ name: 'March', category: 'income' }]);
  });

  test('an expired upload URL is refreshed', async () => {
    device.files.setNextPick([{ name: 'March.jpg', content: await createImage() }]);
    jest.spyOn(device.files, 'upload').mockResolvedValueOnce(410);

    await pressControl('Choose a file');

    expect(await screen.findByText('March')).toBeOnTheScreen();
  });

  test('a cancelled upload leaves no file', async () => {
    device.files.setNextPick([protectedPdf]);
    await pressControl('Choose a file');
    await screen.findByText('This PDF needs a password.');

    await pressControl('Cancel uploading Payslip.pdf');

    await waitFor(async () => expect(await readStoredFiles(renter)).toHaveLength(0));
    expect(device.files.countTemporaryFiles()).toBe(0);
  });

  test('a refused camera permission offers file picking', async () => {
    device.files.setNextPick('permission_denied');

    await pressControl('Take a photo');

    expect(await screen.findByText(/or choose a file instead/)).toBeOnTheScreen();
  });
});

describe('a document', () => {
  let device;

  beforeEach(async () => {
    await createDocument(renter, { name: 'Scan', content: await createImage() });
    device = await renderApp({ user: renter, path: '/vault' });
    await pressControl('Scan');
  });

  test('can be edited', async () => {
    await pressControl('Edit');
    await fillField('Name', 'Passport');
    await pressControl('ID');
    await pressControl('Save');

    await waitUntilTextIsGone('Edit document');
    expect(await pullRecords(renter, 'documents')).toMatchObject([{ name: 'Passport', category: 'id' }]);
  });

  test('can be shared as its original file', async () => {
    const expectedFile = { name: 'Scan.jpg', mime: 'image/jpeg', content: await createImage() };

    await pressControl('Share a copy');

    await waitFor(() => expect(device.files.sharedFiles).toEqual([expectedFile]));
  });

  test('can be deleted', async () => {
    await pressControl('Delete');

    expect(await screen.findByText('No documents here yet')).toBeOnTheScreen();
  });

  test('stays out of the disk cache', async () => {
    expect(await screen.findByLabelText('Page 1 of 1')).toHaveProp('cachePolicy', 'memory');
  });

  test('shows an error only after a refreshed URL has failed too', async () => {
    const failImage = () => fireEvent(screen.getByLabelText('Page 1 of 1'), 'error', { nativeEvent: {} });
    const { source } = (await screen.findByLabelText('Page 1 of 1')).props;

    await failImage();
    await waitFor(() => expect(screen.getByLabelText('Page 1 of 1').props.source).not.toEqual(source));
    await failImage();

    expect(await screen.findByText("This couldn't be loaded")).toBeOnTheScreen();
  });
});

test('the access list shows an opening as it happens', async () => {
  const scenario = await createApplicationScenario({ renter });
  const [id] = scenario.renter.documentIds;
  await renderApp({ user: renter, path: `/vault/${id}` });
  await pressControl('Who has access');
  await screen.findByText('Not opened yet');

  await scenario.professional.api.documents.openShared({ id });

  expect(await screen.findByText(/^Opened 8 Jan 2027/)).toBeOnTheScreen();
});
