import { findUnusedCity } from '@rental/server/testing/factories/cities';
import { createActiveListing } from '@rental/server/testing/factories/listings';
import { createRenterWithPreference } from '@rental/server/testing/factories/matches';
import { createVerifiedProfessional } from '@rental/server/testing/factories/verifications';

async function listSuggestions(preference, listings) {
  const { id: cityId } = await findUnusedCity();
  const owner = await createVerifiedProfessional();
  await Promise.all(listings.map((fields) => createActiveListing(owner, { ...fields, cityId })));
  return (await createRenterWithPreference({ ...preference, cityId })).api.matches.listSuggestions();
}

test('suggests the next round budget that adds a listing', async () => {
  const listings = [150_000, 162_000, 170_000, 170_001].map((rent) => ({ rent }));

  expect(await listSuggestions({ maxRent: 150_000 }, listings)).toMatchObject([
    { kind: 'rent', preference: { maxRent: 170_000 }, addedCount: 2 },
  ]);
});

test('suggests one bedroom fewer', async () => {
  expect(await listSuggestions({ minBeds: 2 }, [{ beds: 0 }, { beds: 1 }, { beds: 2 }])).toMatchObject([
    { kind: 'beds', preference: { minBeds: 1 }, addedCount: 1 },
  ]);
});

test('suggests the date on which the next listing is available', async () => {
  const listings = [{ availableFrom: '2027-05-01' }, { availableFrom: '2027-09-01' }];

  expect(await listSuggestions({ moveIn: '2027-02-01' }, listings)).toMatchObject([
    { kind: 'date', preference: { moveIn: '2027-05-01' }, addedCount: 1 },
  ]);
});

test('suggests the local currency with the median rent as its budget', async () => {
  const listings = [90_000, 120_000, 300_000].map((rent) => ({ rent, currency: 'EUR' }));

  expect(await listSuggestions({ currency: 'USD' }, listings)).toMatchObject([
    { kind: 'currency', preference: { currency: 'EUR', maxRent: 120_000 }, addedCount: 2 },
  ]);
});
