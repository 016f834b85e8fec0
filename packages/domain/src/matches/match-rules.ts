import type { Listing } from '../listings/index.ts';
import { countDaysBetween } from '../values/index.ts';
import type { PreferenceFields } from './schemas.ts';

export const MAX_DAYS_AFTER_MOVE_IN = 30;

export function isListingMatch(listing: Listing, preference: PreferenceFields): boolean {
  return (
    listing.status === 'active' &&
    listing.cityId === preference.cityId &&
    listing.currency === preference.currency &&
    listing.rent <= preference.maxRent &&
    listing.beds >= preference.minBeds &&
    countDaysBetween(preference.moveIn, listing.availableFrom) <= MAX_DAYS_AFTER_MOVE_IN &&
    (listing.petsAllowed || !preference.pets) &&
    (preference.furnished === 'any' || listing.furnished === (preference.furnished === 'yes'))
  );
}

/** Returns the unrounded score, from 0 to 100. */
export function calculateMatchScore(
  { rent, availableFrom }: Pick<Listing, 'rent' | 'availableFrom'>,
  { maxRent, moveIn }: Pick<PreferenceFields, 'maxRent' | 'moveIn'>,
): number {
  const dayCount = Math.abs(countDaysBetween(moveIn, availableFrom));
  // 100 - 40 * (rent / maxRent) - 2 * dayCount, with one division so that equal scores are equal numbers.
  return Math.max(0, ((100 - 2 * dayCount) * maxRent - 40 * rent) / maxRent);
}
