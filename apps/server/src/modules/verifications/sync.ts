import { loadSyncedVerifications } from './queries.ts';

export const loaders = { verifications: loadSyncedVerifications };
