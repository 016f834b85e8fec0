import type { Conversation } from '@rental/domain/conversations';
import type { RecordQuery } from '../../data/records';

export const CONVERSATION_FILTERS = ['all', 'unread', 'issues'] as const;
export type ConversationFilter = (typeof CONVERSATION_FILTERS)[number];

export const filterConditions: Record<ConversationFilter, RecordQuery<Conversation>['where']> = {
  all: {},
  unread: { isUnread: true },
  // Nobody can resolve an issue in a read-only thread.
  issues: { issueStatus: 'open', readOnlyReason: null },
};
