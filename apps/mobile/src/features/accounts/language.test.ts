import { createFakeDevice } from '@rental/mobile/testing/fake-device';
import { fillField, pressControl } from '@rental/mobile/testing/interactions';
import { renderApp } from '@rental/mobile/testing/render-app';
import { createApplicationScenario } from '@rental/server/testing/factories/applications';
import { createLeaseScenario } from '@rental/server/testing/factories/leases';
import { createDraftListing } from '@rental/server/testing/factories/listings';
import { createVerifiedProfessional } from '@rental/server/testing/factories/verifications';
import { pullRecords } from '@rental/server/testing/pull-records';
import { screen, waitFor } from '@testing-library/react-native';

let user;

beforeEach(async () => {
  user = await createVerifiedProfessional();
});

async function createDevice(languageTag, setting = 'device') {
  const device = createFakeDevice();
  await device.secureStorage.set('language', setting);
  return { ...device, locale: { ...device.locale, languageTag } };
}

async function chooseGerman() {
  await pressControl('Language');
  await pressControl('Deutsch');
  await screen.findByText('Angemeldete Geräte');
}

function waitForServerLanguage(language) {
  return waitFor(async () => expect(await pullRecords(user, 'users')).toMatchObject([{ language }]));
}

test.each([
  ['es-MX', 'Alquila con gente de confianza'],
  ['fr-FR', 'Rent with people you can trust'],
])('a phone set to %s shows %j', async (languageTag, expectedText) => {
  await renderApp({ device: await createDevice(languageTag) });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("the server learns that the phone's language changed", async () => {
  await renderApp({ user, device: await createDevice('es-MX') });

  await waitForServerLanguage('es');
});

test('a language chosen offline reaches the server on reconnect', async () => {
  const device = await renderApp({ user, path: '/account' });
  await screen.findByText('Language');
  device.network.setState('offline');
  await chooseGerman();

  device.network.setState('online');

  await waitForServerLanguage('de');
});

test('the chosen language survives a restart', async () => {
  const device = await renderApp({ user, path: '/account' });
  await chooseGerman();

  await screen.unmount();
  await renderApp({ device, path: '/account' });
  await pressControl('Sprache');

  expect(await screen.findByRole('radio', { name: 'Deutsch', checked: true })).toBeOnTheScreen();
});

test('"Same as phone" undoes a choice', async () => {
  await renderApp({ user, path: '/account', device: await createDevice('es-ES', 'en') });

  await pressControl('Language');
  await pressControl('Same as phone');

  expect(await screen.findByText('Tus dispositivos')).toBeOnTheScreen();
});

describe('in German on a British phone', () => {
  let device;

  beforeEach(async () => {
    device = await createDevice('en-GB', 'de');
  });

  test.each([
    ['German month names', '1. März 2027'],
    ['a German due day', '3. des Monats'],
    ['British amounts', '€1,400.50'],
  ])('a lease shows %s', async (_description, expectedText) => {
    const { renter, lease } = await createLeaseScenario({
      offer: { startDate: '2027-03-01', dueDay: 3, rent: 140_050 },
    });

    await renderApp({ user: renter, path: `/leases/${lease.id}`, device });

    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  });

  test('an ambiguous amount is read with the British decimal point', async () => {
    const listing = await createDraftListing(user, { currency: 'KWD' });
    await renderApp({ user, path: `/my-listings/${listing.id}/edit`, device });

    await pressControl('Kosten');
    await fillField('Monatsmiete', '1.400');
    await pressControl('Speichern');

    await waitFor(async () => expect(await pullRecords(user, 'listings')).toMatchObject([{ rent: 1_400 }]));
  });

  test('a lease can be offered in Spanish', async () => {
    const { professional, application } = await createApplicationScenario();
    await renderApp({ user: professional, path: `/offer/${application.id}`, device });

    await pressControl('Español');
    await pressControl('Vertrag senden');

    await waitFor(async () => expect(await pullRecords(professional, 'leases')).toMatchObject([{ locale: 'es' }]));
  });
});
