import type { Tenancy } from '@rental/domain/tenancies';
import { sql } from 'kysely';
import { requireFound } from '../../infrastructure/api-error.ts';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';
import { lockListings } from '../listings/queries.ts';

export function loadSyncedTenancies(database: Database, userId: string, ids: string[]): Promise<Tenancy[]> {
  const balance = sql<number>`(SELECT sum(balance)::bigint FROM payment WHERE tenancy_id = tenancy.id)`;
  const nextDueDate = sql<string>`(
    SELECT coalesce(min(due_date) FILTER (WHERE balance > 0), max(due_date)) FROM payment WHERE tenancy_id = tenancy.id
  )`;
  return database
    .selectFrom('tenancy')
    .innerJoin('lease', 'lease.id', 'tenancy.leaseId')
    .selectAll('tenancy')
    .select(['renterName', 'ownerName', 'address', 'timeZone', 'currency'])
    .select([
      balance.as('balance'),
      sql<boolean>`${balance} > 0`.as('hasUnpaidPayments'),
      nextDueDate.as('nextDueDate'),
    ])
    .where('tenancy.id', 'in', ids)
    .where(({ or }) => or({ 'tenancy.renterId': userId, 'tenancy.ownerId': userId }))
    .execute();
}

export async function getPartyTenancy(database: Database, tenancyId: string, userId: string): Promise<Tenancy> {
  const [tenancy] = await loadSyncedTenancies(database, userId, [tenancyId]);
  return requireFound(tenancy, 'Tenancy', tenancyId);
}

/** The tenancy's lock also guards its payments, ledger entries and deposit. */
export async function lockTenancy(transaction: Transaction, tenancyId: string): Promise<Schema['tenancy']> {
  const query = transaction.selectFrom('tenancy').selectAll().where('id', '=', tenancyId).forNoKeyUpdate();
  return requireFound(await query.executeTakeFirst(), 'Tenancy', tenancyId);
}

export async function lockPartyTenancy(transaction: Transaction, tenancyId: string, userId: string): Promise<Tenancy> {
  await lockTenancy(transaction, tenancyId);
  return getPartyTenancy(transaction, tenancyId, userId);
}

/** Locks the listing first, for a use case that changes the tenancy's dates or writes to its thread. */
export async function lockPartyTenancyWithListing(
  transaction: Transaction,
  tenancyId: string,
  userId: string,
): Promise<Tenancy> {
  const { listingId } = await getPartyTenancy(transaction, tenancyId, userId);
  await lockListings(transaction, [listingId]);
  return lockPartyTenancy(transaction, tenancyId, userId);
}

export function lockUnclosedTenancies(transaction: Transaction, userId: string): Promise<{ id: string }[]> {
  return transaction
    .selectFrom('tenancy')
    .select('id')
    .where(({ or }) => or({ renterId: userId, ownerId: userId }))
    .where('closedDate', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Returns undefined unless `leaseId` is the latest lease of a tenancy. */
export function lockLeaseTenancy(transaction: Transaction, leaseId: string): Promise<Schema['tenancy'] | undefined> {
  return transaction
    .selectFrom('tenancy')
    .selectAll()
    .where('leaseId', '=', leaseId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

type NewTenancy = Omit<Schema['tenancy'], 'moveOutDate' | 'requestedMoveOutDate' | 'closedDate'>;

export function insertTenancy(transaction: Transaction, tenancy: NewTenancy): Promise<Schema['tenancy']> {
  return transaction.insertInto('tenancy').values(tenancy).returningAll().executeTakeFirstOrThrow();
}

export async function updateTenancy(
  transaction: Transaction,
  tenancyId: string,
  columns: Partial<Schema['tenancy']>,
): Promise<void> {
  await transaction.updateTable('tenancy').set(columns).where('id', '=', tenancyId).execute();
}

/** Returns the active tenancies whose last day has passed at the property. */
export function listExpiredTenancies(database: Database, now: string): Promise<{ id: string }[]> {
  return (
    database
      .selectFrom('tenancy')
      .innerJoin('lease', 'lease.id', 'tenancy.leaseId')
      .select('tenancy.id')
      .where('tenancy.status', '=', 'active')
      // No time zone is a whole day ahead of UTC, so this bound only lets the query use the index.
      .where('tenancy.endDate', '<=', now.slice(0, 10))
      .where('tenancy.endDate', '<', sql<string>`(${now}::timestamptz AT TIME ZONE lease.time_zone)::date`)
      .execute()
  );
}

/** Returns the active, open-ended tenancies whose rent schedule stops before `horizonDate`. */
export function listTenanciesToExtend(database: Database, horizonDate: string): Promise<{ id: string }[]> {
  const scheduleEnd = sql<string>`(SELECT max(period_end) FROM payment WHERE tenancy_id = tenancy.id AND NOT is_cancelled)`;
  return database
    .selectFrom('tenancy')
    .select('id')
    .where('status', '=', 'active')
    .where('endDate', 'is', null)
    .where(scheduleEnd, '<', horizonDate)
    .execute();
}

/** Announces a record of the tenancy to both parties. */
export function createPartyChange(
  { renterId, ownerId }: Schema['tenancy'],
  collection: SyncChange['collection'],
  recordId: string,
): SyncChange {
  return { collection, recordId, userIds: [renterId, ownerId] };
}
