import type { ListingPreview, ListingSummary } from '@rental/domain/listings';
import { sql } from 'kysely';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';

/** Selects the fields of a `ListingSummary` from rows named `listing` and `city`. */
export const LISTING_SUMMARY_COLUMNS = `
  listing.id, title, rent, currency, beds, baths, size_m2 AS "sizeM2", district, city.name AS "cityName", city.country,
  available_from AS "availableFrom", photo_ids[1] AS "coverPhotoId", cover_thumbhash AS "coverThumbhash"
`;

export function loadSyncedListingPreviews(
  database: Database,
  userId: string,
  ids: string[],
): Promise<ListingPreview[]> {
  const summary = sql<ListingSummary | null>`(
    SELECT to_json(summary) FROM (SELECT ${sql.raw(LISTING_SUMMARY_COLUMNS)}) AS summary WHERE status = 'active'
  )`;
  return database
    .selectFrom('listingFollower')
    .innerJoin('listing', 'listing.id', 'listingFollower.listingId')
    .innerJoin('city', 'city.id', 'listing.cityId')
    .select(['listing.id', 'title', 'status', summary.as('summary')])
    .where('userId', '=', userId)
    .where('listingId', 'in', ids)
    .execute();
}

/** Syncs the listing's preview to `userId` from now on. The caller must hold the listing's lock. */
export async function addListingFollower(
  transaction: Transaction,
  listingId: string,
  userId: string,
): Promise<SyncChange> {
  await transaction
    .insertInto('listingFollower')
    .values({ listingId, userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return { collection: 'listingPreviews', recordId: listingId, userIds: [userId] };
}
