import { MAX_DAYS_AFTER_MOVE_IN } from '@rental/domain/matches';

// `isListingMatch` restated in SQL, over rows named `listing` and `preference`. A property test holds the two equal.

export const MARKET_CONDITION = `
  listing.status = 'active'
  AND listing.city_id = preference.city_id
  AND listing.currency = preference.currency
`;

/** The rules other than rent and date. Booleans are compared as ranges, which an index scan can test. */
export const FEATURE_CONDITION = `
  ${MARKET_CONDITION}
  AND listing.beds >= preference.min_beds
  AND listing.pets_allowed >= preference.pets
  AND listing.furnished BETWEEN (preference.furnished = 'yes') AND (preference.furnished <> 'no')
`;

/** `rent > 0` is the predicate of the index `listing_by_rent`. */
export const MATCH_CONDITION = `
  ${FEATURE_CONDITION}
  AND listing.rent > 0
  AND listing.rent <= preference.max_rent
  AND listing.available_from <= preference.move_in + ${MAX_DAYS_AFTER_MOVE_IN}
`;
