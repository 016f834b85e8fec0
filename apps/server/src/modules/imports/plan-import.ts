import type { ApiInputs } from '@rental/contract';
import { canCreateListings, type ColumnMapping, type ImportDefaults, type ImportField } from '@rental/domain/imports';
import type { ListingFields } from '@rental/domain/listings';
import { getCalendarDate } from '@rental/domain/values';
import type { UserContext } from '../../infrastructure/context.ts';
import type { BatchRow, MappedFields } from '../../infrastructure/database/tables/imports.ts';
import { getUser } from '../accounts/queries.ts';
import { assertCityExists } from '../cities/queries.ts';
import { readUpload } from '../documents/read-upload.ts';
import { shortenText, type CellFault, type Rejection } from './cells/cell.ts';
import { findReferencedListings, type ReferencedListing } from './listing-queries.ts';
import { getCityQuestionId, resolveCities, type CityResolution } from './resolve-cities.ts';
import type { NumberedRow } from './table/convert-table.ts';
import { importTexts, type ImportTexts } from './texts.ts';

interface PlanContext {
  mapping: ColumnMapping;
  defaults: ImportDefaults;
  texts: ImportTexts;
  cities: Map<string, CityResolution>;
  listings: Map<string, ReferencedListing>;
}

/** Cuts the district and city off an address, but not a house number that stands beside a comma. */
function getStreet(addressLine: string): string {
  return shortenText(addressLine.replace(/(?<=\p{L}{2}.*), ?\p{L}.*/su, ''));
}

/** Returns a new listing's fields, or the name of a required field that neither the row nor the defaults give. */
function buildDraft(changes: MappedFields, { defaults, texts }: PlanContext): ListingFields | ImportField {
  const { addressLine, rent, cityId = defaults.cityId, beds = defaults.beds } = changes;
  if (addressLine === undefined || rent === undefined) {
    return addressLine === undefined ? 'addressLine' : 'rent';
  }
  if (cityId === undefined || beds === undefined) {
    return cityId === undefined ? 'city' : 'beds';
  }
  return {
    title: texts.composeTitle(beds, getStreet(addressLine)),
    description: '',
    cityId,
    district: '',
    addressLine,
    rent,
    currency: defaults.currency,
    deposit: 0,
    fees: [],
    beds,
    baths: defaults.baths,
    sizeM2: null,
    furnished: defaults.furnished,
    petsAllowed: defaults.petsAllowed,
    availableFrom: defaults.availableFrom,
    amenities: [],
    photoIds: [],
    ...changes,
    building: { yearBuilt: null, floors: null, lift: false, laundry: 'none', ...changes.building },
  };
}

/** An update may change a listing's currency only if the file gives both the currency and the rent. */
function hasCurrencyConflict({ currency, changes }: NumberedRow, listing: ReferencedListing): boolean {
  const hasMoney = ['rent', 'deposit', 'fees', 'currency'].some((field) => field in changes);
  return hasMoney && currency !== listing.currency && !(changes.currency && changes.rent);
}

function planRow(row: NumberedRow, context: PlanContext): BatchRow | Rejection {
  const { rowNumber, reference, cityName } = row;
  const { cityId, question } = (cityName && context.cities.get(getCityQuestionId(cityName))) ?? {};
  const faults: CellFault[] = question
    ? [...row.faults, { cause: 'unanswered', field: 'city', text: question.text, question }]
    : row.faults;
  if (faults[0]) {
    // A row whose first fault is not a question is skipped whatever the answers are.
    const questions = faults[0].question && faults.flatMap((fault) => fault.question ?? []);
    return { ...faults[0], rowNumber, questions };
  }

  const changes = cityId ? { ...row.changes, cityId } : row.changes;
  const listing = reference && context.listings.get(reference);
  if (listing) {
    return hasCurrencyConflict(row, listing)
      ? { rowNumber, cause: 'other_currency', field: 'rent', text: row.currency }
      : { rowNumber, reference, changes };
  }
  if (reference && !canCreateListings(context.mapping)) {
    return { rowNumber, cause: 'unknown_reference', field: 'reference', text: reference };
  }
  const draft = buildDraft(changes, context);
  return typeof draft === 'string'
    ? { rowNumber, cause: 'missing', field: draft, text: '' }
    : { rowNumber, reference, changes, draft };
}

/** Decides for each row of an upload whether it creates a draft, updates a listing or is skipped. It writes nothing. */
export async function planImport(
  context: UserContext,
  { id, ...settings }: ApiInputs['imports']['preview'],
): Promise<{ rows: BatchRow[]; rejections: Rejection[] }> {
  const { database, user } = context;
  const { mapping, defaults, answers } = settings;
  const content = await readUpload(context, id);
  if (defaults.cityId) {
    await assertCityExists(database, defaults.cityId);
  }
  const texts = importTexts[(await getUser(database, user.id)).language];
  const today = getCalendarDate(context.clock.now(), 'UTC');
  const table = await context.media.run('convertTable', { ...settings, content, today, feeLabel: texts.feeLabel });
  const cityNames = table.rows.flatMap((row) => row.cityName ?? []);
  const cities = await resolveCities(database, cityNames, answers);
  const listings = await findReferencedListings(database, user.id, table.rows);

  const rows: BatchRow[] = [];
  const rejections = [...table.rejections];
  const usedReferences = new Set<string | undefined>();
  for (const row of table.rows) {
    const result = planRow(row, { mapping, defaults, texts, cities, listings });
    if ('cause' in result) {
      rejections.push(result);
    } else if (row.reference && usedReferences.has(row.reference)) {
      rejections.push({ rowNumber: row.rowNumber, cause: 'duplicate', field: 'reference', text: row.reference });
    } else {
      usedReferences.add(row.reference);
      rows.push(result);
    }
  }
  return { rows, rejections };
}
