import { loadSyncedUsers } from './queries.ts';

export const loaders = { users: loadSyncedUsers };
