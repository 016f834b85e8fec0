import { createUnverifiedProfessional, createVerifier } from '@rental/server/testing/factories/accounts';
import { createApplicationScenario, createSubmittedApplication } from '@rental/server/testing/factories/applications';
import { createLeaseScenario } from '@rental/server/testing/factories/leases';
import { createActiveListing, createDraftListing } from '@rental/server/testing/factories/listings';
import { createPendingVerification, createVerifiedProfessional } from '@rental/server/testing/factories/verifications';
import { pullRecords } from '@rental/server/testing/pull-records';
import { seedAgency } from '@rental/server/testing/seed-agency';
import { getTestServer } from '@rental/server/testing/test-server';

const reason = 'The licence has expired.';
let verifier;

beforeAll(async () => {
  verifier = await createVerifier();
});

function revokeProfessional({ verificationId }) {
  return verifier.api.moderation.revokeVerification({ id: verificationId, reason });
}

async function countRevocationStatements(listingCount) {
  const { context, clock } = getTestServer();
  const professional = await createVerifiedProfessional();
  await seedAgency(context.pool, professional.id, listingCount, clock.now());
  const querySpy = jest.spyOn(context.pool.Client.prototype, 'query');
  await revokeProfessional(professional);
  const statementCount = querySpy.mock.calls.length;
  querySpy.mockRestore();
  expect(statementCount).toBeGreaterThan(0);
  return statementCount;
}

describe('a pending verification', () => {
  let professional;
  let id;
  let selfieFileId;

  beforeEach(async () => {
    professional = await createUnverifiedProfessional();
    ({ id, selfieFileId } = await createPendingVerification(professional));
  });

  test('can be approved again after a lost response', async () => {
    const verification = await verifier.api.moderation.approveVerification({ id });

    expect(await verifier.api.moderation.approveVerification({ id })).toEqual(verification);
  });

  test('cannot be rejected without a reason', async () => {
    await expect(verifier.api.moderation.rejectVerification({ id, reason: ' ' })).rejects.toMatchObject({
      code: 'BAD_REQUEST',
    });
  });

  test('takes only one of two concurrent decisions', async () => {
    const results = await Promise.allSettled([
      verifier.api.moderation.approveVerification({ id }),
      verifier.api.moderation.rejectVerification({ id, reason }),
    ]);

    expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(['INVALID_STATE']);
  });

  test('blocks a second submission', async () => {
    await expect(createPendingVerification(professional)).rejects.toMatchObject({ code: 'INVALID_STATE' });
  });

  test('notifies the professional of its rejection', async () => {
    await verifier.api.moderation.rejectVerification({ id, reason });

    expect(await pullRecords(professional, 'notifications')).toMatchObject([
      { type: 'verification_rejected', subject: reason, path: '/verification' },
    ]);
  });

  test('shows verifiers its files only until it is rejected', async () => {
    await verifier.api.documents.openShared({ id: selfieFileId });

    await verifier.api.moderation.rejectVerification({ id, reason });

    await expect(verifier.api.documents.openShared({ id: selfieFileId })).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });
});

describe('a revocation', () => {
  test('archives only the active listings', async () => {
    const professional = await createVerifiedProfessional();
    const listings = [await createActiveListing(professional), await createDraftListing(professional)];

    await revokeProfessional(professional);

    expect(await Promise.all(listings.map(({ id }) => professional.api.listings.get({ id })))).toMatchObject([
      { status: 'archived' },
      { status: 'draft' },
    ]);
  });

  test("reaches an applicant's next sync", async () => {
    const { renter, professional } = await createLeaseScenario();
    const { cursor } = await renter.api.sync.pull({});

    await revokeProfessional(professional);

    const { changes } = await renter.api.sync.pull({ cursor });
    expect(Object.fromEntries(changes.map(({ collection, record }) => [collection, record]))).toMatchObject({
      listings: { status: 'archived', isOwnerVerified: false },
      applications: { status: 'declined' },
      leases: { status: 'void' },
      conversations: { readOnlyReason: 'owner_unverified' },
      documentAccess: null,
    });
  });

  test('is undone by the approval of a new submission', async () => {
    const { renter, professional } = await createLeaseScenario();
    await revokeProfessional(professional);

    const { id } = await createPendingVerification(professional);
    await verifier.api.moderation.approveVerification({ id });

    expect(await pullRecords(renter, 'conversations')).toMatchObject([{ readOnlyReason: null }]);
  });

  test('runs as many statements for 8 listings as for 2', async () => {
    expect(await countRevocationStatements(8)).toBe(await countRevocationStatements(2));
  });

  test('adds its event to the thread of each application', async () => {
    const { renter, professional, application } = await createApplicationScenario();
    const otherApplication = await createSubmittedApplication(renter, await createActiveListing(professional));

    await revokeProfessional(professional);

    const messages = (await pullRecords(renter, 'messages')).filter(({ event }) => event === 'application_declined');
    const conversations = await pullRecords(renter, 'conversations');
    for (const { id, listingId } of [application, otherApplication]) {
      const message = messages.find(({ eventPath }) => eventPath === `/applications/${id}`);
      expect(conversations).toContainEqual(expect.objectContaining({ listingId, lastMessageId: message.id }));
    }
  });

  test.each([0, 2, 4, 6])('sent after %i of 6 concurrent publications leaves no active listing', async (index) => {
    const professional = await createVerifiedProfessional();
    const drafts = await Promise.all(Array.from({ length: 6 }, () => createDraftListing(professional)));
    const publishListing = ({ id }) => professional.api.listings.publish({ id });

    const results = await Promise.allSettled([
      ...drafts.slice(0, index).map(publishListing),
      revokeProfessional(professional),
      ...drafts.slice(index).map(publishListing),
    ]);

    // A deadlock would be an INTERNAL_SERVER_ERROR.
    expect(results.filter((result) => result.reason && result.reason.code !== 'VERIFICATION_REQUIRED')).toEqual([]);
    expect((await pullRecords(professional, 'listings')).filter(({ status }) => status === 'active')).toEqual([]);
  });
});
