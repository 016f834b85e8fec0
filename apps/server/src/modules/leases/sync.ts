import { loadSyncedLeases } from './queries.ts';
import { loadSyncedSavedSignatures } from './signature-queries.ts';

export const loaders = { leases: loadSyncedLeases, savedSignatures: loadSyncedSavedSignatures };
