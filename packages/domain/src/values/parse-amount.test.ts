import * as fc from 'fast-check';
import { formatMoney } from './currency.ts';
import { parseAmount } from './parse-amount.ts';

describe.each(['en-US', 'de-DE', 'ar-EG'])('in the locale %s', (locale) => {
  test.each([
    ['1400.50', 140_050],
    ['1400,50', 140_050],
    ['1.400,50', 140_050],
    ['1,400.5', 140_050],
    ['1 400', 140_000],
    ['1’400.50', 140_050],
    ['1,20,000', 12_000_000],
    ['€1,400', 140_000],
    ['1.100 €', 110_000],
    ['eur 1400', 140_000],
    ['1400,- €', 140_000],
    ['Rs. 500', 50_000],
    ['€.50', 50],
    ['١٬٤٠٠٫٥٠', 140_050],
    ['१४००', 140_000],
    ['１４００', 140_000],
    ['0', 0],
  ])('reads %s as %d cents', (text, amount) => {
    expect(parseAmount({ text, currency: 'EUR', locale })).toEqual({ amount });
  });

  test.each([
    [' ', 'empty'],
    ['abc', 'invalid'],
    ['.', 'invalid'],
    ['-5', 'invalid'],
    ['1.4k', 'invalid'],
    ['1e3', 'invalid'],
    ['14 00', 'invalid'],
    ['1.400.50', 'invalid'],
    ['1200-1400', 'invalid'],
    ['1400.505', 'too_many_decimals'],
    ['0,001', 'too_many_decimals'],
    ['99999999999999999999', 'too_large'],
  ])('refuses %j as %s', (text, error) => {
    expect(parseAmount({ text, currency: 'EUR', locale })).toEqual({ error });
  });
});

test.each([
  ['en-US', 1_400],
  ['de-DE', 1_400_000],
])('the locale %s decides 1.400 in a currency with 3 decimals', (locale, amount) => {
  expect(parseAmount({ text: '1.400', currency: 'KWD', locale })).toEqual({ amount });
});

test('a mistyped third decimal is not read as thousands', () => {
  expect(parseAmount({ text: '12.345', currency: 'USD', locale: 'en-US' })).toEqual({ error: 'too_many_decimals' });
});

test('a currency without minor units refuses decimals', () => {
  expect(parseAmount({ text: '1400.5', currency: 'JPY', locale: 'ja-JP' })).toEqual({ error: 'too_many_decimals' });
});

test('reads back every formatted amount', async () => {
  const property = fc.property(
    fc.integer({ min: 0, max: 2_000_000_000 }),
    fc.constantFrom('EUR', 'USD', 'JPY', 'KWD', 'INR', 'CHF'),
    fc.constantFrom('en-US', 'de-DE', 'de-CH', 'es-ES', 'en-IN', 'pl-PL'),
    (amount, currency, locale) => {
      expect(parseAmount({ text: formatMoney(amount, currency, locale), currency, locale })).toEqual({ amount });
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 500 });
});
