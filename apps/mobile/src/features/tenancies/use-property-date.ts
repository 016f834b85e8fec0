import type { Tenancy } from '@rental/domain/tenancies';
import { getCalendarDate } from '@rental/domain/values';
import { useServices } from '../../data/use-runtime';

/** Returns today's date at the property. */
export function usePropertyDate({ timeZone }: Tenancy): string {
  return getCalendarDate(useServices().clock.now(), timeZone);
}
