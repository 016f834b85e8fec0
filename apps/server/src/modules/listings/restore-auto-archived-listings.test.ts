import { createActiveListing, createDraftListing } from '@rental/server/testing/factories/listings';
import {
  createVerifiedProfessional,
  revokeProfessional,
  verifyProfessional,
} from '@rental/server/testing/factories/verifications';

let owner, listing;

beforeEach(async () => {
  owner = await createVerifiedProfessional();
  listing = await createActiveListing(owner);
});

async function verifyAndRestore() {
  await verifyProfessional(owner);
  await owner.api.listings.restoreAutoArchived();
}

async function fetchStatus({ id }) {
  return (await owner.api.listings.get({ id })).status;
}

test('publishes a listing that a revocation archived', async () => {
  await revokeProfessional(owner);

  await verifyAndRestore();

  expect(await fetchStatus(listing)).toBe('active');
});

test('is refused until the owner is verified again', async () => {
  await revokeProfessional(owner);

  await expect(owner.api.listings.restoreAutoArchived()).rejects.toMatchObject({ code: 'VERIFICATION_REQUIRED' });
});

test('skips a draft', async () => {
  const draft = await createDraftListing(owner);
  await revokeProfessional(owner);

  await verifyAndRestore();

  expect(await fetchStatus(draft)).toBe('draft');
});

test('skips a listing that the owner archived before the revocation', async () => {
  await owner.api.listings.archive({ id: listing.id });
  await revokeProfessional(owner);

  await verifyAndRestore();

  expect(await fetchStatus(listing)).toBe('archived');
});

test('skips a listing that the owner archived after the revocation', async () => {
  await revokeProfessional(owner);
  await owner.api.listings.archive({ id: listing.id });

  await verifyAndRestore();

  expect(await fetchStatus(listing)).toBe('archived');
});
