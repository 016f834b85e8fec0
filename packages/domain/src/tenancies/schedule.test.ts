import * as fc from 'fast-check';
import { addDays, MAX_AMOUNT } from '../values/index.ts';
import { createPaymentSchedule, createRentSchedule, createTenancySchedule } from './schedule.ts';

const rent = 150_000;

const termsArbitrary = fc
  .tuple(fc.nat(1500), fc.integer({ min: 1, max: 1500 }), fc.integer({ min: 1, max: 28 }))
  .map(([startOffset, dayCount, dueDay]) => {
    const startDate = addDays('2027-01-01', startOffset);
    return { startDate, endDate: addDays(startDate, dayCount), dueDay, rent };
  });

function assertForAnyTerms(assertTerms) {
  return fc.assert(fc.property(termsArbitrary, assertTerms), { seed: 1 });
}

/** Each period must start on the day after the previous one ends. */
function expectExactCoverage(schedule, { startDate, endDate }) {
  expect([...schedule.map((item) => item.periodStart), addDays(endDate, 1)]).toEqual([
    startDate,
    ...schedule.map((item) => addDays(item.periodEnd, 1)),
  ]);
}

test.each([
  ['2027-01-01', '2027-12-31', 5],
  ['2027-01-15', '2028-01-14', 15],
])('%s to %s has 12 full payments on day %i', (startDate, endDate, dueDay) => {
  const schedule = createRentSchedule({ startDate, endDate, rent, dueDay });

  expect(schedule.map(({ dueDate, amount }) => [Number(dueDate.slice(8)), amount])).toEqual(
    Array(12).fill([dueDay, rent]),
  );
});

test('a lease that starts between due days has a prorated first and last payment', () => {
  const schedule = createRentSchedule({ startDate: '2027-01-15', endDate: '2028-01-14', rent, dueDay: 1 });

  expect(schedule).toMatchObject([
    { dueDate: '2027-01-15', amount: 82_258 },
    ...Array(11).fill({ dueDate: expect.stringMatching(/-01$/), amount: rent }),
    { dueDate: '2028-01-01', amount: 67_742 },
  ]);
});

test('an open-ended schedule runs to the end of the period that contains horizonDate', () => {
  const terms = { startDate: '2027-01-01', endDate: null, horizonDate: '2027-03-10', rent, dueDay: 20 };

  expect(createRentSchedule(terms).at(-1)).toMatchObject({
    dueDate: '2027-03-20',
    periodEnd: '2027-03-31',
    amount: rent,
  });
});

test('a due day after the end moves to the end date', () => {
  const schedule = createRentSchedule({ startDate: '2027-01-01', endDate: '2027-03-10', rent, dueDay: 20 });

  expect(schedule.at(-1).dueDate).toBe('2027-03-10');
});

test.each([
  [101, 51],
  [MAX_AMOUNT - 1, MAX_AMOUNT / 2],
])('half a period of rent %i rounds up to %i', (oddRent, amount) => {
  expect(
    createRentSchedule({ startDate: '2027-04-16', endDate: '2027-04-30', rent: oddRent, dueDay: 1 }),
  ).toMatchObject([{ amount }]);
});

test('the periods cover each day of the lease exactly once', async () => {
  await assertForAnyTerms((terms) => expectExactCoverage(createRentSchedule(terms), terms));
});

test('the periods of an open-ended lease and its renewal cover each day until the move-out exactly once', async () => {
  const property = fc.property(
    termsArbitrary,
    fc.integer({ min: 1, max: 1500 }),
    fc.integer({ min: 1, max: 28 }),
    (terms, renewalOffset, dueDay) => {
      const lease = { ...terms, id: 'first', endDate: null, fees: [] };
      const renewal = { ...lease, id: 'renewal', startDate: addDays(terms.startDate, renewalOffset), dueDay };

      const schedule = createTenancySchedule({
        leases: [lease, renewal],
        moveOutDate: terms.endDate,
        today: '2027-01-01',
      });

      expectExactCoverage(schedule, terms);
    },
  );

  await fc.assert(property, { seed: 1 });
});

test('each payment is due within the days that it covers', async () => {
  await assertForAnyTerms((terms) => {
    expect(
      createRentSchedule(terms).filter((item) => item.dueDate < item.periodStart || item.dueDate > item.periodEnd),
    ).toEqual([]);
  });
});

describe('fees', () => {
  const terms = { startDate: '2027-04-16', endDate: '2027-05-31', rent, dueDay: 1 };

  test('a monthly fee is prorated with the rent', () => {
    const schedule = createPaymentSchedule({
      ...terms,
      fees: [{ label: 'Heating', amount: 10_000, frequency: 'monthly' }],
    });

    expect(schedule.map(({ amount }) => amount)).toEqual([80_000, 160_000]);
  });

  test('a one-time fee is a charge on the start date', () => {
    const [charge] = createPaymentSchedule({ ...terms, fees: [{ label: 'Keys', amount: 500, frequency: 'one_time' }] });

    expect(charge).toMatchObject({ kind: 'charge', note: 'Keys', amount: 500, dueDate: '2027-04-16' });
  });
});

test.each([1, 28])('an open-ended schedule with dueDay %i stops at the last valid calendar date', (dueDay) => {
  const items = createRentSchedule({ startDate: '2199-11-28', endDate: null, rent: 150_000, dueDay });

  expect(items.at(-1).periodEnd).toBe('2199-12-31');
});
