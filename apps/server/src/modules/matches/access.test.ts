import { createActiveListing } from '@rental/server/testing/factories/listings';
import { buildPreferenceFields } from '@rental/server/testing/factories/matches';
import { ALL_RENTERS, describeRouteAccess } from '@rental/server/testing/route-access';

const createMarkInput = async ({ professional }) => ({
  id: (await createActiveListing(professional)).id,
  kind: 'saved',
});

describeRouteAccess('matches', {
  savePreference: { allowed: ALL_RENTERS, createInput: () => buildPreferenceFields() },
  list: { allowed: ALL_RENTERS, createInput: () => ({}) },
  listSuggestions: { allowed: ALL_RENTERS },
  markListing: { allowed: ALL_RENTERS, createInput: createMarkInput },
  unmarkListing: { allowed: ALL_RENTERS, createInput: createMarkInput },
});
