import { randomUUID } from 'node:crypto';
import { createUnverifiedProfessional } from '@rental/server/testing/factories/accounts';
import { buildListingFields, createDraftListing, createPhoto } from '@rental/server/testing/factories/listings';

let professional;

beforeAll(async () => {
  professional = await createUnverifiedProfessional();
});

test('stores every field', async () => {
  const fields = buildListingFields({ baths: 1.5, fees: [{ label: 'Heating', amount: 9_000, frequency: 'monthly' }] });
  const { id } = await createDraftListing(professional, fields);

  expect(await professional.api.listings.get({ id })).toMatchObject(fields);
});

test('ignores a status sent by the client', async () => {
  expect(await createDraftListing(professional, { status: 'active' })).toMatchObject({ status: 'draft' });
});

test('a repeated request returns the first result', async () => {
  const input = { id: randomUUID(), ...buildListingFields() };
  const listing = await professional.api.listings.create(input);

  expect(await professional.api.listings.create(input)).toEqual({ ...listing, updatedAt: expect.any(String) });
});

test('a retry saves what was edited since the first request', async () => {
  const { id } = await createDraftListing(professional, { rent: 140_000 });

  expect(await createDraftListing(professional, { id, rent: 150_000 })).toMatchObject({ id, rent: 150_000 });
});

test("the id of another owner's listing reveals nothing of it", async () => {
  const { id } = await createDraftListing(await createUnverifiedProfessional());

  await expect(createDraftListing(professional, { id })).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test("refuses another owner's photo", async () => {
  const photoId = await createPhoto(await createUnverifiedProfessional());

  await expect(createDraftListing(professional, { photoIds: [photoId] })).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test.each([
  ['an unknown city', { cityId: 1 }],
  ['a fraction of a minor unit', { rent: 1400.5 }],
  ['30 February', { availableFrom: '2027-02-30' }],
  ['a NUL character', { title: 'a\0b' }],
  ['21 photos', { photoIds: Array.from({ length: 21 }, () => randomUUID()) }],
])('refuses %s', async (_description, fields) => {
  await expect(createDraftListing(professional, fields)).rejects.toMatchObject({ code: 'BAD_REQUEST' });
});
