import { loadSyncedInvitations } from './queries.ts';

export const loaders = { invitations: loadSyncedInvitations };
