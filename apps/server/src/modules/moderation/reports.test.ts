import { createRenter, createVerifier } from '@rental/server/testing/factories/accounts';
import { createActiveListing, createDraftListing } from '@rental/server/testing/factories/listings';
import { buildReportInput, createReport } from '@rental/server/testing/factories/moderation';
import { createVerifiedProfessional } from '@rental/server/testing/factories/verifications';

let moderation;
let renter;
let professional;
let listing;

beforeEach(async () => {
  ({ moderation } = (await createVerifier()).api);
  renter = await createRenter();
  professional = await createVerifiedProfessional();
  listing = await createActiveListing(professional);
});

async function findQueuedReports() {
  const { items } = await moderation.listOpenReports({});
  return items.filter((report) => report.listingId === listing.id);
}

test('a report reaches the queue', async () => {
  await createReport(renter, listing);

  expect(await findQueuedReports()).toMatchObject([
    {
      reason: 'scam',
      reporterName: 'Rita Okafor',
      professionalName: 'Paul Weber',
      verificationId: professional.verificationId,
    },
  ]);
});

test('a retried request creates one report', async () => {
  const input = buildReportInput(listing);

  await renter.api.moderation.createReport(input);
  await renter.api.moderation.createReport(input);

  expect(await findQueuedReports()).toHaveLength(1);
});

test('a renter cannot repeat a report that is still open', async () => {
  await createReport(renter, listing);

  await expect(createReport(renter, listing)).rejects.toMatchObject({ code: 'ALREADY_REPORTED' });
});

test('a draft cannot be reported', async () => {
  await expect(createReport(renter, await createDraftListing(professional))).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});

test('a dismissed report leaves the queue', async () => {
  await moderation.dismissReport(await createReport(renter, listing));

  expect(await findQueuedReports()).toEqual([]);
});

test('a revocation upholds the open reports', async () => {
  const { id } = await createReport(renter, listing);

  await moderation.revokeVerification({ id: professional.verificationId, reason: 'Fraud' });

  expect(await moderation.getReport({ id })).toMatchObject({ status: 'upheld', verificationId: null });
});

test('a verifier can read a reported listing after its owner has archived it', async () => {
  const verifier = await createVerifier();
  await createReport(renter, listing);

  await professional.api.listings.archive({ id: listing.id });

  expect(await verifier.api.listings.get({ id: listing.id })).toMatchObject({ status: 'archived' });
});
