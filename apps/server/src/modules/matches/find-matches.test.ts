import { calculateMatchScore, isListingMatch } from '@rental/domain/matches';
import { addDays } from '@rental/domain/values';
import { createRenter } from '@rental/server/testing/factories/accounts';
import { cityIds, createActiveListing, createDraftListing } from '@rental/server/testing/factories/listings';
import { listAllMatches } from '@rental/server/testing/factories/matches';
import { createVerifiedProfessional } from '@rental/server/testing/factories/verifications';
import * as fc from 'fast-check';

// Few distinct rents and clustered dates produce ties, full pages on one date and scores of exactly 0.
const rent = fc.integer({ min: 1, max: 10 }).map((step) => step * 20_000);
const date = fc
  .oneof(fc.integer({ min: -70, max: 40 }), fc.constantFrom(-50, -30, -1, 0, 0, 0, 2, 30, 31))
  .map((dayCount) => addDays('2027-03-01', dayCount));
const cityId = fc.constantFrom(...Array(9).fill(cityIds.berlin), cityIds.munich);
const currency = fc.constantFrom(...Array(9).fill('EUR'), 'USD');
const bedCount = fc.integer({ min: 0, max: 3 });

const listingFields = fc.record({
  cityId,
  currency,
  rent,
  availableFrom: date,
  beds: bedCount,
  furnished: fc.boolean(),
  petsAllowed: fc.boolean(),
});

const preferenceFields = fc.record({
  cityId,
  currency,
  maxRent: fc.oneof(rent, fc.integer({ min: 1, max: 400_000 })),
  moveIn: date,
  minBeds: fc.constantFrom(0, 0, 0, 1, 3),
  pets: fc.boolean(),
  furnished: fc.constantFrom('any', 'any', 'yes', 'no'),
});

function compareMatches(left, right) {
  if (left.score !== right.score) {
    return right.score - left.score;
  }
  if (left.score === 0 && left.rent !== right.rent) {
    return left.rent - right.rent;
  }
  return left.id < right.id ? -1 : 1;
}

function rankListings(listings, preference) {
  return listings
    .filter((listing) => isListingMatch(listing, preference))
    .map((listing) => ({ ...listing, score: calculateMatchScore(listing, preference) }))
    .sort(compareMatches);
}

test('paging through Matches equals the domain rules applied to every listing', async () => {
  const owner = await createVerifiedProfessional();
  const renter = await createRenter();
  const listings = [await createDraftListing(owner, { rent: 1 })];
  for (const fields of await fc.sample(listingFields, { seed: 1, numRuns: 200 })) {
    listings.push(await createActiveListing(owner, fields));
  }

  const property = fc.asyncProperty(preferenceFields, async (preference) => {
    await renter.api.matches.savePreference({ ...preference });

    const matches = await listAllMatches(renter);

    expect(matches.map(({ id }) => id)).toEqual(rankListings(listings, preference).map(({ id }) => id));
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});

test('a renter without a preference has no matches', async () => {
  expect(await listAllMatches(await createRenter())).toEqual([]);
});
