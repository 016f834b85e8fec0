import { getCurrencyDecimalCount, MAX_AMOUNT } from './currency.ts';
import { getNumberFormat } from './intl-formats.ts';

export type AmountError = 'empty' | 'invalid' | 'too_many_decimals' | 'too_large';
export type AmountResult = { amount: number } | { error: AmountError };

const DIGIT_PATTERN = /\p{Nd}/u;
const CURRENCY_SYMBOL_PATTERN =
  /^(?:[a-z]{0,3}\p{Sc}|euros?|kr|zł|kč|ft|lei|s?fr|r[smp]?|tl|s\/|руб|грн|лв|円|元|원|บาท)\.?$/iu;
// Groups of three, or the Indian groups of two before the last three, with one separator throughout.
const INTEGER_PATTERN = /^(?:\d*|[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*|[1-9]\d?([., ])(?:\d\d\2)+\d{3})$/;

/** Replaces the decimal digits of every script with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, (digit) => {
    // Unicode stores each script's digits in order from zero, and some of those runs are adjacent.
    const codePoint = digit.codePointAt(0) ?? 0;
    let offset = 0;
    while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) {
      offset += 1;
    }
    return String(offset % 10);
  });
}

function getDecimalSeparator(locale: string): string {
  return getNumberFormat(locale, {}).format(0.5).includes(',') ? ',' : '.';
}

/** Returns the index of the decimal separator in `numberText`, or -1 if it has only group separators. */
function findDecimalIndex(numberText: string, decimalCount: number, locale: string): number {
  const separatorIndex = Math.max(numberText.lastIndexOf('.'), numberText.lastIndexOf(','));
  const isAmbiguous = /^[1-9]\d{0,2}[.,]\d{3}$/.test(numberText);
  if (!isAmbiguous) {
    return INTEGER_PATTERN.test(numberText) ? -1 : separatorIndex;
  }
  // Nobody pads a fraction with zeros past its precision, so 1.400 euros is 1400 in every locale.
  if (decimalCount < 3 && numberText.endsWith('0')) {
    return -1;
  }
  return numberText[separatorIndex] === getDecimalSeparator(locale) ? separatorIndex : -1;
}

/** Parses a non-negative number as people type it. `amount` is that number times 10 to the `decimalCount`. */
export function parseFixedPoint(text: string, decimalCount: number, locale: string): AmountResult {
  const numberText = normalizeDigits(text.normalize('NFKC'))
    .trim()
    .replace(/[\s'’٬]/g, ' ');
  if (numberText === '') {
    return { error: 'empty' };
  }

  const decimalIndex = numberText.includes('٫')
    ? numberText.indexOf('٫')
    : findDecimalIndex(numberText, decimalCount, locale);
  const integerText = decimalIndex === -1 ? numberText : numberText.slice(0, decimalIndex);
  const fractionText = decimalIndex === -1 ? '' : numberText.slice(decimalIndex + 1);
  const isSeparatorRepeated = decimalIndex !== -1 && integerText.includes(numberText.charAt(decimalIndex));
  if (!/\d/.test(numberText) || !INTEGER_PATTERN.test(integerText) || /\D/.test(fractionText) || isSeparatorRepeated) {
    return { error: 'invalid' };
  }

  const significantFraction = fractionText.replace(/0+$/, '');
  if (significantFraction.length > decimalCount) {
    return { error: 'too_many_decimals' };
  }
  const amount = Number(integerText.replace(/\D/g, '') + significantFraction.padEnd(decimalCount, '0'));
  return amount > MAX_AMOUNT ? { error: 'too_large' } : { amount };
}

/** Parses money as people type it, with or without a currency symbol, into minor units of `currency`. */
export function parseAmount(input: { text: string; currency: string; locale: string }): AmountResult {
  const removeCurrency = (affix: string): string =>
    affix.toUpperCase() === input.currency || CURRENCY_SYMBOL_PATTERN.test(affix) ? '' : affix;
  const numberText = normalizeDigits(input.text.normalize('NFKC'))
    .trim()
    .replace(/^[^\d\s.,]+(?:(?<=\p{L})\.)?/u, removeCurrency)
    .replace(/[^\d\s.,\-–]+\.?$/u, removeCurrency)
    .replace(/[.,/][-–]+\s*$/, '');
  return parseFixedPoint(numberText, getCurrencyDecimalCount(input.currency), input.locale);
}
