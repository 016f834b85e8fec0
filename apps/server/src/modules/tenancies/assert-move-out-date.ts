import { getMaxMoveOutDate, type Tenancy } from '@rental/domain/tenancies';
import { getCalendarDate } from '@rental/domain/values';
import { ApiError } from '../../infrastructure/api-error.ts';
import type { Clock } from '../../infrastructure/clock.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import { getLeaseTerms } from './lease-queries.ts';

export async function assertMoveOutDate(
  database: Database,
  clock: Clock,
  { leaseId, startDate, timeZone }: Tenancy,
  moveOutDate: string,
): Promise<void> {
  const maxDate = getMaxMoveOutDate(await getLeaseTerms(database, leaseId), getCalendarDate(clock.now(), timeZone));
  if (moveOutDate < startDate || moveOutDate > maxDate) {
    const message = `moveOutDate must be between ${startDate} and ${maxDate}, received ${moveOutDate}`;
    throw new ApiError('MOVE_OUT_DATE_INVALID', message);
  }
}
