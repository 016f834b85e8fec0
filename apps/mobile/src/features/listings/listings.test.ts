import {
  continueTo,
  fillField,
  pickDate,
  pickOption,
  pressControl,
  waitUntilTextIsGone,
} from '@rental/mobile/testing/interactions';
import { renderApp } from '@rental/mobile/testing/render-app';
import { createRenter } from '@rental/server/testing/factories/accounts';
import { createApplicationScenario } from '@rental/server/testing/factories/applications';
import { createImage } from '@rental/server/testing/factories/documents';
import {
  cityIds,
  createActiveListing,
  createDraftListing,
  createPhoto,
} from '@rental/server/testing/factories/listings';
import { createTenancy } from '@rental/server/testing/factories/tenancies';
import {
  createVerifiedProfessional,
  revokeProfessional,
  verifyProfessional,
} from '@rental/server/testing/factories/verifications';
import { screen, waitFor } from '@testing-library/react-native';

let owner;

beforeEach(async () => {
  owner = await createVerifiedProfessional();
});

async function openEditor(part, fields) {
  const { id } = await createDraftListing(owner, fields);
  const device = await renderApp({ user: owner, path: `/my-listings/${id}` });
  await pressControl('Edit');
  await pressControl(part);
  await screen.findByRole('radio', { name: part, checked: true });
  return { id, device };
}

async function saveListing(id) {
  await pressControl('Save');
  await screen.findByRole('button', { name: 'Publish' });
  return owner.api.listings.get({ id });
}

