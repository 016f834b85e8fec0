import type { ListingMark, PreferenceFields, SearchPreference } from '@rental/domain/matches';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';
import { selectCity } from '../cities/queries.ts';

export function findPreference(database: Database, userId: string): Promise<SearchPreference | undefined> {
  return database
    .selectFrom('searchPreference')
    .selectAll()
    .select(selectCity('searchPreference.cityId').as('city'))
    .where('id', '=', userId)
    .executeTakeFirst();
}

export async function loadSyncedPreferences(
  database: Database,
  userId: string,
  ids: string[],
): Promise<SearchPreference[]> {
  const preference = ids.includes(userId) && (await findPreference(database, userId));
  return preference ? [preference] : [];
}

export function upsertPreference(
  transaction: Transaction,
  userId: string,
  fields: PreferenceFields,
): Promise<SearchPreference> {
  return transaction
    .insertInto('searchPreference')
    .values({ ...fields, id: userId, isSearching: true })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ ...fields, isSearching: true }))
    .returningAll()
    .returning(selectCity('searchPreference.cityId').as('city'))
    .executeTakeFirstOrThrow();
}

export async function pauseSearch(transaction: Transaction, userId: string): Promise<void> {
  await transaction.updateTable('searchPreference').set({ isSearching: false }).where('id', '=', userId).execute();
}

export function loadSyncedListingMarks(database: Database, userId: string, ids: string[]): Promise<ListingMark[]> {
  return database
    .selectFrom('listingMark')
    .selectAll()
    .select('listingId as id')
    .where('userId', '=', userId)
    .where('listingId', 'in', ids)
    .execute();
}

export async function upsertListingMark(transaction: Transaction, mark: Schema['listingMark']): Promise<void> {
  await transaction
    .insertInto('listingMark')
    .values(mark)
    .onConflict((conflict) => conflict.columns(['userId', 'listingId']).doUpdateSet({ kind: mark.kind }))
    .execute();
}

export async function deleteListingMark(transaction: Transaction, listingId: string, userId: string): Promise<void> {
  await transaction.deleteFrom('listingMark').where('userId', '=', userId).where('listingId', '=', listingId).execute();
}

export function createListingMarkChange(listingId: string, userId: string): SyncChange {
  return { collection: 'listingMarks', recordId: listingId, userIds: [userId] };
}
