import { getConversationPath, type Conversation } from '@rental/domain/conversations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../data/use-records';
import { getIssueState, IssueStatusChip } from './issue-status-chip';
import { getThreadAddress, useUnsentMessages } from './thread-address';
import { ThreadSummaryRow } from './thread-summary-row';
import { useMessagePreview } from './use-message-preview';

export function ConversationRow({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const thread = getThreadAddress(conversation);
  const listing = useRecord('listings', conversation.listingId);
  const lastMessage = useRecord('messages', conversation.lastMessageId);
  const lastUnsentMessage = useUnsentMessages(thread).at(-1);
  const issueState = getIssueState(conversation);
  return (
    <ThreadSummaryRow
      thread={thread}
      path={getConversationPath(conversation.id)}
      counterpartName={conversation.counterpartName}
      subject={[conversation.issueTitle, listing?.title].filter(Boolean).join(' · ')}
      preview={useMessagePreview(lastUnsentMessage ?? lastMessage)}
      instant={lastUnsentMessage?.queuedAt ?? conversation.lastMessageAt}
      unreadCount={conversation.unreadCount}
      statusText={issueState && t(`conversations.issues.status.${issueState}`)}
    >
      <IssueStatusChip conversation={conversation} />
    </ThreadSummaryRow>
  );
}
