import type { Listing } from '../listings/index.ts';
import { addMonths, getDayOfMonth, getLatestDate } from '../tenancies/index.ts';
import { addDays } from '../values/index.ts';
import { MAX_DUE_DAY, type OfferFields } from './schemas.ts';

/** Suggests one year from the first day that suits both parties, with a due day that avoids partial periods. */
export function createSuggestedOffer(
  listing: Pick<Listing, 'availableFrom' | 'rent' | 'deposit'>,
  moveIn: string,
  today: string,
): OfferFields {
  const startDate = getLatestDate(listing.availableFrom, moveIn, today);
  const startDay = getDayOfMonth(startDate);
  return {
    startDate,
    endDate: addDays(addMonths(startDate, 12), -1),
    rent: listing.rent,
    dueDay: startDay <= MAX_DUE_DAY ? startDay : 1,
    deposit: listing.deposit,
    additionalTerms: '',
  };
}
