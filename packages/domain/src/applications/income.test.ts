import { calculateIncomeMultiple, findSupportDocument } from './income.ts';

const listing = { rent: 100_000, currency: 'EUR' };

test('an income just under 3 times the rent is not rounded up', () => {
  expect(calculateIncomeMultiple({ monthlyIncome: 299_900, incomeCurrency: 'EUR' }, listing)).toBe(2.9);
});

test('an income in another currency has no multiple', () => {
  expect(calculateIncomeMultiple({ monthlyIncome: 300_000, incomeCurrency: 'USD' }, listing)).toBeNull();
});

test.each([
  [0, 'Grant notice'],
  [1, undefined],
])('with an income of %d the support document is %s', (monthlyIncome, expectedName) => {
  const documents = [
    { category: 'id', name: 'Passport' },
    { category: 'income', name: 'Grant notice' },
  ];

  expect(findSupportDocument({ profileSnapshot: { monthlyIncome }, documents })?.name).toBe(expectedName);
});
