import { loadSyncedMessages } from './message-queries.ts';
import { loadSyncedConversations } from './queries.ts';

export const loaders = { conversations: loadSyncedConversations, messages: loadSyncedMessages };
