import type { ImportDefaults, ImportField } from '@rental/domain/imports';
import { ListingFields } from '@rental/domain/listings';
import { createTextSchema, type } from '@rental/domain/values';
import type { MappedFields } from '../../../infrastructure/database/tables/imports.ts';
import { CellError, parseOrAsk, type Cell, type CellFault } from '../cells/cell.ts';
import { parseDate } from '../cells/dates.ts';
import {
  parseAmenities,
  parseBedCount,
  parseBoolean,
  parseCurrency,
  parseFees,
  parseMonthlyRent,
  parseOptionalNumber,
  parseRoomCount,
  parseRoomsAsBedCount,
  parseSize,
} from '../cells/listing-values.ts';
import { parseMoney } from '../cells/numbers.ts';
import { findCountry, findLaundry, findRentPeriod } from '../cells/vocabulary.ts';

/** The longest text that any field takes. It also bounds the time that a pattern spends on a cell. */
const MAX_CELL_LENGTH = 5000;

const schemas: Partial<Record<ImportField, (value: unknown) => unknown>> = {
  reference: createTextSchema(0, 200),
  city: createTextSchema(1, 200),
  region: createTextSchema(0, 200),
  cityId: ListingFields.get('cityId').or('null'),
  title: ListingFields.get('title'),
  description: ListingFields.get('description'),
  district: ListingFields.get('district'),
  addressLine: ListingFields.get('addressLine'),
  rent: ListingFields.get('rent'),
  deposit: ListingFields.get('deposit'),
  fees: ListingFields.get('fees'),
  beds: ListingFields.get('beds'),
  rooms: ListingFields.get('beds'),
  baths: ListingFields.get('baths'),
  size: ListingFields.get('sizeM2'),
  yearBuilt: ListingFields.get('building', 'yearBuilt'),
  floors: ListingFields.get('building', 'floors'),
};

/** A city as the file names it. */
export interface CityName {
  country: string;
  name: string;
  region: string;
  /** Chooses among cities of this name. */
  cityId: number | undefined;
}

export interface ConvertedRow {
  reference: string | undefined;
  cityName: CityName | undefined;
  /** The currency in which the row's amounts were read. */
  currency: string;
  changes: MappedFields;
  faults: CellFault[];
}

export interface RowContext {
  defaults: ImportDefaults;
  today: string;
  feeLabel: string;
}

function parseValidValue<Value>(cell: Cell, parseCell: (cell: Cell) => Value): Value {
  if (cell.text.length > MAX_CELL_LENGTH) {
    throw new CellError('too_long', cell);
  }
  const value = parseCell(cell);
  const result = value === undefined ? undefined : schemas[cell.field]?.(value);
  if (!(result instanceof type.errors)) {
    return value;
  }
  if (typeof value === 'number') {
    throw new CellError('out_of_range', cell);
  }
  if (value === '') {
    throw new CellError('missing', cell);
  }
  throw new CellError(result.issues[0]?.code === 'maxLength' ? 'too_long' : 'invalid', cell);
}

function omitUndefined<Fields extends object>(fields: Fields): Partial<Fields> {
  // Object.fromEntries loses the key types.
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as Partial<Fields>;
}

/**
 * Reads on past a faulty cell, so that the user gets all questions at once.
 * `findCell` returns undefined for an unmapped field.
 */
export function convertRow(findCell: (field: ImportField) => Cell | undefined, context: RowContext): ConvertedRow {
  const { defaults, today, feeLabel } = context;
  const faults: CellFault[] = [];

  function readValue<Value>(field: ImportField, parseCell: (cell: Cell) => Value): Value | undefined {
    const cell = findCell(field);
    try {
      return cell && parseValidValue(cell, parseCell);
    } catch (error) {
      if (!(error instanceof CellError)) {
        throw error;
      }
      faults.push(error.fault);
      return undefined;
    }
  }

  function readOrAsk<Value>(field: ImportField, parseCell: (cell: Cell) => Value | undefined): Value | undefined {
    return readValue(field, (cell) => parseOrAsk(cell, parseCell));
  }

  function readText(field: ImportField): string | undefined {
    return readValue(field, ({ text }) => text);
  }

  function readCityName(): CityName | undefined {
    const name = readText('city') ?? '';
    const cityId = readValue('cityId', parseOptionalNumber) ?? undefined;
    if (!name && !cityId) {
      return undefined;
    }
    const country = readOrAsk('country', ({ text }) => findCountry(text)) ?? defaults.country;
    // A city is looked up within its country, so a question about it must wait for the country's answer.
    if (faults.some(({ field }) => field === 'country')) {
      return undefined;
    }
    return { country, name, region: readText('region') ?? '', cityId };
  }

  const addressLine = readText('addressLine');
  const mappedCurrency = readOrAsk('currency', parseCurrency);
  const currency = mappedCurrency ?? defaults.currency;
  const rentPeriod = readOrAsk('rentPeriod', ({ text }) => findRentPeriod(text)?.unit) ?? defaults.rentPeriod;
  const fields = omitUndefined({
    addressLine,
    currency: mappedCurrency,
    rent: readValue('rent', (cell) => parseMonthlyRent(cell, currency, rentPeriod)),
    deposit: readValue('deposit', (cell) => (cell.text === '' ? 0 : parseMoney(cell, currency))),
    fees: readValue('fees', (cell) => parseFees(cell, currency, feeLabel)),
    title: readValue('title', ({ text }) => text || undefined),
    description: readText('description'),
    district: readText('district'),
    sizeM2: readValue('size', (cell) => parseSize(cell, defaults.areaUnit)),
    beds: readOrAsk('beds', parseBedCount) ?? readOrAsk('rooms', parseRoomsAsBedCount),
    baths: readOrAsk('baths', parseRoomCount),
    furnished: readOrAsk('furnished', parseBoolean),
    petsAllowed: readOrAsk('petsAllowed', parseBoolean),
    availableFrom: readOrAsk('availableFrom', (cell) => parseDate(cell, today)),
    amenities: readValue('amenities', parseAmenities),
  });
  const building = omitUndefined({
    yearBuilt: readValue('yearBuilt', parseOptionalNumber),
    floors: readValue('floors', parseOptionalNumber),
    lift: readOrAsk('lift', parseBoolean),
    laundry: readOrAsk('laundry', ({ text }) => findLaundry(text)),
  });
  return {
    reference: readText('reference') || undefined,
    cityName: readCityName(),
    currency,
    changes: { ...fields, building },
    faults,
  };
}
