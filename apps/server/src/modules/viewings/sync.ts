import { loadSyncedViewings } from './queries.ts';
import { loadSyncedSlots } from './slot-queries.ts';

export const loaders = { viewingSlots: loadSyncedSlots, viewings: loadSyncedViewings };
