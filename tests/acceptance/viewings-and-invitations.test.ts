import { pickDate, pressControl } from '@rental/mobile/testing/interactions';
import { renderApp } from '@rental/mobile/testing/render-app';
import { createRenter } from '@rental/server/testing/factories/accounts';
import { findUnusedCity } from '@rental/server/testing/factories/cities';
import { cityIds, createActiveListing } from '@rental/server/testing/factories/listings';
import { createRenterWithPreference } from '@rental/server/testing/factories/matches';
import { prepareRenter } from '@rental/server/testing/factories/profiles';
import { createVerifiedProfessional } from '@rental/server/testing/factories/verifications';
import { bookSlot, createSlot } from '@rental/server/testing/factories/viewings';
import { getTestServer } from '@rental/server/testing/test-server';
import { screen, waitFor } from '@testing-library/react-native';

let cityId;
let owner;

beforeEach(async () => {
  cityId = (await findUnusedCity()).id;
  owner = await createVerifiedProfessional();
});

test('an alert leads to a booked viewing', async () => {
  const renter = await createRenterWithPreference({ cityId });
  const listing = await createActiveListing(owner, { cityId });
  await renderApp({ user: owner, path: `/my-listings/${listing.id}` });
  await pressControl('Viewings');
  await pressControl('Offer a time');
  await pickDate('Date', '2027-01-12');
  await pickDate('Time', '17:30');
  await pressControl('Add this time');
  await screen.findByText('0 of 1 booked');
  await screen.unmount();
  await getTestServer().runQueuedJobs();

  await renderApp({ user: renter });
  await pressControl(/^Notifications/);
  await pressControl(/New homes match/);
  await pressControl('Book a viewing');
  await pressControl('17:30');
  await pressControl('Book this time');

  expect(await screen.findByText('Booked')).toBeOnTheScreen();
});

test('an invitation leads to an application', async () => {
  const renter = await prepareRenter(await createRenterWithPreference({ cityId }));
  const listing = await createActiveListing(owner, { cityId, title: 'Canal flat' });
  await renderApp({ user: renter });
  await pressControl('Filters');
  await pressControl('Let landlords invite me');
  await pressControl('Show matches');
  await waitFor(() => expect(screen.queryByRole('switch')).toBeNull());
  await screen.unmount();

  await renderApp({ user: owner, path: `/my-listings/${listing.id}` });
  await pressControl('Matching renters');
  await pressControl('Invite');
  await screen.findByText('Invited');
  await screen.unmount();

  await renderApp({ user: renter, path: '/applications' });
  await screen.findByText('Invited to apply');
  await pressControl('Canal flat');
  await pressControl('Apply');
  await pressControl('Submit');

  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
});

describe('a booked viewing in another time zone', () => {
  let listing;

  beforeEach(async () => {
    const renter = await createRenter();
    listing = await createActiveListing(owner, { cityId: cityIds.toronto });
    const viewing = await bookSlot(renter, await createSlot(owner, listing, { time: '10:00' }));
    await renderApp({ user: renter, path: `/viewings/${viewing.id}` });
  });

  test('shows both times', async () => {
    expect(await screen.findByText(/10:00 at the property/)).toBeOnTheScreen();
    expect(screen.getByText(/16:00 your time/)).toBeOnTheScreen();
  });

  test('can be moved', async () => {
    await createSlot(owner, listing, { time: '11:00' });

    await pressControl('Choose another time');
    await pressControl(/11:00/);
    await pressControl('Book this time');
    await screen.findByText('Booked');

    expect(screen.getByText(/11:00 at the property/)).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    await pressControl('Cancel viewing');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });
});
