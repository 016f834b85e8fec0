import { createApplicationScenario, createSubmittedApplication } from '@rental/server/testing/factories/applications';
import { createLeaseScenario } from '@rental/server/testing/factories/leases';
import { createActiveListing } from '@rental/server/testing/factories/listings';
import { createReadyRenter } from '@rental/server/testing/factories/profiles';
import { pullRecords } from '@rental/server/testing/pull-records';

const withdrawApplication = ({ renter, application }) => renter.api.applications.withdraw({ id: application.id });
const declineLease = ({ renter, lease }) => renter.api.leases.decline({ id: lease.id });
const archiveListing = ({ professional, listing }) => professional.api.listings.archive({ id: listing.id });
const declineApplication = ({ professional, listing, application }) =>
  professional.api.applications.decline({ listingId: listing.id, ids: [application.id] });

describe.each([
  ['withdrawing', withdrawApplication, 'withdrawn', 'professional'],
  ['declining the lease', declineLease, 'withdrawn', 'professional'],
  ['declining the applicant', declineApplication, 'declined', 'renter'],
  ['archiving the listing', archiveListing, 'declined', 'renter'],
])('%s, sent twice,', (_, closeApplication, expectedStatus, notifiedParty) => {
  let scenario;

  beforeAll(async () => {
    scenario = await createLeaseScenario();
    await closeApplication(scenario);
    await closeApplication(scenario);
  });

  test(`leaves the application ${expectedStatus}`, async () => {
    expect(await pullRecords(scenario.renter, 'applications')).toMatchObject([{ status: expectedStatus }]);
  });

  test('voids the pending lease', async () => {
    expect(await pullRecords(scenario.renter, 'leases')).toMatchObject([{ status: 'void' }]);
  });

  test('leaves the owner only the name', async () => {
    expect(await pullRecords(scenario.professional, 'applications')).toMatchObject([
      { renterName: 'Rita Okafor', profileSnapshot: null, comparableIncome: null, documents: [] },
    ]);
  });

  test('ends access to the documents', async () => {
    expect(await pullRecords(scenario.renter, 'documentAccess')).toEqual([]);
  });

  test(`notifies the ${notifiedParty} once`, async () => {
    const notifications = await pullRecords(scenario[notifiedParty], 'notifications');

    expect(notifications.filter(({ type }) => type === `application_${expectedStatus}`)).toHaveLength(1);
  });
});

test('a batch decline skips an application that was just withdrawn', async () => {
  const { professional, renter, listing, application } = await createApplicationScenario();
  const otherApplication = await createSubmittedApplication(await createReadyRenter(), listing);
  await withdrawApplication({ renter, application });

  await professional.api.applications.decline({ listingId: listing.id, ids: [application.id, otherApplication.id] });

  const applications = await pullRecords(professional, 'applications');
  expect(applications.map(({ status }) => status).sort()).toEqual(['declined', 'withdrawn']);
});

test('a batch decline refuses an application of another listing', async () => {
  const scenario = await createApplicationScenario();
  const listing = await createActiveListing(scenario.professional);

  await expect(declineApplication({ ...scenario, listing })).rejects.toMatchObject({ code: 'NOT_FOUND' });
});