describe('the editor', () => {
  test('a new listing can be published', async () => {
    await renderApp({ user: owner });
    await pressControl('New listing');

    await pickOption('City', 'muenchen', 'Munich, Bavaria');
    await fillField('Street address', 'Türkenstraße 5');
    await continueTo('What is it like?');
    await fillField('Bedrooms', '0');
    await continueTo('What else does it offer?');
    await continueTo('What does it cost?');
    await fillField('Monthly rent', '1.400,50');
    await fillField('Deposit', '0');
    await pickDate('Available from', '2027-03-01');
    await continueTo('Show it at its best');
    await fillField('Title', 'Attic studio');
    await pressControl('Save draft');
    await pressControl('Publish');

    expect(await screen.findByText('Active')).toBeOnTheScreen();
    expect(screen.getByText('€1,400.50')).toBeOnTheScreen();
  });

  test('stays on a part that has an invalid field', async () => {
    await openEditor('Location');
    await fillField('Street address', '');

    await pressControl('Costs');

    expect(await screen.findByText('This is required')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Monthly rent')).toBeNull();
  });

  test('names excess decimals beside the field', async () => {
    await openEditor('Costs');

    await fillField('Monthly rent', '1400.505');

    expect(await screen.findByText('Use at most 2 decimal places')).toBeOnTheScreen();
  });

  test('a change of currency keeps the digits that were typed', async () => {
    const { id } = await openEditor('Costs', { rent: 140_000, currency: 'EUR' });

    await pickOption('Currency', 'jpy', 'Japanese Yen');

    expect(await saveListing(id)).toMatchObject({ rent: 1400, currency: 'JPY' });
  });

  test('adds a photo from the library', async () => {
    const { id, device } = await openEditor('Photos & text');
    device.files.setNextPick([{ name: 'kitchen.jpg', content: await createImage() }]);

    await pressControl('Add photos');
    await pressControl('Choose from photos');
    await screen.findByRole('button', { name: 'Photo 1 of 1' });

    expect((await saveListing(id)).photoIds).toHaveLength(1);
  });

  test('offers a photo that was taken while Android had ended the app', async () => {
    const { files } = (await openEditor('Photos & text')).device;
    files.setNextPick([{ name: 'camera.jpg', content: await createImage() }]);
    jest.spyOn(files, 'recoverPickedFiles').mockResolvedValueOnce(await files.pick());

    await pressControl('Add photos');
    await pressControl('Use the photo from before the app restarted');

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  test('makes another photo the cover', async () => {
    const [firstId, secondId] = [await createPhoto(owner), await createPhoto(owner)];
    const { id } = await openEditor('Photos & text', { photoIds: [firstId, secondId] });

    await pressControl('Photo 2 of 2');
    await pressControl('Make it the cover');

    expect((await saveListing(id)).photoIds).toEqual([secondId, firstId]);
  });

  test('a failed save keeps the input', async () => {
    const { device } = await openEditor('Photos & text');
    await fillField('Title', 'Renovated flat');
    device.network.setState('offline');

    await pressControl('Save');

    expect(await screen.findByText("You're offline — try again when connected")).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Renovated flat');
  });
});

test('letting a home again publishes it from the day after its tenancy', async () => {
  const { listing } = await createTenancy({ professional: owner, offer: { endDate: '2028-01-31' } });
  await renderApp({ user: owner, path: `/my-listings/${listing.id}` });

  await pressControl('Let again');
  await pressControl('Publish');

  await screen.findByText('Active');
  expect(await owner.api.listings.get({ id: listing.id })).toMatchObject({ availableFrom: '2028-02-01' });
});

describe('after a revocation and a new approval', () => {
  let listings;

  beforeEach(async () => {
    listings = [await createActiveListing(owner), await createActiveListing(owner)];
    await revokeProfessional(owner);
    await verifyProfessional(owner);
  });

  test('the approval leads to republishing all listings at once', async () => {
    await renderApp({ user: owner, path: '/verification' });

    await pressControl('Go to your listings');
    await pressControl('Republish 2 listings');

    await screen.findByRole('radio', { name: 'Active', checked: true });
    const ids = listings.map(({ id }) => id);
    expect(await owner.api.listings.getMany({ ids })).toMatchObject([{ status: 'active' }, { status: 'active' }]);
  });

  test('a listing can be kept archived', async () => {
    const [{ id }] = listings;
    await renderApp({ user: owner, path: `/my-listings/${id}` });

    await pressControl('Keep archived');

    await waitUntilTextIsGone('Keep archived');
    expect(await owner.api.listings.get({ id })).toMatchObject({ status: 'archived', wasAutoArchived: false });
  });
});

describe('the list', () => {
  test('filters the listings that have applicants to review', async () => {
    await createApplicationScenario({ professional: owner, listing: { title: 'Attic' } });
    await createActiveListing(owner, { title: 'Loft' });

    await renderApp({ user: owner, path: '/listings?filter=toReview' });

    await screen.findByText('1 to review');
    expect(screen.queryByText('Loft')).toBeNull();
  });

  test('shows a listing that another device creates', async () => {
    await renderApp({ user: owner, path: '/listings' });
    await screen.findByText('No listings yet');

    await createDraftListing(owner, { title: 'Garden flat' });

    expect(await screen.findByRole('button', { name: 'Garden flat' })).toBeOnTheScreen();
  });

  test('a search ignores accents', async () => {
    await createDraftListing(owner, { title: 'Attic', addressLine: 'Müllerstraße 1' });
    await createDraftListing(owner, { title: 'Loft' });
    await renderApp({ user: owner, path: '/listings' });
    await screen.findByText('Loft');

    await fillField('Search by title or address', 'muller');
    await waitUntilTextIsGone('Loft');

    expect(screen.getByText('Attic')).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  test('shows the size in square feet where that is the habit', async () => {
    const { id } = await createActiveListing(owner, { cityId: cityIds.toronto, sizeM2: 92.9 });

    await renderApp({ user: await createRenter(), path: `/listings/${id}` });

    expect(await screen.findByText('2 beds · 1 bath · 1,000 sq ft')).toBeOnTheScreen();
  });

  test("opens the address in the phone's maps app", async () => {
    const { id } = await createActiveListing(owner, { addressLine: 'Ufer 12', district: '' });
    const { links } = await renderApp({ user: await createRenter(), path: `/listings/${id}` });

    await pressControl('Open in Maps');

    await waitFor(() => expect(links.openMap).toHaveBeenCalledWith(expect.stringMatching(/^Ufer 12, Berlin/)));
  });

  test('shares a link that the server serves', async () => {
    const { id } = await createActiveListing(owner, { title: 'Shared loft' });
    const { links, network } = await renderApp({ user: await createRenter(), path: `/listings/${id}` });

    await pressControl('Share');

    const response = await network.fetch(links.shareUrl.mock.lastCall[0]);
    expect(await response.text()).toContain('Shared loft');
  });

  test('adds the fees to what is due at move-in', async () => {
    const fees = [{ label: 'Keys', amount: 5_000, frequency: 'one_time' }];
    const { id } = await createActiveListing(owner, { rent: 100_000, deposit: 200_000, fees });

    await renderApp({ user: await createRenter(), path: `/listings/${id}` });

    expect(await screen.findByLabelText('Due at move-in: €3,050')).toBeOnTheScreen();
  });
});
