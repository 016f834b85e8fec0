import type { Tenancy } from '@rental/domain/tenancies';
import { sql } from 'kysely';
import { requireFound } from '../../infrastructure/api-error.ts';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';

export function loadSyncedTenancies(database: Database, userId: string, ids: string[]): Promise<Tenancy[]> {
  const balance = sql<number>`(
    SELECT coalesce(sum(balance), 0)::bigint FROM payment_with_balance WHERE tenancy_id = tenancy.id
  )`;
  const nextDueDate = sql<string>`(
    SELECT coalesce(min(due_date), tenancy.end_date) FROM payment_with_balance
    WHERE tenancy_id = tenancy.id AND balance > 0
  )`;
  return database
    .selectFrom('tenancy')
    .innerJoin('lease', 'lease.id', 'tenancy.leaseId')
    .selectAll('tenancy')
    .select(['renterName', 'ownerName', 'address', 'timeZone', 'currency'])
    .select([balance.as('balance'), nextDueDate.as('nextDueDate')])
    .where('tenancy.id', 'in', ids)
    .where(({ or }) => or({ 'tenancy.renterId': userId, 'tenancy.ownerId': userId }))
    .execute();
}

/** The tenancy's lock guards its payments and ledger entries. */
export async function lockPartyTenancy(transaction: Transaction, tenancyId: string, userId: string): Promise<Tenancy> {
  await transaction.selectFrom('tenancy').select('id').where('id', '=', tenancyId).forNoKeyUpdate().execute();
  const [tenancy] = await loadSyncedTenancies(transaction, userId, [tenancyId]);
  return requireFound(tenancy, 'Tenancy', tenancyId);
}

export async function hasOverlappingTenancy(
  database: Database,
  listingId: string,
  { startDate, endDate }: Pick<Tenancy, 'startDate' | 'endDate'>,
): Promise<boolean> {
  const tenancy = await database
    .selectFrom('tenancy')
    .select('id')
    .where('listingId', '=', listingId)
    .where(sql<boolean>`daterange(start_date, end_date, '[]') && daterange(${startDate}, ${endDate}, '[]')`)
    .executeTakeFirst();
  return tenancy !== undefined;
}

export function insertTenancy(transaction: Transaction, tenancy: Schema['tenancy']): Promise<Schema['tenancy']> {
  return transaction.insertInto('tenancy').values(tenancy).returningAll().executeTakeFirstOrThrow();
}

/** Ends the tenancies whose last day has passed at the property. A locked one is left for the next call. */
export async function endExpiredTenancies(transaction: Transaction, now: string): Promise<SyncChange[]> {
  const expiredIds = transaction
    .selectFrom('tenancy')
    .innerJoin('lease', 'lease.id', 'tenancy.leaseId')
    .select('tenancy.id')
    .where('tenancy.status', '=', 'active')
    // No time zone is a whole day ahead of UTC, so this bound only lets the query use the index.
    .where('tenancy.endDate', '<=', now.slice(0, 10))
    .where('tenancy.endDate', '<', sql<string>`(${now}::timestamptz AT TIME ZONE lease.time_zone)::date`)
    .forNoKeyUpdate('tenancy')
    .skipLocked();
  const tenancies = await transaction
    .updateTable('tenancy')
    .set({ status: 'ended' })
    .where('id', 'in', expiredIds)
    .returningAll()
    .execute();
  return tenancies.map(createTenancyChange);
}

export function createTenancyChange({ id, renterId, ownerId }: Schema['tenancy']): SyncChange {
  return { collection: 'tenancies', recordId: id, userIds: [renterId, ownerId] };
}
