import { calculateMonthlyTotal, calculateMoveInTotal } from './costs.ts';

const costs = {
  rent: 100_000,
  deposit: 200_000,
  fees: [
    { label: 'Heating', amount: 9_000, frequency: 'monthly' },
    { label: 'Keys', amount: 500, frequency: 'one_time' },
  ],
};

test('the monthly total leaves out one-time fees', () => {
  expect(calculateMonthlyTotal(costs)).toBe(109_000);
});

test('the move-in total counts every cost once', () => {
  expect(calculateMoveInTotal(costs)).toBe(309_500);
});
