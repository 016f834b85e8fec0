import type { Listing } from '../listings/index.ts';
import { addDays, addMonths, getDayOfMonth, getLatestDate } from '../values/index.ts';
import { MAX_DUE_DAY, type OfferFields } from './schemas.ts';

/** Suggests a term of one year, with a due day that avoids partial periods where it can. */
export function getSuggestedTerm(startDate: string): Pick<OfferFields, 'endDate' | 'dueDay'> {
  const startDay = getDayOfMonth(startDate);
  return { endDate: addDays(addMonths(startDate, 12), -1), dueDay: startDay <= MAX_DUE_DAY ? startDay : 1 };
}

/** Starts on the first day that suits both parties. */
export function createSuggestedOffer(
  { availableFrom, rent, deposit }: Pick<Listing, 'availableFrom' | 'rent' | 'deposit'>,
  moveIn: string,
  today: string,
): OfferFields {
  const startDate = getLatestDate(availableFrom, moveIn, today);
  return { ...getSuggestedTerm(startDate), startDate, rent, deposit, additionalTerms: '' };
}
