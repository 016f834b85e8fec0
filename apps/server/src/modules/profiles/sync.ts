import { loadSyncedProfiles } from './queries.ts';

export const loaders = { profiles: loadSyncedProfiles };
