import { calculateSuggestedMaxRent, type PreferenceFields, type Suggestion } from '@rental/domain/matches';
import { getCountryCurrency, MAX_AMOUNT } from '@rental/domain/values';
import type { UserContext } from '../../infrastructure/context.ts';
import { findPreference } from './queries.ts';
import { summarizeAddedListings, type AddedListings } from './suggestion-queries.ts';

const LATEST_DATE = '2199-12-31';

/** Offers, for each of four limits, the smallest change that adds a listing. */
export async function listSuggestions({ database, user }: UserContext): Promise<Suggestion[]> {
  const preference = await findPreference(database, user.id);
  if (!preference) {
    return [];
  }
  const summarizeChange = (change: Partial<PreferenceFields>): Promise<AddedListings | undefined> =>
    summarizeAddedListings(database, user.id, { ...preference, ...change });

  const currency = getCountryCurrency(preference.city.country);
  const overBudget = await summarizeChange({ maxRent: MAX_AMOUNT });
  const availableLater = await summarizeChange({ moveIn: LATEST_DATE });
  const inLocalCurrency =
    currency !== preference.currency && (await summarizeChange({ currency, maxRent: MAX_AMOUNT }));
  const changes = [
    ['rent', overBudget && { maxRent: calculateSuggestedMaxRent(preference.maxRent, overBudget.minRent) }],
    ['beds', preference.minBeds > 0 && { minBeds: preference.minBeds - 1 }],
    ['date', availableLater && { moveIn: availableLater.earliestDate }],
    // The app knows no exchange rates, so the typical local rent stands in for the budget.
    ['currency', inLocalCurrency && { currency, maxRent: inLocalCurrency.medianRent }],
  ] as const;

  const suggestions: Suggestion[] = [];
  for (const [kind, change] of changes) {
    const addedListings = change && (await summarizeChange(change));
    if (addedListings) {
      suggestions.push({ kind, preference: { ...preference, ...change }, addedCount: addedListings.listingCount });
    }
  }
  return suggestions;
}
