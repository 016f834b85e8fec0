import type { ListingPreview, ListingSummary } from '@rental/domain/listings';
import { sql } from 'kysely';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';

/** Builds a `ListingSummary` from rows named `listing` and `city`. */
export const LISTING_SUMMARY_JSON = `json_build_object(
  'id', listing.id, 'title', title, 'rent', rent, 'currency', currency, 'beds', beds, 'baths', baths,
  'sizeM2', size_m2, 'district', district, 'cityName', city.name, 'country', city.country,
  'availableFrom', available_from, 'coverPhotoId', photo_ids[1], 'coverThumbhash', cover_thumbhash
)`;

export function loadSyncedListingPreviews(
  database: Database,
  userId: string,
  ids: string[],
): Promise<ListingPreview[]> {
  const summary = sql<ListingSummary | null>`CASE WHEN status = 'active' THEN ${sql.raw(LISTING_SUMMARY_JSON)} END`;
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
