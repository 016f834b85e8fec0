import {
  continueTo,
  fillField,
  pickDate,
  pickOption,
  pressControl,
  waitUntilTextIsGone,
} from '@rental/mobile/testing/interactions';
import { renderApp } from '@rental/mobile/testing/render-app';
import { createUnverifiedProfessional } from '@rental/server/testing/factories/accounts';
import { cityIds, createDraftListing } from '@rental/server/testing/factories/listings';
import { createRenterWithPreference } from '@rental/server/testing/factories/matches';
import { createVerifiedProfessional } from '@rental/server/testing/factories/verifications';
import { pullRecords } from '@rental/server/testing/pull-records';
import { getTestServer } from '@rental/server/testing/test-server';
import { screen } from '@testing-library/react-native';

let owner;

beforeEach(async () => {
  owner = await createVerifiedProfessional();
});

async function chooseFile(lines) {
  const device = await renderApp({ user: owner, path: '/listings' });
  await pressControl('Import a spreadsheet');
  device.files.setNextPick([{ name: 'homes.csv', content: Buffer.from(lines.join('\n')) }]);
  await pressControl('Choose a file');
}

test("an imported listing reaches a renter's Matches", async () => {
  const renter = await createRenterWithPreference({ cityId: cityIds.munich, maxRent: 150_000, minBeds: 2 });
  await chooseFile(['Adresse;Ort;Kaltmiete;Zimmer;Möbliert', 'Isarstraße 5;munchen;1.100 €;3;Semi-Furnished']);
  await continueTo('Fill in the gaps');
  await continueTo('What does “Semi-Furnished” mean?');
  await pressControl('Yes');
  await continueTo('Ready to import');
  await pressControl('Import');
  await screen.findByText('0 of 1 saved. You can leave this screen.');
  await getTestServer().runQueuedJobs();
  await pressControl('Publish 1 draft');
  await screen.findByText('Published. Renters can now find these homes.');
  await screen.unmount();

  await renderApp({ user: renter });

  expect(await screen.findByText('€1,100')).toBeOnTheScreen();
});

test('the preview names a bad row by its number', async () => {
  await chooseFile(['address,city,rent,beds', 'Weserstraße 5,Hamburg,900,1', 'Weserstraße 6,Hamburg,POA,1']);
  await continueTo('Fill in the gaps');

  await continueTo("Rent: can't be read");

  expect(screen.getByText('Row 3 has “POA”')).toBeOnTheScreen();
});

test('the preview uses a corrected column and the values given for what the file lacks', async () => {
  await chooseFile(['address,asking', '1 High Street,300']);
  await pressControl('asking');
  await pressControl('Rent');
  await continueTo('Fill in the gaps');
  await pickOption('Country', 'United Kingdom');
  await pickOption('City', 'liverpool', 'Liverpool, England');
  await pressControl('Weekly');
  await fillField('Bedrooms', '2');

  await continueTo('2-bedroom home at 1 High Street');

  expect(screen.getByText('£1,300')).toBeOnTheScreen();
});

test('a file without a city or bedrooms requires both', async () => {
  await chooseFile(['address,rent', 'Weserstraße 5,900']);
  await continueTo('Fill in the gaps');

  await pressControl('Continue');

  expect(await screen.findAllByText('This is required')).toHaveLength(2);
});

test('a picked date stands in for a text that is not a date', async () => {
  await chooseFile(['address,city,rent,beds,available', 'Weserstraße 5,Hamburg,900,1,Call us']);
  await continueTo('Fill in the gaps');
  await continueTo('What does “Call us” mean?');
  await pickDate('Or from a date', '2027-05-01');

  await pressControl('Continue');

  expect(await screen.findByText('Available from 1 May 2027')).toBeOnTheScreen();
});

test('a file without rows is refused with the reason', async () => {
  await chooseFile(['address,rent']);

  expect(await screen.findByText('This file has no rows to import.')).toBeOnTheScreen();
});

test('Listings shares an export', async () => {
  await createDraftListing(owner, { title: 'Garden flat' });
  const device = await renderApp({ user: owner, path: '/listings' });

  await pressControl('More actions');
  await pressControl('Export as CSV');
  await waitUntilTextIsGone('Export as CSV');

  expect(device.files.sharedFiles[0].content.toString()).toContain('"Garden flat"');
});

test('Listings publishes all drafts together', async () => {
  await Promise.all([createDraftListing(owner), createDraftListing(owner)]);
  await renderApp({ user: owner, path: '/listings' });

  await pressControl('More actions');
  await pressControl('Publish drafts together');
  await pressControl('Publish 2 drafts');
  await waitUntilTextIsGone('Publish 2 drafts');

  expect(await pullRecords(owner, 'listings')).toMatchObject([{ status: 'active' }, { status: 'active' }]);
});

test('publishing drafts leads an unverified owner to verification', async () => {
  const professional = await createUnverifiedProfessional();
  await createDraftListing(professional);
  await renderApp({ user: professional, path: '/listings?filter=draft' });

  await pressControl('Publish 1 draft');

  expect(await screen.findByRole('button', { name: 'Go to verification' })).toBeOnTheScreen();
});
