import { loadSyncedListings } from './queries.ts';

export const loaders = { listings: loadSyncedListings };
