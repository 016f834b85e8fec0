import { selectLanguage, type Language } from '../accounts/index.ts';
import type { Listing } from '../listings/index.ts';
import { addDays, addMonths, getDayOfMonth, getLatestDate, setDayOfMonth } from '../values/index.ts';
import { MAX_DUE_DAY, type Lease, type OfferFields } from './schemas.ts';

/** Suggests a term of one year, with a due day that avoids partial periods where it can. */
export function getSuggestedTerm(startDate: string): Pick<OfferFields, 'endDate' | 'dueDay'> {
  const startDay = getDayOfMonth(startDate);
  return { endDate: addDays(addMonths(startDate, 12), -1), dueDay: startDay <= MAX_DUE_DAY ? startDay : 1 };
}

/** Starts on the first day that suits both parties. */
export function createSuggestedOffer(
  { availableFrom, rent, deposit }: Pick<Listing, 'availableFrom' | 'rent' | 'deposit'>,
  { moveIn, today, language }: { moveIn: string; today: string; language: Language },
): OfferFields {
  const startDate = getLatestDate(availableFrom, moveIn, today);
  return {
    ...getSuggestedTerm(startDate),
    startDate,
    rent,
    deposit,
    additionalTerms: '',
    templateId: null,
    defaultTemplateLanguage: language,
  };
}

/** Returns what the owner entered for `lease`. */
function getOfferFields(lease: Lease): OfferFields {
  const { startDate, endDate, rent, dueDay, deposit, additionalTerms, templateId } = lease;
  const defaultTemplateLanguage = selectLanguage(lease.locale);
  return { startDate, endDate, rent, dueDay, deposit, additionalTerms, templateId, defaultTemplateLanguage };
}

/** Returns the first day of the rent period that begins in the month after `today`. */
function getNextPeriodStart({ startDate, dueDay }: Lease, today: string): string {
  const periodStartDay = getDayOfMonth(startDate) === dueDay ? dueDay : 1;
  return addMonths(setDayOfMonth(getLatestDate(startDate, today), periodStartDay), 1);
}

/** Continues `lease` on the same terms: for a year after its last day, or from next month if it is open-ended. */
export function createSuggestedRenewal(lease: Lease, today: string): OfferFields {
  const terms = getOfferFields(lease);
  if (lease.endDate === null) {
    return { ...terms, startDate: getNextPeriodStart(lease, today), endDate: null };
  }
  const startDate = addDays(lease.endDate, 1);
  return { ...terms, startDate, endDate: getSuggestedTerm(startDate).endDate };
}

/** An offer that replaces `voidLease` starts from its terms. Only dates that have passed are suggested anew. */
export function restoreVoidTerms(suggestedOffer: OfferFields, voidLease: Lease | null, today: string): OfferFields {
  if (!voidLease) {
    return suggestedOffer;
  }
  const terms = getOfferFields(voidLease);
  if (terms.startDate >= today) {
    return terms;
  }
  return { ...terms, startDate: suggestedOffer.startDate, endDate: terms.endDate && suggestedOffer.endDate };
}
