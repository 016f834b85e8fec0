import { CURRENCY_CODES, formatMoney, getCountryCurrency, getCurrencyDecimalCount } from './currency.ts';

test('every offered currency has 0, 2 or 3 decimals', () => {
  expect(new Set(CURRENCY_CODES.map(getCurrencyDecimalCount))).toEqual(new Set([0, 2, 3]));
});

test('HUF has the 2 decimals of ISO 4217', () => {
  expect(getCurrencyDecimalCount('HUF')).toBe(2);
});

test('a country with several currencies defaults to its main one', () => {
  expect(getCountryCurrency('CH')).toBe('CHF');
});

test.each([
  [140_000, 'EUR', '€1,400'],
  [140_050, 'EUR', '€1,400.50'],
  [140_000, 'JPY', '¥140,000'],
])('formatMoney writes %d minor units of %s as %s', (amount, currency, expectedText) => {
  expect(formatMoney(amount, currency, 'en-US')).toBe(expectedText);
});
