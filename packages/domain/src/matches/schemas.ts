import { City, CityId } from '../cities/index.ts';
import { BedCount, ListingSummary } from '../listings/index.ts';
import { CalendarDate, CurrencyCode, Id, Instant, PositiveAmount, type } from '../values/index.ts';

export const FURNISHED_OPTIONS = ['any', 'yes', 'no'] as const;

export const PreferenceFields = type({
  cityId: CityId,
  maxRent: PositiveAmount,
  currency: CurrencyCode,
  minBeds: BedCount,
  moveIn: CalendarDate,
  pets: 'boolean',
  furnished: type.enumerated(...FURNISHED_OPTIONS),
  /** Whether professionals may see an anonymous summary of the renter and invite them. */
  isDiscoverable: 'boolean = false',
});
export type PreferenceFields = typeof PreferenceFields.infer;

/** `id` is the renter's user id. */
export const SearchPreference = PreferenceFields.merge({ id: Id, city: City });
export type SearchPreference = typeof SearchPreference.infer;

export const MatchPage = type({ listings: ListingSummary.array(), nextCursor: 'string | null' });
export type MatchPage = typeof MatchPage.infer;

/** A wider search. `kind` says what differs from the current one, and `addedCount` how many listings it adds. */
export const Suggestion = type({
  kind: "'rent' | 'beds' | 'date' | 'currency'",
  preference: PreferenceFields,
  addedCount: 'number.integer',
});
export type Suggestion = typeof Suggestion.infer;

export const ListingMarkKind = type("'saved' | 'hidden'");
export type ListingMarkKind = typeof ListingMarkKind.infer;

/** `id` is the listing's id. `rent` and `currency` are what it asked when the renter marked it. */
export const ListingMark = type({
  id: Id,
  kind: ListingMarkKind,
  rent: 'number',
  currency: 'string',
  createdAt: Instant,
});
export type ListingMark = typeof ListingMark.infer;
