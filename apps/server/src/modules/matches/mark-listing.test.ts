import { findUnusedCity } from '@rental/server/testing/factories/cities';
import { createActiveListing } from '@rental/server/testing/factories/listings';
import { createRenterWithPreference, listAllMatches } from '@rental/server/testing/factories/matches';
import { createVerifiedProfessional } from '@rental/server/testing/factories/verifications';

let owner;
let renter;
let listing;

beforeEach(async () => {
  const { id: cityId } = await findUnusedCity();
  owner = await createVerifiedProfessional();
  renter = await createRenterWithPreference({ cityId });
  listing = await createActiveListing(owner, { cityId });
});

test('a hidden listing leaves Matches', async () => {
  await renter.api.matches.markListing({ id: listing.id, kind: 'hidden' });

  expect(await listAllMatches(renter)).toEqual([]);
});

test('a saved listing stays in Matches', async () => {
  await renter.api.matches.markListing({ id: listing.id, kind: 'saved' });

  expect(await listAllMatches(renter)).toMatchObject([{ id: listing.id }]);
});

test('of a saved listing that is archived, the renter keeps only the title', async () => {
  const { id, title } = listing;
  await renter.api.matches.markListing({ id, kind: 'saved' });
  const { cursor } = await renter.api.sync.pull({});

  await owner.api.listings.archive({ id });

  expect((await renter.api.sync.pull({ cursor })).changes).toEqual([
    { collection: 'listingPreviews', id, record: { id, title, status: 'archived', summary: null } },
  ]);
});
