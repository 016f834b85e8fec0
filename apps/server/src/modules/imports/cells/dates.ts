import { addDays, CalendarDate, normalizeDigits } from '@rental/domain/values';
import { createSearchKey } from '../../cities/search-key.ts';
import { findConsensus, requireAnswer, type Cell } from './cell.ts';
import { FILE_LANGUAGES, findKeyword } from './vocabulary.ts';

const MONTH_COUNT = 12;
const TIME_PATTERN = /(?:T|,? )\d\d?:\d\d.*$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST_PATTERN = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)\b/;
// A date cell without its format shows the days since this epoch. The pattern covers 2009 to 2064.
const SPREADSHEET_EPOCH = '1899-12-30';
const SERIAL_PATTERN = /^[45]\d{4}$/;
const FILLER_PATTERN = /(?<=\d)(?:st|nd|rd|th|er)\b|\b(?:de|of|ab|from)\b/gi;

const monthNames = FILE_LANGUAGES.flatMap((language) => {
  const format = new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' });
  return Array.from({ length: MONTH_COUNT }, (_, index) => ({
    month: index + 1,
    key: createSearchKey(format.format(Date.UTC(2000, index))),
  }));
});

function findMonth(name: string): number | undefined {
  const prefix = createSearchKey(name);
  const matches = monthNames.filter(({ key }) => prefix.length >= 3 && key.startsWith(prefix));
  return findConsensus(matches.map(({ month }) => month));
}

function createDate(year: number, month: number, day: number): string | undefined {
  const parts = [year < 100 ? year + 2000 : year, month, day];
  const date = parts.map((part) => String(part).padStart(2, '0')).join('-');
  return CalendarDate.allows(date) ? date : undefined;
}

function matchNumbers(text: string, pattern: RegExp): [number, number, number] | undefined {
  const match = pattern.exec(text);
  return match ? [Number(match[1]), Number(match[2]), Number(match[3])] : undefined;
}

/** Returns the order of day and month that `text` proves, if it proves one. */
export function findDateOrder(text: string): string | undefined {
  const [first = 0, second = 0] = matchNumbers(text, YEAR_LAST_PATTERN) ?? [];
  if (first > MONTH_COUNT) {
    return 'dayFirst';
  }
  return second > MONTH_COUNT ? 'monthFirst' : undefined;
}

function parseNamedMonthDate(cell: Cell, today: string): string | undefined {
  const text = cell.text.replace(FILLER_PATTERN, ' ');
  const [name = '', ...otherWords] = text.match(/\p{L}+/gu) ?? [];
  const [day, year, ...otherNumbers] = text.match(/\d+/g)?.map(Number) ?? [];
  const month = findMonth(name);
  if (!month || !day || day > 31 || otherWords.length > 0 || otherNumbers.length > 0) {
    return undefined;
  }
  if (year !== undefined) {
    return createDate(year, month, day);
  }
  const currentYear = Number(today.slice(0, 4));
  const date = createDate(currentYear, month, day);
  const isUpcoming = requireAnswer(cell, 'year') === 'upcoming';
  return isUpcoming && date && date < today ? createDate(currentYear + 1, month, day) : date;
}

/** Returns undefined if the cell is not an existing date. */
export function parseDate(cell: Cell, today: string): string | undefined {
  const text = normalizeDigits(cell.text).replace(TIME_PATTERN, '');
  if (SERIAL_PATTERN.test(text)) {
    return addDays(SPREADSHEET_EPOCH, Number(text));
  }
  const yearFirstNumbers = matchNumbers(text, YEAR_FIRST_PATTERN) ?? matchNumbers(text, COMPACT_PATTERN);
  if (yearFirstNumbers) {
    return createDate(...yearFirstNumbers);
  }
  const yearLastNumbers = matchNumbers(text, YEAR_LAST_PATTERN);
  if (yearLastNumbers) {
    const [first, second, year] = yearLastNumbers;
    if (first === second) {
      return createDate(year, first, second);
    }
    const order = findDateOrder(text) ?? cell.dateOrder ?? requireAnswer({ ...cell, text }, 'dateOrder');
    return order === 'dayFirst' ? createDate(year, second, first) : createDate(year, first, second);
  }
  return findKeyword(text) === 'now' ? today : parseNamedMonthDate({ ...cell, text }, today);
}
