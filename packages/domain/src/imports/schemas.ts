import { City, CityId } from '../cities/index.ts';
import { BedCount, ListingFields } from '../listings/index.ts';
import { CountryCode, CurrencyCode, Id, Instant, type } from '../values/index.ts';

export const MAX_IMPORT_ROW_COUNT = 20_000;
export const MAX_IMPORT_COLUMN_COUNT = 200;

/** What a column can hold, in the order in which the phone offers it. */
export const IMPORT_FIELDS = [
  'addressLine',
  'rent',
  'beds',
  'rooms',
  'baths',
  'size',
  'availableFrom',
  'reference',
  'title',
  'description',
  'city',
  'district',
  'region',
  'country',
  'currency',
  'rentPeriod',
  'deposit',
  'fees',
  'furnished',
  'petsAllowed',
  'amenities',
  'yearBuilt',
  'floors',
  'lift',
  'laundry',
  'cityId',
] as const;
const ImportField = type.enumerated(...IMPORT_FIELDS);
export type ImportField = typeof ImportField.infer;

export const RENT_PERIODS = ['week', 'month', 'year'] as const;
const RentPeriod = type.enumerated(...RENT_PERIODS);
export type RentPeriod = typeof RentPeriod.infer;

const AreaUnit = type("'squareMetres' | 'squareFeet'");

/** The field of each column, or null for a column that is left out. */
const ColumnMapping = ImportField.or('null')
  .array()
  .atMostLength(MAX_IMPORT_COLUMN_COUNT)
  .narrow((mapping, context) => {
    const fields = mapping.filter((field) => field !== null);
    return new Set(fields).size === fields.length || context.mustBe('free of repeated fields');
  });
export type ColumnMapping = typeof ColumnMapping.infer;

/** What a file holds, and what its header and values suggest. */
export const TableSummary = type({
  rowCount: 'number',
  hasHeader: 'boolean',
  columns: type({ name: 'string', samples: 'string[]' }).array(),
  mapping: ColumnMapping,
  rentPeriod: RentPeriod.or('null'),
  areaUnit: AreaUnit.or('null'),
});
export type TableSummary = typeof TableSummary.infer;

/** Values for what the file has no column for. They never overwrite a listing that exists. */
export const ImportDefaults = ListingFields.pick('baths', 'furnished', 'petsAllowed', 'availableFrom').merge({
  country: CountryCode,
  currency: CurrencyCode,
  rentPeriod: RentPeriod,
  areaUnit: AreaUnit,
  'cityId?': CityId,
  'beds?': BedCount,
});
export type ImportDefaults = typeof ImportDefaults.infer;

export const ImportSettings = type({
  hasHeader: 'boolean',
  mapping: ColumnMapping,
  defaults: ImportDefaults,
  /** Keyed by question id. */
  answers: { '[string]': 'string <= 100' },
});
export type ImportSettings = typeof ImportSettings.infer;

/**
 * Something that only the user can decide. Its rows are skipped until it has an answer, which is, by `kind`:
 * `value`, the text to read instead; `city`, a city id; `dateOrder`, `dayFirst` or `monthFirst`;
 * `year`, `current` or `upcoming`; `separator`, `group` or `decimal`.
 */
const ImportQuestion = type({
  id: 'string',
  kind: "'value' | 'city' | 'dateOrder' | 'year' | 'separator'",
  field: ImportField,
  /** The first cell that raised the question. */
  text: 'string',
  rowCount: 'number',
  'country?': 'string',
  'cities?': City.array(),
});
export type ImportQuestion = typeof ImportQuestion.infer;

/** The rows that are skipped for one cause. `field` is null if the cause concerns the whole row. */
const ImportProblem = type({
  cause: type.enumerated(
    'missing',
    'invalid',
    'out_of_range',
    'too_long',
    'too_many_decimals',
    'unanswered',
    'other_currency',
    'duplicate',
    'unknown_reference',
    'deleted',
    'extra_cells',
    'missing_cells',
    'unclosed_quote',
  ),
  field: ImportField.or('null'),
  /** The cell in the first of these rows. */
  text: 'string',
  rowNumbers: 'number[]',
});
export type ImportProblem = typeof ImportProblem.infer;

export const ImportPreview = type({
  createCount: 'number',
  updateCount: 'number',
  /** The first few listings, as they would be after the import. */
  samples: ListingFields.merge({ city: City }).array(),
  questions: ImportQuestion.array(),
  problems: ImportProblem.array(),
});
export type ImportPreview = typeof ImportPreview.infer;

export const ListingImport = type({
  id: Id,
  fileName: 'string',
  /** The rows that are still to be written. The import has finished when this is 0. */
  pendingCount: 'number',
  createdCount: 'number',
  updatedCount: 'number',
  createdAt: Instant,
});
export type ListingImport = typeof ListingImport.infer;

export const ImportReport = ListingImport.merge({ draftCount: 'number', problems: ImportProblem.array() });
export type ImportReport = typeof ImportReport.infer;
