import { renterApi } from '../accounts/authorize.ts';
import { findMatches } from './find-matches.ts';
import { listSuggestions } from './list-suggestions.ts';
import { markListing } from './mark-listing.ts';
import { savePreference } from './save-preference.ts';
import { unmarkListing } from './unmark-listing.ts';

export const router = {
  savePreference: renterApi.matches.savePreference.handler(({ context, input }) => savePreference(context, input)),
  list: renterApi.matches.list.handler(({ context, input }) => findMatches(context, input.cursor)),
  listSuggestions: renterApi.matches.listSuggestions.handler(({ context }) => listSuggestions(context)),
  markListing: renterApi.matches.markListing.handler(({ context, input }) => markListing(context, input)),
  unmarkListing: renterApi.matches.unmarkListing.handler(({ context, input }) => unmarkListing(context, input.id)),
};
