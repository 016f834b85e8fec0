import { loadSyncedNotes } from './note-queries.ts';
import { loadSyncedApplications } from './queries.ts';

export const loaders = { applications: loadSyncedApplications, applicationNotes: loadSyncedNotes };
