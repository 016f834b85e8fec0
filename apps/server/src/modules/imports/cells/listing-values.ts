import type { RentPeriod } from '@rental/domain/imports';
import { SQUARE_METRES_PER_UNIT, type Amenity, type AreaUnit, type Fee } from '@rental/domain/listings';
import { CURRENCY_CODES } from '@rental/domain/values';
import { CellError, requireAnswer, type Cell } from './cell.ts';
import { parseMoney, parseNumber } from './numbers.ts';
import { findAmenity, findAreaUnit, findKeyword, findRentPeriod, findYesOrNo } from './vocabulary.ts';

const PERIODS_PER_YEAR: Record<RentPeriod, number> = { week: 52, month: 12, year: 1 };
const CURRENCY_BY_NAME = new Map(Object.entries({ '€': 'EUR', EURO: 'EUR', '£': 'GBP', '₹': 'INR' }));
const ROOM_WORD_PATTERN =
  /[ -]?(?:(?:bed|bath)(?:room)?s?|rooms?|b[adr]|bhk|(?:schlaf)?zimmer|zi|hab(?:itaciones)?|dormitorios?|baños?|chambres?|pièces?)\.?$/i;
// "Heating: 80 (monthly)", one on each line.
const FEE_PATTERN = /(?<label>.+?): (?<amount>[^:\n]+) \((?<frequency>monthly|one-time)\)(?:\n|$)/gsy;

export function parseBoolean({ text }: Cell): boolean | undefined {
  // The lookup ignores punctuation, and would read -1 or "yes?" as yes.
  const keyword = /^-|\?/.test(text) ? undefined : findYesOrNo(text);
  return keyword && keyword === 'yes';
}

export function parseCurrency({ text }: Cell): string | undefined {
  const name = text.toUpperCase();
  return CURRENCY_CODES.includes(name) ? name : CURRENCY_BY_NAME.get(name);
}

export function parseRoomCount(cell: Cell): number | undefined {
  return parseNumber({ ...cell, text: cell.text.replace(ROOM_WORD_PATTERN, '') });
}

export function parseBedCount(cell: Cell): number | undefined {
  const bedCount = findKeyword(cell.text) === 'studio' ? 0 : parseRoomCount(cell);
  return Number.isInteger(bedCount) ? bedCount : undefined;
}

/** One room is the living room, and a half room is a small bedroom. */
export function parseRoomsAsBedCount(cell: Cell): number | undefined {
  const roomCount = findKeyword(cell.text) === 'studio' ? 1 : parseRoomCount(cell);
  return roomCount === undefined ? undefined : Math.max(0, Math.ceil(roomCount) - 1);
}

/** An empty cell and 0 both mean that the value is unknown. */
export function parseOptionalNumber(cell: Cell): number | null {
  const value = cell.text === '' ? 0 : parseNumber(cell);
  if (value === undefined) {
    throw new CellError('invalid', cell);
  }
  return value === 0 ? null : value;
}

/** Returns the rent for a month. A period that the cell names overrides `defaultPeriod`. */
export function parseMonthlyRent(cell: Cell, currency: string, defaultPeriod: RentPeriod): number {
  const { unit = defaultPeriod, remainingText = cell.text } = findRentPeriod(cell.text) ?? {};
  const amount = parseMoney({ ...cell, text: remainingText }, currency);
  return Math.round((amount * PERIODS_PER_YEAR[unit]) / PERIODS_PER_YEAR.month);
}

/** Returns square metres. A unit that the cell names overrides `defaultUnit`. */
export function parseSize(cell: Cell, defaultUnit: AreaUnit): number | null {
  const { unit = defaultUnit, remainingText = cell.text } = findAreaUnit(cell.text) ?? {};
  const size = parseOptionalNumber({ ...cell, text: remainingText });
  return size && size * SQUARE_METRES_PER_UNIT[unit];
}

/** An answer that names no amenity leaves the unknown one out. */
export function parseAmenities(cell: Cell): Amenity[] {
  const names = cell.text.split(/[,;|\n]/).map((name) => name.trim());
  const amenities = names
    .filter(Boolean)
    .flatMap((text) => findAmenity(text) ?? findAmenity(requireAnswer({ ...cell, text }, 'value')) ?? []);
  return [...new Set(amenities)];
}

/** A bare amount is one monthly fee called `defaultLabel`. */
export function parseFees(cell: Cell, currency: string, defaultLabel: string): Fee[] {
  if (cell.text.replace(FEE_PATTERN, '') !== '') {
    const amount = parseMoney(cell, currency);
    return amount === 0 ? [] : [{ label: defaultLabel, amount, frequency: 'monthly' }];
  }
  return [...cell.text.matchAll(FEE_PATTERN)].map(({ groups: { label = '', amount = '', frequency } = {} }) => ({
    label,
    amount: parseMoney({ ...cell, text: amount }, currency),
    frequency: frequency === 'monthly' ? 'monthly' : 'one_time',
  }));
}
