import { countries } from 'countries-list';
import isoCurrencies from 'currency-codes';
import { getNumberFormat } from './intl-formats.ts';
import { type } from './schemas.ts';

// `Intl` is not used for minor units: it disagrees with ISO 4217 on HUF, IDR, COP and others.
const decimalCountByCurrency = new Map<string, number>([
  ...isoCurrencies.data.map(({ code, digits }) => [code, digits] as const),
  // The Caribbean guilder is newer than the table in currency-codes.
  ['XCG', 2],
]);

const currencyByCountry = new Map<string, string>(
  Object.entries(countries).flatMap(([country, { currency }]) => (currency[0] ? [[country, currency[0]]] : [])),
);

/** The ISO 3166 codes of all countries that have a currency. */
export const COUNTRY_CODES: string[] = [...currencyByCountry.keys()];

/** The ISO 4217 codes of all countries' main currencies. */
export const CURRENCY_CODES: string[] = [...new Set(currencyByCountry.values())].sort();

export const CountryCode = type.enumerated(...COUNTRY_CODES).describe('an ISO 3166 country code');
export const CurrencyCode = type.enumerated(...CURRENCY_CODES).describe('an ISO 4217 currency code');

/** Leaves room to sum or multiply amounts without passing `Number.MAX_SAFE_INTEGER`. */
export const MAX_AMOUNT = 1_000_000_000_000;

/** A count of a currency's minor units. */
export const Amount = type('number.integer >= 0').atMost(MAX_AMOUNT);
export const PositiveAmount = Amount.atLeast(1);

export function getCurrencyDecimalCount(currency: string): number {
  const decimalCount = decimalCountByCurrency.get(currency);
  if (decimalCount === undefined) {
    throw new RangeError(`currency must be an ISO 4217 code, received ${currency}`);
  }
  return decimalCount;
}

export function getCountryCurrency(country: string): string {
  const currency = currencyByCountry.get(country);
  if (currency === undefined) {
    throw new RangeError(`country must be an ISO 3166 code, received ${country}`);
  }
  return currency;
}

export function convertToMajorUnits(amount: number, currency: string): number {
  return amount / 10 ** getCurrencyDecimalCount(currency);
}

/** Formats an `amount` of minor units. A whole amount is written without decimals. */
export function formatMoney(amount: number, currency: string, locale: string): string {
  const majorUnits = convertToMajorUnits(amount, currency);
  const decimalCount = Number.isInteger(majorUnits) ? 0 : getCurrencyDecimalCount(currency);
  return getNumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  }).format(majorUnits);
}
