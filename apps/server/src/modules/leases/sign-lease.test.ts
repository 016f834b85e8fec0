import { createHash } from 'node:crypto';
import { createSubmittedApplication } from '@rental/server/testing/factories/applications';
import { createLeaseScenario, signLease } from '@rental/server/testing/factories/leases';
import { createReadyRenter } from '@rental/server/testing/factories/profiles';
import { createTenancy } from '@rental/server/testing/factories/tenancies';
import { revokeProfessional } from '@rental/server/testing/factories/verifications';
import { pullRecords } from '@rental/server/testing/pull-records';
import { getTestServer, setCurrentTime } from '@rental/server/testing/test-server';

test('a signature row holds the evidence of the signing', async () => {
  const { renter, lease } = await createLeaseScenario();
  await setCurrentTime('2027-01-09T10:00:00.000Z');
  await renter.api.leases.markViewed({ id: lease.id });
  await setCurrentTime('2027-01-10T10:00:00.000Z');
  await renter.api.leases.markViewed({ id: lease.id });

  await signLease(renter, lease, { timeZone: 'Africa/Lagos' });

  const query = getTestServer().context.database.selectFrom('leaseSignature').selectAll();
  expect(await query.where('leaseId', '=', lease.id).executeTakeFirst()).toMatchObject({
    email: renter.email,
    signInMethod: 'code',
    ipAddress: '127.0.0.1',
    timeZone: 'Africa/Lagos',
    textHash: createHash('sha256').update(lease.body).digest('hex'),
    sentAt: lease.sentAt,
    firstViewedAt: expect.stringMatching(/^2027-01-09/),
    consentedAt: expect.stringMatching(/^2027-01-10/),
    signedAt: expect.stringMatching(/^2027-01-10/),
  });
});

test.each([
  [{ hasConsented: false }, 'CONSENT_REQUIRED'],
  [{ textHash: '0'.repeat(64) }, 'INVALID_STATE'],
  [{ path: 'M1 1L2 2"/><image href="x' }, 'BAD_REQUEST'],
  [{ path: '' }, 'BAD_REQUEST'],
  [{ name: ' ' }, 'BAD_REQUEST'],
  [{ timeZone: 'Mars/Olympus' }, 'BAD_REQUEST'],
])('a first signing with %j is refused', async (overrides, code) => {
  const { renter, lease } = await createLeaseScenario();

  await expect(signLease(renter, lease, overrides)).rejects.toMatchObject({ code });
});

test('a new signature leaves the one on an earlier lease unchanged', async () => {
  const { renter, lease } = await createLeaseScenario();
  const signedLease = await signLease(renter, lease, { path: 'M1 1L2 2' });

  await signLease(renter, (await createLeaseScenario({ renter })).lease, { path: null, hasConsented: false });

  expect(await pullRecords(renter, 'leases')).toContainEqual(signedLease);
});

test('the owner cannot sign first', async () => {
  const { professional, lease } = await createLeaseScenario();

  await expect(signLease(professional, lease)).rejects.toMatchObject({ code: 'INVALID_STATE' });
});

test('a revoked professional cannot countersign', async () => {
  const { professional, renter, lease } = await createLeaseScenario();
  await signLease(renter, lease);
  await revokeProfessional(professional);

  await expect(signLease(professional, lease)).rejects.toMatchObject({ code: 'INVALID_STATE' });
});

describe('the second signature', () => {
  test.each([
    ['leases', 'fully_signed'],
    ['applications', 'leased'],
    ['listings', 'let'],
    ['tenancies', 'active'],
  ])('leaves the record in %s with status %s', async (collection, status) => {
    const { renter } = await createTenancy();

    expect(await pullRecords(renter, collection)).toMatchObject([{ status }]);
  });

  test("creates payments that carry the listing's fees", async () => {
    const fees = [
      { label: 'Heating', amount: 9_000, frequency: 'monthly' },
      { label: 'Keys', amount: 500, frequency: 'one_time' },
    ];
    const offer = { startDate: '2027-02-01', endDate: '2027-03-31', rent: 100_000, dueDay: 5 };

    const { payments } = await createTenancy({ listing: { fees }, offer });

    expect(payments).toMatchObject([
      { kind: 'charge', dueDate: '2027-02-01', amount: 500, note: 'Keys' },
      { kind: 'rent', dueDate: '2027-02-05', amount: 109_000 },
      { kind: 'rent', dueDate: '2027-03-05', amount: 109_000 },
    ]);
  });

  test('declines the other applicants', async () => {
    const { professional, renter, listing, lease } = await createLeaseScenario();
    const otherRenter = await createReadyRenter();
    await createSubmittedApplication(otherRenter, listing);

    await signLease(renter, lease);
    await signLease(professional, lease);

    expect(await pullRecords(otherRenter, 'applications')).toMatchObject([
      { status: 'declined', declineReason: 'listing_closed' },
    ]);
  });
});
