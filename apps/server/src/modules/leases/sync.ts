import { loadSyncedLeases } from './queries.ts';
import { loadSyncedSavedSignatures } from './signature-queries.ts';
import { loadSyncedTemplates } from './template-queries.ts';

export const loaders = {
  leases: loadSyncedLeases,
  leaseTemplates: loadSyncedTemplates,
  savedSignatures: loadSyncedSavedSignatures,
};
