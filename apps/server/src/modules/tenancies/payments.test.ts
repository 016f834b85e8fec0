import { randomUUID } from 'node:crypto';
import { createTenancy, pullPayments } from '@rental/server/testing/factories/tenancies';
import { pullRecords } from '@rental/server/testing/pull-records';
import { getTestServer } from '@rental/server/testing/test-server';

let professional;
let renter;
let tenancy;
let payments;

beforeEach(async () => {
  const offer = { startDate: '2027-02-01', endDate: '2027-03-31', rent: 100_000, dueDay: 1 };
  ({ professional, renter, tenancy, payments } = await createTenancy({ offer }));
});

function markFirstPaymentReceived() {
  return professional.api.tenancies.markReceived({ id: randomUUID(), paymentId: payments[0].id });
}

function addCharge(id = randomUUID()) {
  return professional.api.tenancies.addCharge({
    id,
    tenancyId: tenancy.id,
    note: 'Spare key',
    amount: 2_500,
    dueDate: '2027-02-10',
  });
}

test('marking a payment as received settles its balance', async () => {
  expect(await markFirstPaymentReceived()).toMatchObject({ amount: 100_000, balance: 0, paidAt: expect.any(String) });
});

test('concurrent requests record a payment once', async () => {
  await Promise.all(Array.from({ length: 6 }, markFirstPaymentReceived));

  expect(await pullPayments(renter, tenancy)).toMatchObject([{ balance: 0 }, { balance: 100_000 }]);
});

test("an incremental sync brings the tenancy's new balance", async () => {
  const { cursor } = await renter.api.sync.pull({});

  await markFirstPaymentReceived();

  const { changes } = await renter.api.sync.pull({ cursor });
  expect(changes.find(({ id }) => id === tenancy.id).record).toMatchObject({
    balance: 100_000,
    nextDueDate: '2027-03-01',
  });
});

test.each(['UPDATE ledger_entry SET amount = 1', 'DELETE FROM ledger_entry'])(
  'PostgreSQL refuses %s',
  async (statement) => {
    await markFirstPaymentReceived();

    await expect(getTestServer().context.pool.query(statement)).rejects.toMatchObject({
      message: 'ledger_entry is append-only',
    });
  },
);

test('a retried charge is added once', async () => {
  const { id } = await addCharge();

  await addCharge(id);

  expect((await pullPayments(renter, tenancy)).map(({ amount }) => amount)).toEqual([100_000, 2_500, 100_000]);
});

test.each([
  ['payment_received', markFirstPaymentReceived],
  ['charge_added', addCharge],
])('the renter gets a %s notification', async (type, sendRequest) => {
  await sendRequest();

  expect(await pullRecords(renter, 'notifications')).toContainEqual(
    expect.objectContaining({ type, path: `/tenancies/${tenancy.id}` }),
  );
});
