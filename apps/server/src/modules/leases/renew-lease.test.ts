import { createSuggestedRenewal } from '@rental/domain/leases';
import { createRenewal, signLease } from '@rental/server/testing/factories/leases';
import { createTenancy, pullPayments } from '@rental/server/testing/factories/tenancies';
import { revokeProfessional } from '@rental/server/testing/factories/verifications';
import { pullRecords } from '@rental/server/testing/pull-records';

async function createRenewalScenario(offer, options) {
  const scenario = await createTenancy(options);
  return { ...scenario, renewal: await createRenewal(scenario.professional, scenario.lease, offer) };
}

async function signRenewal({ renter, professional, renewal }) {
  await signLease(renter, renewal, { hasConsented: false });
  await signLease(professional, renewal, { hasConsented: false });
}

async function revokeOwner({ professional }) {
  await revokeProfessional(professional);
}

const voidRenewal = ({ professional, renewal }) => professional.api.leases.void({ id: renewal.id });
const declineRenewal = ({ renter, renewal }) => renter.api.leases.decline({ id: renewal.id });
const recordMoveOut = ({ professional, tenancy }) =>
  professional.api.tenancies.recordMoveOut({ id: tenancy.id, moveOutDate: '2027-06-30' });

test('a signed renewal extends the same tenancy', async () => {
  const scenario = await createRenewalScenario();

  await signRenewal(scenario);

  expect(await pullRecords(scenario.renter, 'tenancies')).toMatchObject([
    { id: scenario.tenancy.id, leaseId: scenario.renewal.id, startDate: '2027-02-01', endDate: '2029-01-31' },
  ]);
});

test('a renewal of an open-ended lease charges its rent from its start date', async () => {
  const scenario = await createRenewalScenario(
    { startDate: '2027-04-01', rent: 150_000 },
    { offer: { endDate: null } },
  );

  await signRenewal(scenario);

  const payments = (await pullPayments(scenario.renter, scenario.tenancy)).filter(({ isCancelled }) => !isCancelled);
  expect(payments.slice(0, 4).map(({ amount }) => amount)).toEqual([140_000, 140_000, 150_000, 150_000]);
});

test('a renewal keeps only the monthly fees', async () => {
  const monthlyFee = { label: 'Heating', amount: 9_000, frequency: 'monthly' };
  const fees = [monthlyFee, { label: 'Keys', amount: 500, frequency: 'one_time' }];

  const { renewal } = await createRenewalScenario({}, { listing: { fees } });

  expect(renewal.fees).toEqual([monthlyFee]);
});

test.each([
  ['signing', signRenewal],
  ['voiding', voidRenewal],
  ['declining', declineRenewal],
])('%s a renewal changes neither the application nor the listing', async (_, closeRenewal) => {
  const scenario = await createTenancy();
  const pullState = () => Promise.all(['applications', 'listings'].map((name) => pullRecords(scenario.renter, name)));
  const expectedState = await pullState();

  await closeRenewal({ ...scenario, renewal: await createRenewal(scenario.professional, scenario.lease) });

  expect(await pullState()).toEqual(expectedState);
});

test.each([
  ['the owner voids it', voidRenewal],
  ['the renter declines it', declineRenewal],
  ['the owner is revoked', revokeOwner],
  ['a move-out is recorded', recordMoveOut],
])('a pending renewal is void after %s', async (_, closeRenewal) => {
  const scenario = await createRenewalScenario();

  await closeRenewal(scenario);

  const leases = await pullRecords(scenario.renter, 'leases');
  expect(Object.fromEntries(leases.map(({ id, status }) => [id, status]))).toEqual({
    [scenario.lease.id]: 'fully_signed',
    [scenario.renewal.id]: 'void',
  });
});

test.each([
  ['voided', voidRenewal],
  ['declined', declineRenewal],
])('a fully signed renewal cannot be %s', async (_, closeRenewal) => {
  const scenario = await createRenewalScenario();
  await signRenewal(scenario);

  await expect(closeRenewal(scenario)).rejects.toMatchObject({ code: 'INVALID_STATE' });
});

test.each([
  [{ startDate: '2028-02-02' }, 'RENEWAL_START_INVALID'],
  [{ deposit: 1 }, 'BAD_REQUEST'],
])('a renewal with %j is refused', async (offer, code) => {
  await expect(createRenewalScenario(offer)).rejects.toMatchObject({ code });
});

test('a second pending renewal is refused', async () => {
  const { professional, lease } = await createRenewalScenario();

  await expect(createRenewal(professional, lease)).rejects.toMatchObject({ code: 'LEASE_ALREADY_PENDING' });
});

test('a retry returns the first renewal', async () => {
  const { professional, lease, renewal } = await createRenewalScenario();
  const offer = createSuggestedRenewal(lease, lease.startDate);

  expect(await professional.api.leases.renew({ id: renewal.id, previousLeaseId: lease.id, offer })).toEqual(renewal);
});

test('the renter is told when a move-out voids a renewal', async () => {
  const scenario = await createRenewalScenario();

  await recordMoveOut(scenario);

  expect(await pullRecords(scenario.renter, 'notifications')).toContainEqual(
    expect.objectContaining({ type: 'lease_voided', path: `/leases/${scenario.renewal.id}` }),
  );
});
