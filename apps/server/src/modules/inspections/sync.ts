import { loadSyncedReports } from './queries.ts';

export const loaders = { conditionReports: loadSyncedReports };
