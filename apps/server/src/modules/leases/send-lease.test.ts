import { createApplicationScenario, createSubmittedApplication } from '@rental/server/testing/factories/applications';
import { buildOffer, createLeaseScenario, createSentLease } from '@rental/server/testing/factories/leases';
import { createReadyRenter } from '@rental/server/testing/factories/profiles';
import { createTenancy } from '@rental/server/testing/factories/tenancies';
import { pullRecords } from '@rental/server/testing/pull-records';

test('a sent lease is frozen against edits to the listing and the profile', async () => {
  const { professional, renter, listing, lease } = await createLeaseScenario();

  await professional.api.listings.update({ ...listing, addressLine: 'Elsewhere 1', currency: 'USD' });
  await renter.api.profiles.save({ ...renter.facts, legalName: 'Rita Weber' });

  expect(await pullRecords(renter, 'leases')).toEqual([lease]);
});

test('a retry returns the first lease', async () => {
  const { professional, application, lease } = await createLeaseScenario();

  expect(
    await professional.api.leases.send({ id: lease.id, applicationId: application.id, offer: buildOffer() }),
  ).toEqual(lease);
});

test.each([
  { startDate: '2027-02-01', endDate: '2027-01-31' },
  { startDate: '2027-02-01', endDate: '2037-02-01' },
  { startDate: '2027-13-45' },
  { dueDay: 29 },
  { rent: 0 },
])('an offer with %j is refused', async (offer) => {
  const { professional, application } = await createApplicationScenario();

  await expect(createSentLease(professional, application, offer)).rejects.toMatchObject({ code: 'BAD_REQUEST' });
});

describe('a listing that is let until 31 January 2028', () => {
  async function sendNextLease(startDate) {
    const { professional, listing } = await createTenancy({ offer: { endDate: '2028-01-31' } });
    await professional.api.listings.publish({ id: listing.id });
    const application = await createSubmittedApplication(await createReadyRenter(), listing);
    return createSentLease(professional, application, { startDate, endDate: '2028-12-31' });
  }

  test('cannot be offered from that day', async () => {
    await expect(sendNextLease('2028-01-31')).rejects.toMatchObject({ code: 'TENANCY_OVERLAP' });
  });

  test('can be offered from the next day', async () => {
    expect(await sendNextLease('2028-02-01')).toMatchObject({ status: 'sent' });
  });
});

describe('voiding', () => {
  test('returns the application to the shortlist', async () => {
    const { professional, renter, lease } = await createLeaseScenario();

    await professional.api.leases.void({ id: lease.id });

    expect(await pullRecords(renter, 'applications')).toMatchObject([{ status: 'shortlisted' }]);
  });

  test('a replaced lease again leaves its successor alone', async () => {
    const { professional, renter, application, lease } = await createLeaseScenario();
    await professional.api.leases.void({ id: lease.id });
    const nextLease = await createSentLease(professional, application);

    await professional.api.leases.void({ id: lease.id });

    expect(await pullRecords(renter, 'leases')).toContainEqual(nextLease);
  });

  test('is refused once both have signed', async () => {
    const { professional, lease } = await createTenancy();

    await expect(professional.api.leases.void({ id: lease.id })).rejects.toMatchObject({ code: 'INVALID_STATE' });
  });
});
