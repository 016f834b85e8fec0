import { convertToMajorUnits } from '@rental/domain/values';
import { BYTE_ORDER_MARK } from '../../infrastructure/csv.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import { findOwnerListingIds } from '../listings/queries.ts';
import { escapeCell } from './cells/escaping.ts';
import { formatPlainNumber } from './cells/numbers.ts';
import { findExportedListings, type ExportedListing } from './listing-queries.ts';
import { formatCsvRows } from './table/csv.ts';

const PAGE_SIZE = 500;

type CellValue = string | number | boolean | null;

function formatFees({ fees, currency }: ExportedListing): string {
  const lines = fees.map(({ label, amount, frequency }) => {
    const amountText = formatPlainNumber(convertToMajorUnits(amount, currency));
    return `${label}: ${amountText} (${frequency === 'monthly' ? 'monthly' : 'one-time'})`;
  });
  return lines.join('\n');
}

// `findHeaderField` knows each of these names.
const columns: Record<string, (listing: ExportedListing) => CellValue> = {
  Reference: ({ reference, id }) => reference ?? id,
  Title: ({ title }) => title,
  Address: ({ addressLine }) => addressLine,
  District: ({ district }) => district,
  City: ({ city }) => city.name,
  Region: ({ city }) => city.region,
  Country: ({ city }) => city.country,
  'Monthly rent': ({ rent, currency }) => convertToMajorUnits(rent, currency),
  Currency: ({ currency }) => currency,
  Deposit: ({ deposit, currency }) => convertToMajorUnits(deposit, currency),
  Fees: formatFees,
  Bedrooms: ({ beds }) => beds,
  Bathrooms: ({ baths }) => baths,
  'Size (m²)': ({ sizeM2 }) => sizeM2,
  Furnished: ({ furnished }) => furnished,
  'Pets allowed': ({ petsAllowed }) => petsAllowed,
  'Available from': ({ availableFrom }) => availableFrom,
  Amenities: ({ amenities }) => amenities.join(', ').replaceAll('_', ' '),
  'Year built': ({ building }) => building.yearBuilt,
  Floors: ({ building }) => building.floors,
  Lift: ({ building }) => building.lift,
  Laundry: ({ building }) => building.laundry.replaceAll('_', ' '),
  Description: ({ description }) => description,
  'GeoNames ID': ({ cityId }) => cityId,
};

function formatValue(value: CellValue): string {
  if (typeof value === 'boolean') {
    return value ? 'yes' : 'no';
  }
  return typeof value === 'number' ? formatPlainNumber(value) : escapeCell(value ?? '');
}

/** Yields a CSV file of all the owner's listings, one page at a time. */
export async function* exportListings(database: Database, ownerId: string): AsyncGenerator<string> {
  const listingIds = await findOwnerListingIds(database, ownerId);
  yield BYTE_ORDER_MARK + formatCsvRows([Object.keys(columns)]);
  for (let offset = 0; offset < listingIds.length; offset += PAGE_SIZE) {
    const listings = await findExportedListings(database, listingIds.slice(offset, offset + PAGE_SIZE));
    yield formatCsvRows(
      listings.map((listing) => Object.values(columns).map((getValue) => formatValue(getValue(listing)))),
    );
  }
}
