import { buildApplicationInput, createSubmittedApplication } from '@rental/server/testing/factories/applications';
import { createActiveListing } from '@rental/server/testing/factories/listings';
import { createReadyRenter } from '@rental/server/testing/factories/profiles';
import { createVerifiedProfessional } from '@rental/server/testing/factories/verifications';
import { pullRecords } from '@rental/server/testing/pull-records';
import { getTestServer } from '@rental/server/testing/test-server';

let owner;
let renter;
let listing;

beforeEach(async () => {
  [owner, renter] = await Promise.all([createVerifiedProfessional(), createReadyRenter({ monthlyIncome: 420_000 })]);
  listing = await createActiveListing(owner);
});

const submitApplication = (overrides) => createSubmittedApplication(renter, listing, overrides);
const saveDraft = (overrides) => renter.api.applications.saveDraft(buildApplicationInput(renter, listing, overrides));

test('a later profile edit does not change the snapshot', async () => {
  await submitApplication();

  await renter.api.profiles.save({ ...renter.facts, monthlyIncome: 1 });

  expect(await pullRecords(owner, 'applications')).toMatchObject([{ profileSnapshot: { monthlyIncome: 420_000 } }]);
});

test('what the renter types into the form is saved to the profile', async () => {
  await submitApplication({ employer: 'Midwife' });

  expect(await pullRecords(renter, 'profiles')).toMatchObject([{ employer: 'Midwife' }]);
});

test('the owner is notified', async () => {
  const { id } = await submitApplication();

  expect(await pullRecords(owner, 'notifications')).toContainEqual(
    expect.objectContaining({ type: 'application_submitted', path: `/applications/${id}` }),
  );
});

test('the thread records the application', async () => {
  await submitApplication();

  expect(await pullRecords(renter, 'messages')).toMatchObject([{ event: 'application_submitted' }]);
});

test('a profile with 7 of 9 fields cannot apply', async () => {
  await renter.api.profiles.save({ ...renter.facts, employer: '', bio: '' });

  await expect(submitApplication()).rejects.toMatchObject({ code: 'PROFILE_INCOMPLETE' });
});

test.each([
  ['legalName', ''],
  ['dob', null],
  ['phone', ''],
  ['currentAddress', ' '],
  ['monthlyIncome', null],
  ['occupants', null],
  ['pets', null],
])('%s is required', async (field, value) => {
  await expect(submitApplication({ [field]: value })).rejects.toMatchObject({ code: 'BAD_REQUEST' });
});

test.each(['employer', 'bio'])('%s is optional', async (field) => {
  expect(await submitApplication({ [field]: '' })).toMatchObject({ status: 'submitted' });
});

test('an ID document alone is not enough', async () => {
  await expect(submitApplication({ documentIds: [renter.documentIds[0]] })).rejects.toMatchObject({
    code: 'DOCUMENTS_MISSING',
  });
});

test('concurrent submissions create one open application', async () => {
  await Promise.all(Array.from({ length: 6 }, () => submitApplication()));

  expect(await pullRecords(owner, 'applications')).toHaveLength(1);
});

test('a retry that arrives after a decline does not apply again', async () => {
  const { id } = await submitApplication();
  await owner.api.applications.decline({ listingId: listing.id, ids: [id] });

  expect(await submitApplication({ id })).toMatchObject({ id, status: 'declined' });
});

test('a renter can apply again after withdrawing', async () => {
  await renter.api.applications.withdraw({ id: (await submitApplication()).id });

  expect(await submitApplication()).toMatchObject({ status: 'submitted' });
});

test("the income is no longer comparable once the listing's currency changes", async () => {
  expect(await submitApplication()).toMatchObject({ comparableIncome: 420_000 });

  await owner.api.listings.update({ ...listing, currency: 'CHF' });

  expect(await pullRecords(owner, 'applications')).toMatchObject([{ comparableIncome: null }]);
});

test('a request that was authenticated before a suspension is refused', async () => {
  await getTestServer().context.pool.query('UPDATE "user" SET suspended_at = now() WHERE id = $1', [renter.id]);

  await expect(submitApplication()).rejects.toMatchObject({ code: 'ACCOUNT_SUSPENDED' });
});

describe('a draft', () => {
  test('becomes the submitted application', async () => {
    const draft = await saveDraft({ phone: '', documentIds: [] });

    expect(await submitApplication()).toMatchObject({ id: draft.id, status: 'submitted' });
  });

  test('cannot overwrite a submitted application', async () => {
    await submitApplication();

    await expect(saveDraft()).rejects.toMatchObject({ code: 'INVALID_STATE' });
  });

  test('cannot be reached by the owner', async () => {
    const { id } = await saveDraft();

    await expect(owner.api.applications.decline({ listingId: listing.id, ids: [id] })).rejects.toMatchObject({
      code: 'NOT_FOUND',
    });
  });

  test.each(['applications', 'conversations'])(
    "stays out of the owner's %s when the listing closes",
    async (collection) => {
      await saveDraft();

      await owner.api.listings.archive({ id: listing.id });

      expect(await pullRecords(owner, collection)).toEqual([]);
    },
  );

  test('cannot be submitted once the listing is archived', async () => {
    await saveDraft();
    await owner.api.listings.archive({ id: listing.id });

    await expect(submitApplication()).rejects.toMatchObject({ code: 'LISTING_UNAVAILABLE' });
  });
});
