import { getPaymentStatus, summarizePayments } from './payment-status.ts';

test.each([
  ['Europe/Berlin', '2027-02-01T22:59:59Z', 'due'],
  ['Europe/Berlin', '2027-02-01T23:00:00Z', 'overdue'],
  ['Pacific/Auckland', '2027-02-01T11:00:00Z', 'overdue'],
  ['America/Toronto', '2027-02-02T04:59:59Z', 'due'],
])('rent due on 1 February in %s is, at %s, %s', (timeZone, instant, expectedStatus) => {
  expect(getPaymentStatus({ dueDate: '2027-02-01', balance: 1, timeZone, now: new Date(instant) })).toBe(
    expectedStatus,
  );
});

test.each([0, -500])('a past payment with a balance of %i is paid', (balance) => {
  expect(getPaymentStatus({ dueDate: '2027-02-01', balance, timeZone: 'UTC', now: new Date('2028-01-01') })).toBe(
    'paid',
  );
});

describe('a summary on 10 March', () => {
  const summary = summarizePayments(
    [
      { dueDate: '2027-02-01', balance: 100 },
      { dueDate: '2027-03-01', balance: 200 },
      { dueDate: '2027-04-01', balance: 0 },
      { dueDate: '2027-05-01', balance: 400 },
      { dueDate: '2027-05-01', balance: 50 },
      { dueDate: '2027-06-01', balance: 400 },
    ],
    { timeZone: 'UTC', now: new Date('2027-03-10') },
  );

  test('adds up the overdue balances', () => {
    expect(summary.arrears).toBe(300);
  });

  test('adds up what is owed on the next unpaid date', () => {
    expect(summary.nextDue).toEqual({ dueDate: '2027-05-01', balance: 450 });
  });
});
