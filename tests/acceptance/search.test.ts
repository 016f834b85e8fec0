import {
  fillField,
  pickOption,
  pressControl,
  pullToRefresh,
  waitUntilTextIsGone,
} from '@rental/mobile/testing/interactions';
import { renderApp } from '@rental/mobile/testing/render-app';
import { createEmail, createRenter, createUnverifiedProfessional } from '@rental/server/testing/factories/accounts';
import { findUnusedCity } from '@rental/server/testing/factories/cities';
import { createActiveListing, createDraftListing } from '@rental/server/testing/factories/listings';
import { createRenterWithPreference } from '@rental/server/testing/factories/matches';
import { createPendingVerification, createVerifiedProfessional } from '@rental/server/testing/factories/verifications';
import { pullRecords } from '@rental/server/testing/pull-records';
import { getTestServer } from '@rental/server/testing/test-server';
import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Platform } from 'react-native';

const EMPTY_TEXT = 'No units match yet — widen your rent or area';

let cityId;
let owner;
let renter;

beforeEach(async () => {
  cityId = (await findUnusedCity()).id;
  owner = await createVerifiedProfessional();
  renter = await createRenterWithPreference({ cityId, maxRent: 150_000, minBeds: 2 });
});

test('check 1: a new renter who saves preferences sees the empty state', async () => {
  const email = createEmail();
  await renderApp();
  await fillField('Email', email);
  await pressControl('Email me a code');
  await screen.findByLabelText('Code');
  await fillField('Code', getTestServer().mailer.getLatestCode(email));
  await pressControl('Continue');
  await pressControl('Renter');
  await fillField('Full name', 'Rita Okafor');
  await pressControl('Create account');

  await pickOption('Country', 'Portugal');
  await pickOption('City', 'lisboa', 'Lisbon');
  await pressControl('Continue');
  await fillField('Maximum rent', '1500');
  await pressControl('Continue');
  await pressControl('2+');
  await pressControl('Show matches');

  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('check 2: a refresh shows a newly published listing with a verified badge', async () => {
  await renderApp({ user: renter });
  await screen.findByText(EMPTY_TEXT);
  await createActiveListing(owner, { cityId, title: 'Canal flat', beds: 2, rent: 140_000 });

  await pullToRefresh();

  expect(within(await screen.findByRole('button', { name: 'Canal flat' })).getByText('Verified')).toBeOnTheScreen();
});

test('check 3: a listing over the maximum rent does not appear', async () => {
  await createActiveListing(owner, { cityId, rent: 140_000 });
  await createActiveListing(owner, { cityId, rent: 160_000 });

  await renderApp({ user: renter });

  expect(await screen.findByText('€1,400')).toBeOnTheScreen();
  expect(screen.queryByText('€1,600')).toBeNull();
});

test('check 4: an unverified professional cannot publish', async () => {
  const user = await createUnverifiedProfessional();
  await createPendingVerification(user);
  const { id } = await createDraftListing(user);
  await renderApp({ user, path: `/my-listings/${id}` });

  await pressControl('Publish');

  expect(await screen.findByText(/verification pending/)).toBeOnTheScreen();
  expect(await user.api.listings.get({ id })).toMatchObject({ status: 'draft' });
});

test('the filter sheet changes the matches', async () => {
  await createActiveListing(owner, { cityId, rent: 160_000 });
  await renderApp({ user: renter });

  await pressControl('Filters');
  await fillField('Maximum rent', '1 600');
  await pressControl('Show matches');

  expect(await screen.findByText('€1,600')).toBeOnTheScreen();
});

test('a country with another currency clears the budget', async () => {
  await renderApp({ user: renter });
  await pressControl('Filters');

  await pickOption('Country', 'Japan');

  expect(await screen.findByLabelText('Maximum rent')).toHaveDisplayValue('');
});

test('a suggestion widens the search in one tap', async () => {
  await createActiveListing(owner, { cityId, rent: 155_000 });
  await renderApp({ user: renter });

  await pressControl('€100 more adds 1 home');

  expect(await screen.findByText('€1,550')).toBeOnTheScreen();
});

test('hiding a listing can be undone', async () => {
  await createActiveListing(owner, { cityId, title: 'Canal flat' });
  await renderApp({ user: renter });
  await pressControl('Hide Canal flat');
  await waitUntilTextIsGone('Canal flat');

  await pressControl('Undo');

  expect(await screen.findByRole('button', { name: 'Canal flat' })).toBeOnTheScreen();
});

test('a second listing is saved while the first is still being sent', async () => {
  const { id } = await createActiveListing(owner, { cityId, title: 'Attic' });
  await createActiveListing(owner, { cityId, title: 'Loft' });
  const device = await renderApp({ user: renter });
  const firstResponse = Promise.withResolvers();
  device.network.intercept(`/listings/${id}/mark`, (sendRequest) => firstResponse.promise.then(sendRequest));

  // `pressControl` would wait for the response.
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Save Attic' }));
  await pressControl('Save Loft');
  firstResponse.resolve();

  await waitFor(() => expect(screen.getAllByRole('checkbox', { checked: true, disabled: false })).toHaveLength(2));
});

test('a saved listing shows that its rent dropped', async () => {
  const listing = await createActiveListing(owner, { cityId, title: 'Canal flat', rent: 140_000 });
  await renderApp({ user: renter });
  await pressControl('Save Canal flat');
  await screen.findByRole('checkbox', { checked: true, disabled: false });

  await owner.api.listings.update({ ...listing, rent: 130_000 });
  await pressControl('Saved and hidden');

  expect(await screen.findByText('Down from €1,400')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button returns to the previous step of onboarding', async () => {
    await renderApp({ user: await createRenter() });
    await pickOption('City', 'berl', /^Berlin/);
    await pressControl('Continue');
    await screen.findByLabelText('Maximum rent');

    await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await screen.findByRole('button', { name: 'City' })).toBeOnTheScreen();
  });
}

test('a save that ends after its screen was closed leaves the current screen open', async () => {
  const release = Promise.withResolvers();
  const device = await renderApp({ user: renter, path: '/edit-profile' });
  device.network.intercept('/profile', (sendRequest) => release.promise.then(sendRequest));
  await pressControl('Save');
  router.replace('/saved');
  await screen.findByText('Nothing saved yet');

  release.resolve();
  await waitFor(async () => expect(await pullRecords(renter, 'profiles')).toHaveLength(1));
  // Pulls run in order, so this listing shows only after the save has ended.
  const { id, title } = await createActiveListing(owner, { cityId, currency: 'CHF' });
  await renter.api.matches.markListing({ id, kind: 'saved' });

  expect(await screen.findByText(title)).toBeOnTheScreen();
});
