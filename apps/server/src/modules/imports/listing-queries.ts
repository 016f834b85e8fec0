import type { City } from '@rental/domain/cities';
import type { ListingFields } from '@rental/domain/listings';
import { Id } from '@rental/domain/values';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { MappedFields } from '../../infrastructure/database/tables/imports.ts';
import { selectCity } from '../cities/queries.ts';
import type { ImportKey } from './queries.ts';

const IMPORTED_COLUMNS = sql`
  title, description, city_id, district, address_line, rent, currency, deposit, fees, beds, baths, size_m2,
  furnished, pets_allowed, available_from, amenities
`;

export interface ReferencedListing {
  id: string;
  reference: string;
  rent: number;
  currency: string;
}

export interface ListingWrite {
  id: string;
  reference: string | undefined;
  fields: MappedFields;
}

export type ExportedListing = ListingFields & { id: string; reference: string | null; city: City };

/** Finds the listings that `rows` refer to. A listing without a reference of its own is exported, and found, by its id. */
export async function findReferencedListings(
  database: Database,
  ownerId: string,
  rows: { reference?: string }[],
): Promise<Map<string, ReferencedListing>> {
  const references = rows.flatMap((row) => row.reference ?? []);
  const ids = references.map((reference) => (Id.allows(reference) ? reference : null));
  // LIMIT keeps this one index lookup per reference. A join would follow statistics that a running import outdates.
  const { rows: listings } = await sql<ReferencedListing>`
    SELECT listing.*, reference
    FROM unnest(${references}::text[], ${ids}::uuid[]) AS input (reference, id), LATERAL (
      SELECT id, owner_id, rent, currency FROM listing
      WHERE id = coalesce(
        (SELECT listing_id FROM imported_listing WHERE owner_id = ${ownerId} AND reference = input.reference),
        input.id
      )
      LIMIT 1
    ) AS listing
    WHERE owner_id = ${ownerId}
  `.execute(database);
  return new Map(listings.map((listing) => [listing.reference, listing]));
}

function convertToSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, '_$&').toLowerCase();
}

/** Returns a JSON array of objects whose keys are columns of `listing`. */
function serializeWrites(writes: ListingWrite[]): string {
  const rows = writes.map(({ id, fields }) => {
    const entries = Object.entries({ id, ...fields });
    return Object.fromEntries(entries.map(([name, value]) => [convertToSnakeCase(name), value]));
  });
  return JSON.stringify(rows);
}

export async function insertDrafts(
  transaction: Transaction,
  ownerId: string,
  drafts: ListingWrite[],
  updatedAt: string,
): Promise<void> {
  await sql`
    INSERT INTO listing (id, owner_id, status, updated_at, photo_ids, building, ${IMPORTED_COLUMNS})
    SELECT id, ${ownerId}, 'draft', ${updatedAt}, photo_ids, building, ${IMPORTED_COLUMNS}
    FROM jsonb_populate_recordset(NULL::listing, ${serializeWrites(drafts)})
  `.execute(transaction);
}

/** A column that an update does not name keeps its value, and so does a key of `building`. */
export async function updateMappedFields(
  transaction: Transaction,
  updates: ListingWrite[],
  updatedAt: string,
): Promise<void> {
  await sql`
    UPDATE listing SET
      (${IMPORTED_COLUMNS}) = (SELECT ${IMPORTED_COLUMNS} FROM jsonb_populate_record(listing, change)),
      building = building || (change -> 'building'),
      updated_at = ${updatedAt}
    FROM jsonb_array_elements(${serializeWrites(updates)}) AS change
    WHERE listing.id = (change ->> 'id')::uuid
  `.execute(transaction);
}

export async function linkListings(
  transaction: Transaction,
  { id, ownerId }: ImportKey,
  writes: ListingWrite[],
): Promise<void> {
  const listingIds = writes.map((write) => write.id);
  const references = writes.map((write) => write.reference ?? null);
  await sql`
    INSERT INTO imported_listing (listing_id, reference, import_id, owner_id)
    SELECT *, ${id}, ${ownerId} FROM unnest(${listingIds}::uuid[], ${references}::text[])
    ON CONFLICT (listing_id) DO UPDATE SET import_id = excluded.import_id
  `.execute(transaction);
}

/** Locks the owner's drafts, or only those of `importId`, and returns their ids. */
export async function lockDrafts(transaction: Transaction, ownerId: string, importId?: string): Promise<string[]> {
  let query = transaction
    .selectFrom('listing')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('status', '=', 'draft');
  if (importId) {
    const importedIds = transaction.selectFrom('importedListing').select('listingId').where('importId', '=', importId);
    query = query.where('id', 'in', importedIds);
  }
  const drafts = await query.orderBy('id').forNoKeyUpdate().execute();
  return drafts.map(({ id }) => id);
}

export function findExportedListings(database: Database, listingIds: string[]): Promise<ExportedListing[]> {
  const reference = sql<string | null>`(SELECT reference FROM imported_listing WHERE listing_id = listing.id)`;
  return database
    .selectFrom('listing')
    .selectAll()
    .select([reference.as('reference'), selectCity('listing.cityId').as('city')])
    .where('id', '=', sql<string>`ANY(${listingIds})`)
    .execute();
}
