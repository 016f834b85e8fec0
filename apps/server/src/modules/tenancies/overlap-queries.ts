import { PENDING_LEASE_STATUSES } from '@rental/domain/leases';
import type { DateRange } from '@rental/domain/tenancies';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/connection.ts';

function createOverlapCondition({ startDate, endDate }: DateRange): RawBuilder<boolean> {
  return sql`daterange(start_date, end_date, '[]') && daterange(${startDate}, ${endDate}, '[]')`;
}

export async function hasOverlappingTenancy(
  database: Database,
  listingId: string,
  range: DateRange,
  excludedTenancyId?: string,
): Promise<boolean> {
  const tenancies = await database
    .selectFrom('tenancy')
    .select('id')
    .where('listingId', '=', listingId)
    .where(createOverlapCondition(range))
    .execute();
  return tenancies.some(({ id }) => id !== excludedTenancyId);
}

export async function hasOverlappingPendingLease(
  database: Database,
  listingId: string,
  range: DateRange,
): Promise<boolean> {
  const lease = await database
    .selectFrom('lease')
    .select('id')
    .where('listingId', '=', listingId)
    .where('status', 'in', PENDING_LEASE_STATUSES)
    .where(createOverlapCondition(range))
    .executeTakeFirst();
  return lease !== undefined;
}
