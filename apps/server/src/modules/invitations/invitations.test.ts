import { findUnusedCity } from '@rental/server/testing/factories/cities';
import { createActiveListing, createDraftListing } from '@rental/server/testing/factories/listings';
import { buildPreferenceFields, createRenterWithPreference } from '@rental/server/testing/factories/matches';
import { prepareRenter } from '@rental/server/testing/factories/profiles';
import { createVerifiedProfessional } from '@rental/server/testing/factories/verifications';
import { pullRecords } from '@rental/server/testing/pull-records';
import { getTestServer } from '@rental/server/testing/test-server';

let cityId;
let owner;
let renter;
let listing;

beforeEach(async () => {
  cityId = (await findUnusedCity()).id;
  owner = await createVerifiedProfessional();
  renter = await createRenterWithPreference({ cityId, isDiscoverable: true, moveIn: '2027-02-15', pets: true });
  listing = await createActiveListing(owner, { cityId });
});

function listRenters({ id } = listing) {
  return owner.api.invitations.listRenters({ listingId: id });
}

function inviteRenter(summary) {
  return owner.api.invitations.send({ listingId: listing.id, summaryId: summary.id });
}

test('a summary holds nothing that identifies the renter', async () => {
  await prepareRenter(renter, { occupants: 2 });

  expect(await listRenters()).toEqual([
    {
      id: expect.not.stringContaining(renter.id),
      moveIn: '2027-02-15',
      occupants: 2,
      pets: true,
      isReadyToApply: true,
      isInvited: false,
    },
  ]);
});

test("a renter's summary has another id for each listing", async () => {
  const otherListing = await createActiveListing(owner, { cityId });

  const [summary] = await listRenters();
  const [otherSummary] = await listRenters(otherListing);

  expect(summary.id).not.toBe(otherSummary.id);
});

describe('a renter who has opted out', () => {
  let summary;

  beforeEach(async () => {
    [summary] = await listRenters();
    await renter.api.matches.savePreference(buildPreferenceFields({ cityId, isDiscoverable: false }));
  });

  test('does not appear', async () => {
    expect(await listRenters()).toEqual([]);
  });

  test('cannot be invited through an earlier summary', async () => {
    await expect(inviteRenter(summary)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });
});

test('a suspended renter does not appear', async () => {
  const { context, clock } = getTestServer();
  const suspendedAt = clock.now().toISOString();
  await context.database.updateTable('user').set({ suspendedAt }).where('id', '=', renter.id).execute();

  expect(await listRenters()).toEqual([]);
});

test('a draft reveals no renters', async () => {
  expect(await listRenters(await createDraftListing(owner, { cityId }))).toEqual([]);
});

test('a renter is invited once, also after dismissing the invitation', async () => {
  const [summary] = await listRenters();
  await inviteRenter(summary);
  await renter.api.invitations.dismiss({ id: listing.id });

  await inviteRenter(summary);

  expect(await pullRecords(renter, 'notifications')).toMatchObject([{ type: 'invitation' }]);
});

test('an invitation syncs nothing to the professional', async () => {
  const { cursor } = await owner.api.sync.pull({});

  await inviteRenter((await listRenters())[0]);

  expect((await owner.api.sync.pull({ cursor })).changes).toEqual([]);
});

test('archiving the listing cancels its invitations', async () => {
  await inviteRenter((await listRenters())[0]);
  expect(await pullRecords(renter, 'invitations')).toHaveLength(1);

  await owner.api.listings.archive(listing);

  expect(await pullRecords(renter, 'invitations')).toEqual([]);
});
