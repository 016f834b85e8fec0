import { loadSyncedDocuments } from './queries.ts';

export const loaders = { documents: loadSyncedDocuments };
