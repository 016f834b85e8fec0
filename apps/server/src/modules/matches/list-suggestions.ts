import {
  calculateSuggestedMaxRent,
  type PreferenceFields,
  type SearchPreference,
  type Suggestion,
} from '@rental/domain/matches';
import { getCountryCurrency, MAX_AMOUNT, MAX_CALENDAR_DATE } from '@rental/domain/values';
import type { UserContext } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import { findPreference } from './queries.ts';
import { summarizeAddedListings, type AddedListings } from './suggestion-queries.ts';

interface PreferenceChange {
  kind: Suggestion['kind'];
  fields: Partial<PreferenceFields>;
}

/** Finds, for each of four limits, the smallest change that may add a listing. */
async function findPreferenceChanges(database: Database, preference: SearchPreference): Promise<PreferenceChange[]> {
  const summarizeChange = (fields: Partial<PreferenceFields>): Promise<AddedListings | undefined> =>
    summarizeAddedListings(database, preference.id, { ...preference, ...fields });
  const changes: PreferenceChange[] = [];

  const overBudget = await summarizeChange({ maxRent: MAX_AMOUNT });
  if (overBudget) {
    const maxRent = calculateSuggestedMaxRent(preference.maxRent, overBudget.minRent);
    changes.push({ kind: 'rent', fields: { maxRent } });
  }

  if (preference.minBeds > 0) {
    changes.push({ kind: 'beds', fields: { minBeds: preference.minBeds - 1 } });
  }

  const availableLater = await summarizeChange({ moveIn: MAX_CALENDAR_DATE });
  if (availableLater) {
    changes.push({ kind: 'date', fields: { moveIn: availableLater.earliestDate } });
  }

  const currency = getCountryCurrency(preference.city.country);
  const inLocalCurrency =
    currency !== preference.currency && (await summarizeChange({ currency, maxRent: MAX_AMOUNT }));
  if (inLocalCurrency) {
    // The app has no exchange rates, so the median local rent replaces the budget.
    changes.push({ kind: 'currency', fields: { currency, maxRent: inLocalCurrency.medianRent } });
  }
  return changes;
}

export async function listSuggestions({ database, user }: UserContext): Promise<Suggestion[]> {
  const preference = await findPreference(database, user.id);
  if (!preference) {
    return [];
  }

  const suggestions: Suggestion[] = [];
  for (const { kind, fields } of await findPreferenceChanges(database, preference)) {
    const changedPreference = { ...preference, ...fields };
    const addedListings = await summarizeAddedListings(database, user.id, changedPreference);
    if (addedListings) {
      suggestions.push({ kind, preference: changedPreference, addedCount: addedListings.listingCount });
    }
  }
  return suggestions;
}
