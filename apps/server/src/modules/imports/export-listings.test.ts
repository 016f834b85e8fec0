import { createUnverifiedProfessional } from '@rental/server/testing/factories/accounts';
import { downloadFile, fetchPath } from '@rental/server/testing/factories/documents';
import { importTable } from '@rental/server/testing/factories/imports';
import { buildListingFields, cityIds, createDraftListing } from '@rental/server/testing/factories/listings';
import { pullRecords } from '@rental/server/testing/pull-records';

let owner;

beforeEach(async () => {
  owner = await createUnverifiedProfessional();
});

const downloadExport = async () => downloadFile((await owner.api.imports.getExportUrl()).url);

test.each([
  ['quotes, delimiters and line breaks', { title: 'The "Loft"; 東京|A', description: 'One,\n\ntwo' }],
  ['text that resembles a formula', { title: '=1+1', district: "'=2", description: '- Balcony\n- Lift' }],
  ['text that resembles an empty cell', { title: 'N/A', addressLine: '-', district: 'Nan' }],
  ['three decimals', { currency: 'KWD', rent: 350_125, sizeM2: 68.125 }],
  ['another country', { cityId: cityIds.toronto, currency: 'CAD', sizeM2: 1389 * 0.09290304 }],
  ['empty values', { description: '', sizeM2: null, deposit: 0, beds: 0, amenities: [] }],
  [
    'fees',
    {
      fees: [
        { label: 'Heating: gas (estimate)', amount: 8050, frequency: 'monthly' },
        { label: 'Keys', amount: 2000, frequency: 'one_time' },
      ],
    },
  ],
])('a listing with %s imports unchanged into another account', async (_description, fields) => {
  const otherOwner = await createUnverifiedProfessional();
  await createDraftListing(owner, fields);

  await importTable(otherOwner, await downloadExport());

  expect(await pullRecords(otherOwner, 'listings')).toMatchObject([buildListingFields(fields)]);
});

test("an export imported into its own account changes none of the owner's listings", async () => {
  const listing = await createDraftListing(owner);

  await importTable(owner, await downloadExport());

  expect(await pullRecords(owner, 'listings')).toEqual([{ ...listing, updatedAt: expect.any(String) }]);
});

test('exports every page of listings', async () => {
  await importTable(owner, ['address,rent', ...Array(501).fill('Weserstraße 5,900')]);

  expect(await importTable(owner, await downloadExport())).toMatchObject({ createdCount: 0, updatedCount: 501 });
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line'])('escapes the formula %j', async (description) => {
  await createDraftListing(owner, { description });

  expect((await downloadExport()).toString()).toContain(`"'${description}"`);
});

test("refuses an export URL that was changed to another owner's id", async () => {
  const otherOwner = await createUnverifiedProfessional();
  const { url } = await owner.api.imports.getExportUrl();

  const response = await fetchPath(url.replace(owner.id, otherOwner.id));

  expect(response.status).toBe(403);
});
