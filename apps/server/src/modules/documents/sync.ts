import { loadSyncedAccess } from './grant-queries.ts';
import { loadSyncedDocuments } from './queries.ts';

export const loaders = { documents: loadSyncedDocuments, documentAccess: loadSyncedAccess };
