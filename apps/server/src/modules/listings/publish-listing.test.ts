import { createRenter, createUnverifiedProfessional } from '@rental/server/testing/factories/accounts';
import { createActiveListing, createDraftListing } from '@rental/server/testing/factories/listings';
import { createVerifiedProfessional } from '@rental/server/testing/factories/verifications';
import { getTestServer } from '@rental/server/testing/test-server';

let owner;
let renter;

beforeAll(async () => {
  owner = await createVerifiedProfessional('Paul Weber');
  renter = await createRenter();
});

test('a renter can read a published listing with its verified owner', async () => {
  const { id } = await createActiveListing(owner);

  expect(await renter.api.listings.get({ id })).toMatchObject({ ownerName: 'Paul Weber', isOwnerVerified: true });
});

test('an unverified professional cannot publish', async () => {
  await expect(createActiveListing(await createUnverifiedProfessional())).rejects.toMatchObject({
    code: 'VERIFICATION_REQUIRED',
  });
});

test('PostgreSQL refuses an active listing of an unverified professional', async () => {
  const { id } = await createDraftListing(await createUnverifiedProfessional());

  const update = getTestServer().context.pool.query("UPDATE listing SET status = 'active' WHERE id = $1", [id]);

  await expect(update).rejects.toMatchObject({ constraint: 'listing_active_owner_id_fkey' });
});

test('publishing twice changes nothing', async () => {
  const listing = await createActiveListing(owner);

  expect(await owner.api.listings.publish({ id: listing.id })).toEqual(listing);
});

test('an archived listing is hidden from renters', async () => {
  const { id } = await createActiveListing(owner);
  await owner.api.listings.archive({ id });

  expect(await renter.api.listings.getMany({ ids: [id] })).toEqual([]);
});

test('a published listing cannot be deleted', async () => {
  const { id } = await createActiveListing(owner);

  await expect(owner.api.listings.deleteDraft({ id })).rejects.toMatchObject({ code: 'INVALID_STATE' });
});
