import type { Listing, ListingStatus } from '@rental/domain/listings';
import { sql, type Insertable, type RawBuilder, type SelectQueryBuilder, type Updateable } from 'kysely';
import { requireFound } from '../../infrastructure/api-error.ts';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';
import { selectIsVerified } from '../accounts/queries.ts';
import { selectCity } from '../cities/queries.ts';

function selectListings(database: Database): SelectQueryBuilder<Schema, 'listing', Listing> {
  return database
    .selectFrom('listing')
    .selectAll()
    .select([
      sql<string>`(SELECT display_name FROM "user" WHERE "user".id = listing.owner_id)`.as('ownerName'),
      selectIsVerified('listing.ownerId').as('isOwnerVerified'),
      selectCity('listing.cityId').as('city'),
    ]);
}

function isSyncedTo(userId: string): RawBuilder<boolean> {
  return sql`(
    listing.owner_id = ${userId}
    OR EXISTS (SELECT FROM listing_reader WHERE listing_id = listing.id AND user_id = ${userId})
  )`;
}

export function loadSyncedListings(database: Database, userId: string, ids: string[]): Promise<Listing[]> {
  return selectListings(database).where('id', 'in', ids).where(isSyncedTo(userId)).execute();
}

/** Everyone can read an active listing. Its owner and its readers can read it in any status. */
export function findReadableListings(database: Database, listingIds: string[], userId: string): Promise<Listing[]> {
  return selectListings(database)
    .where('id', 'in', listingIds)
    .where(sql<boolean>`(status = 'active' OR ${isSyncedTo(userId)})`)
    .execute();
}

export function findActiveListing(database: Database, listingId: string): Promise<Listing | undefined> {
  return selectListings(database).where('id', '=', listingId).where('status', '=', 'active').executeTakeFirst();
}

export async function getReadableListing(database: Database, listingId: string, userId: string): Promise<Listing> {
  const [listing] = await findReadableListings(database, [listingId], userId);
  return requireFound(listing, 'Listing', listingId);
}

/** Reads a listing that is or once was public, so that archiving it hides nothing from a verifier. */
export async function getPublishedListing(database: Database, listingId: string): Promise<Listing> {
  const query = selectListings(database).where('id', '=', listingId).where('status', '!=', 'draft');
  return requireFound(await query.executeTakeFirst(), 'Listing', listingId);
}

export async function getOwnerListing(database: Database, listingId: string, ownerId: string): Promise<Listing> {
  const query = selectListings(database).where('id', '=', listingId).where('ownerId', '=', ownerId);
  return requireFound(await query.executeTakeFirst(), 'Listing', listingId);
}

export async function lockListings(transaction: Transaction, listingIds: string[]): Promise<void> {
  await transaction
    .selectFrom('listing')
    .select('id')
    .where('id', '=', sql<string>`ANY(${listingIds})`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export async function lockOwnerListing(transaction: Transaction, listingId: string, ownerId: string): Promise<Listing> {
  await lockListings(transaction, [listingId]);
  return getOwnerListing(transaction, listingId, ownerId);
}

export async function lockReadableListing(
  transaction: Transaction,
  listingId: string,
  userId: string,
): Promise<Listing> {
  await lockListings(transaction, [listingId]);
  return getReadableListing(transaction, listingId, userId);
}

/** Returns the ids of the locked listings. */
export async function lockAutoArchivedListings(transaction: Transaction, ownerId: string): Promise<string[]> {
  const listings = await transaction
    .selectFrom('listing')
    .select('id')
    .where(({ and }) => and({ ownerId, wasAutoArchived: true }))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return listings.map(({ id }) => id);
}

export async function findOwnerListingIds(database: Database, ownerId: string): Promise<string[]> {
  const listings = await database.selectFrom('listing').select('id').where('ownerId', '=', ownerId).execute();
  return listings.map(({ id }) => id);
}

export function findOwnerListings(
  database: Database,
  ownerId: string,
  status: ListingStatus,
): Promise<Pick<Listing, 'id' | 'status'>[]> {
  return database
    .selectFrom('listing')
    .select(['id', 'status'])
    .where(({ and }) => and({ ownerId, status }))
    .execute();
}

/** Finds the listings that the user owns, reads, follows or has booked a viewing of. */
export async function findRelatedListingIds(database: Database, userId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM listing WHERE owner_id = ${userId}
    UNION SELECT listing_id FROM listing_reader WHERE user_id = ${userId}
    UNION SELECT listing_id FROM listing_follower WHERE user_id = ${userId}
    UNION SELECT listing_id FROM viewing JOIN viewing_slot ON viewing_slot.id = slot_id WHERE renter_id = ${userId}
  `.execute(database);
  return rows.map(({ id }) => id);
}

/** Returns false if the id exists. */
export async function insertListing(
  transaction: Transaction,
  listing: Insertable<Schema['listing']>,
): Promise<boolean> {
  const row = await transaction
    .insertInto('listing')
    .values(listing)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export async function updateListings(
  transaction: Transaction,
  listingIds: string[],
  columns: Updateable<Schema['listing']> & { updatedAt: string },
): Promise<void> {
  await transaction
    .updateTable('listing')
    .set(columns)
    .where('id', '=', sql<string>`ANY(${listingIds})`)
    .execute();
}

export async function deleteListings(transaction: Transaction, listingIds: string[]): Promise<void> {
  await transaction
    .deleteFrom('listing')
    .where('id', '=', sql<string>`ANY(${listingIds})`)
    .execute();
}

/** Lets `userId` read and sync the listing from now on. The caller must hold the listing's lock. */
export async function addListingReader(
  transaction: Transaction,
  listingId: string,
  userId: string,
): Promise<SyncChange> {
  await transaction
    .insertInto('listingReader')
    .values({ listingId, userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return { collection: 'listings', recordId: listingId, userIds: [userId] };
}

export async function getListingChanges(database: Database, listingIds: string[]): Promise<SyncChange[]> {
  const readerIds = sql<string[]>`owner_id || ARRAY(SELECT user_id FROM listing_reader WHERE listing_id = listing.id)`;
  const followerIds = sql<string[]>`ARRAY(SELECT user_id FROM listing_follower WHERE listing_id = listing.id)`;
  const listings = await database
    .selectFrom('listing')
    .select(['id', readerIds.as('readerIds'), followerIds.as('followerIds')])
    .where('id', '=', sql<string>`ANY(${listingIds})`)
    .execute();
  return listings.flatMap((listing) => [
    { collection: 'listings', recordId: listing.id, userIds: listing.readerIds },
    { collection: 'listingPreviews', recordId: listing.id, userIds: listing.followerIds },
  ]);
}
