import type { OpenSlot, ViewingSlot } from '@rental/domain/viewings';
import { sql } from 'kysely';
import { requireFound } from '../../infrastructure/api-error.ts';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';
import { lockListings } from '../listings/queries.ts';

const MAX_OPEN_SLOT_COUNT = 100;

export interface SlotFilter {
  listingIds: string[];
  slotId?: string;
}

async function getSlot(database: Database, slotId: string): Promise<Schema['viewingSlot']> {
  const slot = await database.selectFrom('viewingSlot').selectAll().where('id', '=', slotId).executeTakeFirst();
  return requireFound(slot, 'Viewing slot', slotId);
}

/** The lock on its listing guards a slot and its viewings, so the slot is read again once that lock is held. */
export async function lockSlot(transaction: Transaction, slotId: string): Promise<Schema['viewingSlot']> {
  await lockListings(transaction, [(await getSlot(transaction, slotId)).listingId]);
  return getSlot(transaction, slotId);
}

export function findOpenSlots(database: Database, listingId: string, now: string): Promise<OpenSlot[]> {
  return database
    .selectFrom('viewingSlot')
    .select(['id', 'startsAt', 'endsAt', 'timeZone', sql<boolean>`video_url <> ''`.as('isVideo')])
    .where('listingId', '=', listingId)
    .where('startsAt', '>', now)
    .where('isCancelled', '=', false)
    .whereRef('bookedCount', '<', 'capacity')
    .orderBy('startsAt')
    .limit(MAX_OPEN_SLOT_COUNT)
    .execute();
}

/** Returns undefined for a `localTime` that daylight saving time skips. */
export async function convertLocalTime(
  database: Database,
  localTime: string,
  timeZone: string,
): Promise<string | undefined> {
  const { rows } = await sql<{ instant: string }>`
    SELECT instant FROM timezone(${timeZone}, ${localTime}::timestamp) AS instant
    WHERE timezone(${timeZone}, instant) = ${localTime}::timestamp
  `.execute(database);
  return rows[0]?.instant;
}

export async function insertSlot(transaction: Transaction, slot: ViewingSlot): Promise<void> {
  await transaction
    .insertInto('viewingSlot')
    .values({ ...slot, isCancelled: false })
    .execute();
}

export async function refreshBookedCounts(transaction: Transaction, slotIds: string[]): Promise<SyncChange[]> {
  const slots = await transaction
    .updateTable('viewingSlot')
    .set({ bookedCount: sql`(SELECT count(*) FROM viewing WHERE slot_id = viewing_slot.id AND status = 'booked')` })
    .where('id', '=', sql<string>`ANY(${slotIds})`)
    .returningAll()
    .execute();
  return slots.map(createSlotChange);
}

/** Returns the slots that it cancelled. */
export function markSlotsCancelled(
  transaction: Transaction,
  { listingIds, slotId }: SlotFilter,
  now: string,
): Promise<ViewingSlot[]> {
  return transaction
    .updateTable('viewingSlot')
    .set({ isCancelled: true })
    .where('listingId', '=', sql<string>`ANY(${listingIds})`)
    .where(({ and }) => and({ id: slotId, isCancelled: false }))
    .where('endsAt', '>', now)
    .returningAll()
    .execute();
}

export function loadSyncedSlots(database: Database, userId: string, ids: string[]): Promise<ViewingSlot[]> {
  return database
    .selectFrom('viewingSlot')
    .selectAll()
    .where('id', 'in', ids)
    .where('ownerId', '=', userId)
    .where('isCancelled', '=', false)
    .execute();
}

export function createSlotChange({ id, ownerId }: ViewingSlot): SyncChange {
  return { collection: 'viewingSlots', recordId: id, userIds: [ownerId] };
}
