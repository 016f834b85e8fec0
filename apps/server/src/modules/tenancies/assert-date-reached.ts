import type { Tenancy } from '@rental/domain/tenancies';
import { getCalendarDate } from '@rental/domain/values';
import { ApiError } from '../../infrastructure/api-error.ts';
import type { Clock } from '../../infrastructure/clock.ts';

/** Throws if `date` is after today's date at the property. */
export function assertDateReached(clock: Clock, { timeZone }: Tenancy, date: string): void {
  const today = getCalendarDate(clock.now(), timeZone);
  if (date > today) {
    throw new ApiError('DATE_IN_FUTURE', `The date must be at most ${today}, received ${date}`);
  }
}
