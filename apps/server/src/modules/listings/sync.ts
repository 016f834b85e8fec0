import { loadSyncedListingPreviews } from './preview-queries.ts';
import { loadSyncedListings } from './queries.ts';

export const loaders = { listings: loadSyncedListings, listingPreviews: loadSyncedListingPreviews };
