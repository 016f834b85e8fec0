import { CURRENCY_CODES, getCurrencyDecimalCount, parseAmount, parseFixedPoint } from '@rental/domain/values';
import { CellError, requireAnswer, type Cell } from './cell.ts';

// 1.100 is eleven hundred in Germany and a little more than one in Britain.
const AMBIGUOUS_PATTERN = /(?<!\d[., ]?)([1-9]\d{0,2})([.,])(\d{3})(?![.,]?[\d-])/;
const LONG_FRACTION_PATTERN = /^\d+[.,]\d{3,}$/;
const EXPONENT_PATTERN = /^\d(?:[.,]\d+)?e[+-]?\d+$/i;
const MAX_NUMBER_LENGTH = 100;
// The parsers consult the locale only for ambiguous numbers, and never receive one from here.
const LOCALE = 'en';

const causeByAmountError = {
  empty: 'missing',
  invalid: 'invalid',
  too_large: 'out_of_range',
  too_many_decimals: 'too_many_decimals',
} as const;

function formatZero(currency: string): string {
  return new Intl.NumberFormat(LOCALE, { style: 'currency', currency, currencyDisplay: 'narrowSymbol' }).format(0);
}

const zeroTextByCurrency = new Map(CURRENCY_CODES.map((currency) => [currency, formatZero(currency)]));

/** Writes a number so that its decimal point cannot be read as a group separator. */
export function formatPlainNumber(value: number): string {
  return String(value).replace(/\.\d{3}$/, (fraction) => `${fraction}0`);
}

function getOtherSeparator(separator: string): string {
  return separator === '.' ? ',' : '.';
}

/** Returns the decimal separator that `text` proves, if it proves one. */
export function findDecimalSeparator(text: string): string | undefined {
  const groupSeparator = /\d([.,])\d{2,3}[.,]\d/.exec(text)?.[1];
  if (groupSeparator) {
    return getOtherSeparator(groupSeparator);
  }
  return AMBIGUOUS_PATTERN.test(text) ? undefined : /\d([.,])\d+(?![\d.,])/.exec(text)?.[1];
}

/** Rewrites the cell's number without an exponent or an ambiguous separator. */
function normalizeNumber(cell: Cell): string {
  if (cell.text.length > MAX_NUMBER_LENGTH) {
    throw new CellError('too_long', cell);
  }
  if (EXPONENT_PATTERN.test(cell.text)) {
    return formatPlainNumber(Number(cell.text.replace(',', '.')));
  }
  return cell.text.replace(AMBIGUOUS_PATTERN, (text, integer: string, separator: string, digits: string) => {
    const isDecimal = cell.decimalSeparator
      ? separator === cell.decimalSeparator
      : requireAnswer({ ...cell, text }, 'separator') === 'decimal';
    return isDecimal ? `${integer}.${digits}0` : integer + digits;
  });
}

/** Returns undefined if the cell is not a non-negative number. */
export function parseNumber(cell: Cell): number | undefined {
  const text = normalizeNumber(cell);
  if (LONG_FRACTION_PATTERN.test(text)) {
    return Number(text.replace(',', '.'));
  }
  const result = parseFixedPoint(text, 2, LOCALE);
  return 'amount' in result ? result.amount / 100 : undefined;
}

function hasOtherCurrency(text: string, currency: string): boolean {
  const symbol = /\p{Sc}/u.exec(text.normalize('NFKC'))?.[0] ?? '';
  const code = /[A-Z]{3}/.exec(text)?.[0] ?? currency;
  return !zeroTextByCurrency.get(currency)?.includes(symbol) || (code !== currency && CURRENCY_CODES.includes(code));
}

/** Returns the decimal separator to apply to an amount, or undefined if the user must say. */
function getMoneySeparator({ text, decimalSeparator }: Cell, currency: string): string | undefined {
  const separator = AMBIGUOUS_PATTERN.exec(text)?.[2];
  if (!separator || getCurrencyDecimalCount(currency) >= 3) {
    return decimalSeparator;
  }
  // The column says that these are three decimals, and the currency says that they cannot be.
  if (separator === decimalSeparator) {
    return undefined;
  }
  // A written price such as `1.100 €` never has more decimals than its currency.
  const hasCurrency = /[\p{Sc}\p{L}]/u.test(text);
  return hasCurrency ? getOtherSeparator(separator) : decimalSeparator;
}

/** Returns minor units of `currency`. */
export function parseMoney(cell: Cell, currency: string): number {
  if (hasOtherCurrency(cell.text, currency)) {
    throw new CellError('other_currency', cell);
  }
  const text = normalizeNumber({ ...cell, decimalSeparator: getMoneySeparator(cell, currency) });
  const result = parseAmount({ text, currency, locale: LOCALE });
  if ('error' in result) {
    throw new CellError(causeByAmountError[result.error], cell);
  }
  return result.amount;
}
