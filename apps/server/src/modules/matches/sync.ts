import { loadSyncedListingMarks, loadSyncedPreferences } from './queries.ts';

export const loaders = { preferences: loadSyncedPreferences, listingMarks: loadSyncedListingMarks };
