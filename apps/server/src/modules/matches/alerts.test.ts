import { createApplicationScenario } from '@rental/server/testing/factories/applications';
import { findUnusedCity } from '@rental/server/testing/factories/cities';
import { createActiveListing } from '@rental/server/testing/factories/listings';
import { createRenterWithPreference } from '@rental/server/testing/factories/matches';
import { createTenancy } from '@rental/server/testing/factories/tenancies';
import { createVerifiedProfessional } from '@rental/server/testing/factories/verifications';
import { pullRecords } from '@rental/server/testing/pull-records';
import { getTestServer } from '@rental/server/testing/test-server';

let cityId;
let owner;
let renter;

beforeEach(async () => {
  cityId = (await findUnusedCity()).id;
  owner = await createVerifiedProfessional();
  renter = await createRenterWithPreference({ cityId, maxRent: 150_000 });
});

async function getAlerts(user = renter) {
  await getTestServer().runQueuedJobs();
  return pullRecords(user, 'notifications');
}

test('a published match alerts the renter with a link to it', async () => {
  const { id } = await createActiveListing(owner, { cityId });

  expect(await getAlerts()).toMatchObject([{ type: 'new_matches', path: `/listings/${id}` }]);
});

test('several matches at once make one notification', async () => {
  await createActiveListing(owner, { cityId, title: 'Attic' });
  await createActiveListing(owner, { cityId, title: 'Loft' });

  expect(await getAlerts()).toMatchObject([{ subject: 'Attic · Loft', path: '/matches' }]);
});

test('a listing alerts only once its rent drops into the budget', async () => {
  const listing = await createActiveListing(owner, { cityId, rent: 160_000 });
  expect(await getAlerts()).toEqual([]);

  await owner.api.listings.update({ ...listing, rent: 150_000 });

  expect(await getAlerts()).toHaveLength(1);
});

test('a rent drop does not alert a renter whom the listing already matched', async () => {
  const listing = await createActiveListing(owner, { cityId, rent: 160_000 });
  await getTestServer().runQueuedJobs();
  const laterRenter = await createRenterWithPreference({ cityId, maxRent: 160_000 });

  await owner.api.listings.update({ ...listing, rent: 150_000 });

  expect(await getAlerts(laterRenter)).toEqual([]);
});

test('a listing that is published again does not alert again', async () => {
  const { id } = await createActiveListing(owner, { cityId });
  const firstAlerts = await getAlerts();

  await owner.api.listings.archive({ id });
  await owner.api.listings.publish({ id });

  expect(await getAlerts()).toEqual(firstAlerts);
});

test('a renter who has signed a lease gets no more alerts', async () => {
  await createTenancy({ renter });

  await createActiveListing(owner, { cityId });

  expect((await getAlerts()).map(({ type }) => type)).not.toContain('new_matches');
});

test('a later email is sent before the alert emails that are waiting', async () => {
  const { mailer, runQueuedJobs } = getTestServer();
  await runQueuedJobs();
  await createRenterWithPreference({ cityId });
  await createActiveListing(owner, { cityId });
  const sendSpy = jest.spyOn(mailer, 'send');
  // The application, which emails the owner, arrives while the first of the two alert emails is being sent.
  sendSpy.mockImplementationOnce(() => createApplicationScenario({ renter, professional: owner }));

  await runQueuedJobs();

  expect(sendSpy.mock.calls.map(([{ to }]) => to)).toEqual([expect.any(String), owner.email, expect.any(String)]);
});
