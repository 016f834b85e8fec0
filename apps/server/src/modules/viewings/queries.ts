import type { Viewing } from '@rental/domain/viewings';
import { sql, type Insertable, type SelectQueryBuilder } from 'kysely';
import { requireFound } from '../../infrastructure/api-error.ts';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';
import type { SlotFilter } from './slot-queries.ts';

export type ViewingRow = Viewing & { revision: number };

function selectViewings(database: Database): SelectQueryBuilder<Schema, 'viewing' | 'viewingSlot', ViewingRow> {
  return database
    .selectFrom('viewing')
    .innerJoin('viewingSlot', 'viewingSlot.id', 'viewing.slotId')
    .selectAll('viewing')
    .select(['listingId', 'ownerId', 'startsAt', 'endsAt', 'timeZone', 'videoUrl']);
}

export function findViewing(database: Database, viewingId: string): Promise<ViewingRow | undefined> {
  return selectViewings(database).where('viewing.id', '=', viewingId).executeTakeFirst();
}

export async function getRenterViewing(database: Database, viewingId: string, renterId: string): Promise<Viewing> {
  const query = selectViewings(database).where('viewing.id', '=', viewingId).where('renterId', '=', renterId);
  return requireFound(await query.executeTakeFirst(), 'Viewing', viewingId);
}

export function findUpcomingViewings(
  database: Database,
  { listingIds, slotId, renterId }: SlotFilter & { renterId?: string },
  now: string,
): Promise<Viewing[]> {
  return selectViewings(database)
    .where('listingId', '=', sql<string>`ANY(${listingIds})`)
    .where(({ and }) => and({ slotId, renterId, status: 'booked' }))
    .where('endsAt', '>', now)
    .execute();
}

export async function insertViewing(transaction: Transaction, viewing: Insertable<Schema['viewing']>): Promise<void> {
  await transaction.insertInto('viewing').values(viewing).execute();
}

export async function reviseViewings(
  transaction: Transaction,
  viewingIds: string[],
  fields: { slotId: string } | { status: 'cancelled' },
): Promise<void> {
  await transaction
    .updateTable('viewing')
    .set({ ...fields, revision: sql`revision + 1`, isReminded: false })
    .where('id', '=', sql<string>`ANY(${viewingIds})`)
    .execute();
}

/** Marks the booked viewings that start in the interval as reminded, and returns those that were not yet. */
export async function claimViewingsToRemind(
  transaction: Transaction,
  startInstant: string,
  endInstant: string,
): Promise<Viewing[]> {
  // This takes no listing lock, so waiting for a row could deadlock with a cancellation. The next run finds it again.
  const viewings = await selectViewings(transaction)
    .where(({ and }) => and({ status: 'booked', isReminded: false }))
    .where(({ between }) => between('startsAt', startInstant, endInstant))
    .forNoKeyUpdate('viewing')
    .skipLocked()
    .execute();
  await transaction
    .updateTable('viewing')
    .set({ isReminded: true })
    .where('id', '=', sql<string>`ANY(${viewings.map(({ id }) => id)})`)
    .execute();
  return viewings;
}

export function loadSyncedViewings(database: Database, userId: string, ids: string[]): Promise<Viewing[]> {
  return selectViewings(database)
    .where('viewing.id', 'in', ids)
    .where(({ or }) => or({ renterId: userId, ownerId: userId }))
    .execute();
}

export function createViewingChange({
  id,
  renterId,
  ownerId,
}: Pick<Viewing, 'id' | 'renterId' | 'ownerId'>): SyncChange {
  return { collection: 'viewings', recordId: id, userIds: [renterId, ownerId] };
}
