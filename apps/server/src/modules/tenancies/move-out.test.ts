import { createSubmittedApplication } from '@rental/server/testing/factories/applications';
import { createSentLease } from '@rental/server/testing/factories/leases';
import { createReadyRenter } from '@rental/server/testing/factories/profiles';
import { buildEntry, createTenancy, pullPayments, recordAmount } from '@rental/server/testing/factories/tenancies';
import { pullRecords } from '@rental/server/testing/pull-records';
import { setCurrentTime } from '@rental/server/testing/test-server';

let professional, renter, listing, tenancy, payments;

beforeEach(async () => {
  await setCurrentTime('2027-04-20T12:00:00.000Z');
  const offer = { startDate: '2027-03-01', endDate: '2027-05-31', rent: 100_000, dueDay: 1 };
  ({ professional, renter, listing, tenancy, payments } = await createTenancy({ offer }));
});

function recordMoveOut(moveOutDate) {
  return professional.api.tenancies.recordMoveOut({ id: tenancy.id, moveOutDate });
}

async function pullTenancy() {
  const [record] = await pullRecords(renter, 'tenancies');
  return record;
}

async function pullBalances() {
  return (await pullPayments(renter, tenancy)).map(({ balance }) => balance);
}

test('rent is charged up to the move-out date', async () => {
  await recordMoveOut('2027-04-15');

  expect(await pullBalances()).toEqual([100_000, 50_000, 0]);
});

test.each([
  ['2027-04-19', 'ended'],
  ['2027-04-20', 'active'],
])('on 20 April, a move-out on %s leaves the tenancy %s', async (moveOutDate, status) => {
  await recordMoveOut(moveOutDate);

  expect(await pullTenancy()).toMatchObject({ status, endDate: moveOutDate });
});

test.each(['2027-02-28', '2027-06-01'])('a move-out on %s is outside the lease', async (moveOutDate) => {
  await expect(recordMoveOut(moveOutDate)).rejects.toMatchObject({ code: 'MOVE_OUT_DATE_INVALID' });
});

test('a corrected date restores the rent up to that date', async () => {
  await recordMoveOut('2027-03-10');

  await recordMoveOut('2027-04-24');

  expect(await pullBalances()).toEqual([100_000, 80_000, 0]);
});

test('cancelling the move-out restores the original payments', async () => {
  await recordMoveOut('2027-03-10');

  await recordMoveOut(null);

  expect(await pullPayments(renter, tenancy)).toEqual(payments);
});

test('rent paid for days after the move-out covers the arrears', async () => {
  await recordAmount(professional, payments[1], { amount: 100_000 });

  await recordMoveOut('2027-04-15');

  expect(await pullBalances()).toEqual([50_000, 0, 0]);
});

describe('a credit of 150000', () => {
  beforeEach(async () => {
    for (const payment of payments) {
      await recordAmount(professional, payment, { amount: 100_000 });
    }
    await recordMoveOut('2027-04-15');
  });

  test('is settled once by a retried refund', async () => {
    const refund = { ...buildEntry({ amount: 150_000 }), tenancyId: tenancy.id };

    await professional.api.tenancies.recordRefund(refund);
    await professional.api.tenancies.recordRefund(refund);

    expect(await pullBalances()).toEqual([0, 0, 0]);
  });

  test('limits the refund', async () => {
    const refund = { ...buildEntry({ amount: 150_001 }), tenancyId: tenancy.id };

    await expect(professional.api.tenancies.recordRefund(refund)).rejects.toMatchObject({
      code: 'REFUND_EXCEEDS_CREDIT',
    });
  });
});

test("the date cannot move into the next renter's pending lease", async () => {
  await recordMoveOut('2027-04-15');
  await professional.api.listings.publish({ id: listing.id });
  const application = await createSubmittedApplication(await createReadyRenter(), listing);
  await createSentLease(professional, application, { startDate: '2027-05-01' });

  await expect(recordMoveOut('2027-05-01')).rejects.toMatchObject({ code: 'TENANCY_OVERLAP' });
});

test('confirming the same date again closes a request for another', async () => {
  await recordMoveOut('2027-05-15');
  await renter.api.tenancies.requestMoveOut({ id: tenancy.id, moveOutDate: '2027-04-30' });

  await recordMoveOut('2027-05-15');

  expect(await pullTenancy()).toMatchObject({ requestedMoveOutDate: null });
});

describe("the renter's request", () => {
  beforeEach(() => renter.api.tenancies.requestMoveOut({ id: tenancy.id, moveOutDate: '2027-04-30' }));

  test('leaves the rent as it is', async () => {
    expect(await pullTenancy()).toMatchObject({ requestedMoveOutDate: '2027-04-30', balance: 300_000 });
  });

  test('is closed when the owner records a date', async () => {
    await recordMoveOut('2027-05-15');

    expect(await pullTenancy()).toMatchObject({ requestedMoveOutDate: null });
  });

  test('can be declined', async () => {
    await professional.api.tenancies.closeMoveOutRequest({ id: tenancy.id });

    expect(await pullTenancy()).toMatchObject({ requestedMoveOutDate: null, moveOutDate: null });
  });
});
