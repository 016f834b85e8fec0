import {
  ListingMark,
  ListingMarkKind,
  MatchPage,
  PreferenceFields,
  SearchPreference,
  Suggestion,
} from '@rental/domain/matches';
import { Id, type } from '@rental/domain/values';
import { ById, defineRoute, NoContent } from './define-route.ts';

const MatchCursor = type(/^\d{1,15}:[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/);

export const routes = {
  savePreference: defineRoute('PUT', '/preference').input(PreferenceFields).output(SearchPreference),
  list: defineRoute('GET', '/matches')
    .input(type({ 'cursor?': MatchCursor }))
    .output(MatchPage),
  listSuggestions: defineRoute('GET', '/matches/suggestions').output(Suggestion.array()),
  markListing: defineRoute('PUT', '/listings/{id}/mark')
    .input(type({ id: Id, kind: ListingMarkKind }))
    .output(NoContent),
  unmarkListing: defineRoute('DELETE', '/listings/{id}/mark').input(ById).output(NoContent),
};

export const collections = { preferences: SearchPreference, listingMarks: ListingMark };
